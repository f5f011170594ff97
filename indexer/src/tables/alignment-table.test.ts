import { expect, test } from "vitest";

import { ALIGNMENT_LANGUAGES, readAlignments } from "./alignment-table";

test.each(ALIGNMENT_LANGUAGES)("the %s table has a word and a count in every link", (language) => {
  const alignments = readAlignments(language);
  expect(alignments.length).toBeGreaterThan(1000);
  expect(alignments.filter(({ foreign, linkCount }) => !foreign || !(linkCount >= 1))).toEqual([]);
});

test("the strongest French link of a common verb is its translation", () => {
  const [strongest] = readAlignments("fr")
    .filter(({ english }) => english === "avoid")
    .sort((first, second) => second.linkCount - first.linkCount);
  expect(strongest.foreign).toBe("éviter");
});
