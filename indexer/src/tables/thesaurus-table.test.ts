import { expect, test } from "vitest";

import { decodeThesaurus, encodeThesaurus } from "./thesaurus-table";

test("pairs decode to symmetric lists", () => {
  const rows = encodeThesaurus([
    ["shun", "avoid"],
    ["avoid", "dodge"],
    ["avoid", "shun"],
  ]);

  expect(decodeThesaurus(rows)).toEqual({
    terms: ["avoid", "dodge", "shun"],
    relatedIndexes: [[1, 2], [0], [0]],
  });
});
