import { expect, test } from "vitest";

import { Vocabulary } from "../vocabulary/vocabulary";
import { buildPivotGraph } from "./pivot-graph";

const vocabulary = new Vocabulary();
const entries = [
  vocabulary.addEntry("avoid", "verb"),
  vocabulary.addEntry("shun", "verb"),
  vocabulary.addEntry("escape", "noun"),
];

function buildGraph(...pivotWords) {
  const members = pivotWords.map((ids) =>
    ids.map((id) => ({ term: { id }, pos: entries[id].pos, weight: 1 }))
  );
  return buildPivotGraph(
    [members],
    entries.map((entry) => [entry]),
    entries.length
  );
}

test("a pivot links only entries of one word class", () => {
  expect([...buildGraph([0, 1, 2]).members.columns]).toEqual([0, 1]);
});

test("a translation without other members still lowers the share of an entry's pivots", () => {
  expect([...buildGraph([0, 1], [0]).memberPivotShares]).toEqual([0.5, 1]);
});
