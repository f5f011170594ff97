import { expect, test } from "vitest";

import { SparseMatrixBuilder } from "../evidence/sparse-matrix";
import { buildCandidate, buildEntry } from "../testing/builders";
import { createLink } from "./sense-profiles";
import { assignSupport } from "./sense-support";

function buildMatrix(rows) {
  const builder = new SparseMatrixBuilder();
  rows.forEach((columns) => builder.addRow(columns.map((column) => [column, 1])));
  return builder.build();
}

/** Entries 0 and 1 are the core terms. Returns the links of entries 2 and 3. */
function computeSupport(thesaurusRows, neighborRows) {
  const candidates = [1, 1, 0, 0].map((priority, id) =>
    buildCandidate(buildEntry("term", { id }), { priority })
  );
  const links = candidates.map(() => ({ ...createLink(), share: 1, relativeCloseness: 1 }));
  assignSupport(
    { thesaurus: buildMatrix(thesaurusRows), neighbors: buildMatrix(neighborRows) },
    { links },
    candidates,
    new Map(candidates.map(({ entry }, index) => [entry.id, index]))
  );
  return links.slice(2);
}

const LINKED_ROWS = [[2, 3], [2], [], []];
const EMPTY_ROWS = [[], [], [], []];

test("thesaurus support is the share of core terms that list the candidate", () => {
  const links = computeSupport(LINKED_ROWS, EMPTY_ROWS);

  expect(links.map((link) => link.thesaurusSupport)).toEqual([1, 0.5]);
});

test("neighbor support is the share of core terms that neighbor the candidate", () => {
  const links = computeSupport(EMPTY_ROWS, LINKED_ROWS);

  expect(links.map((link) => link.neighborSupport)).toEqual([1, 0.5]);
});
