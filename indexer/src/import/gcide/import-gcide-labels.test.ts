import { expect, test } from "vitest";

import { countLabelledSenses } from "./import-gcide-labels";

test("counts the senses of homographs with the same part of speech together", () => {
  const labels = countLabelledSenses([
    { term: "chap", pos: "noun", senseLabels: [[], []] },
    { term: "chap", pos: "noun", senseLabels: [["colloquial"]] },
    { term: "chap", pos: "verb", senseLabels: [[]] },
  ]);
  expect(labels).toEqual([
    { term: "chap", pos: "noun", label: "colloquial", labelledSenseCount: 1, senseCount: 3 },
  ]);
});
