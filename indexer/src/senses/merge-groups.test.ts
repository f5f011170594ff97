import { expect, test } from "vitest";

import { buildGroup, listTerms } from "../testing/builders";
import { mergeSimilarGroups } from "./merge-groups";

test("a group whose bold terms mostly repeat an earlier group's joins it", () => {
  const groups = [
    buildGroup("quit", ["stop", "cease", "end"]),
    buildGroup("quit", ["stop", "cease", "halt"]),
  ];

  expect(mergeSimilarGroups(groups).map(listTerms)).toEqual([["stop", "cease", "end", "halt"]]);
});

test("groups with one gloss merge", () => {
  const groups = [["very"], ["awfully"]].map((terms) =>
    buildGroup("terribly", terms, { gloss: "Extremely" })
  );

  expect(mergeSimilarGroups(groups)).toHaveLength(1);
});

test("groups with different bold terms stay apart", () => {
  const groups = [
    buildGroup("quit", ["stop", "cease", "end"]),
    buildGroup("quit", ["resign", "leave", "stop"]),
  ];

  expect(mergeSimilarGroups(groups)).toHaveLength(2);
});
