import { expect, test } from "vitest";

import { SparseMatrixBuilder } from "../evidence/sparse-matrix";
import { buildEntry, buildSynset } from "../testing/builders";
import { findSenseSeeds } from "./sense-seeds";

function buildMatrix(row) {
  const builder = new SparseMatrixBuilder();
  builder.addRow(row);
  return builder.build();
}

const synset = buildSynset({ members: ["carry", "bear"] });
const graph = {
  entries: synset.members.map((term, id) => buildEntry(term, { id, senses: [{ synset }] })),
  links: {
    wordNet: {
      members: buildMatrix([
        [0, 1],
        [1, 1],
      ]),
      glossLinks: buildMatrix([]),
    },
  },
};

function buildHeadword() {
  return buildEntry("pack", {
    meanings: [0, 1].map((id) => ({ scope: "sense", equivalentIds: [id] })),
  });
}

test("lexicon meanings with one closest synset share a borrowed sense", () => {
  expect(findSenseSeeds(graph, buildHeadword(), [])).toMatchObject([
    { synset, isBorrowed: true, equivalentIds: [0, 1] },
  ]);
});

test("finding the senses leaves the entry unchanged", () => {
  const headword = buildHeadword();

  findSenseSeeds(graph, headword, []);

  expect(headword).toEqual(buildHeadword());
});
