import { expect, test } from "vitest";

import { parseEntryHeader, parsePosTag } from "./entry-header";

test("removes pronunciations in every notation", () => {
  expect(parseEntryHeader("light //laɪt// /[lɐɪʔ]/ <adj>")).toEqual({
    headwords: ["light"],
    pos: "adj",
  });
});

test("splits alternative headwords", () => {
  expect(parseEntryHeader("color, colour /ˈkʌlə/")).toEqual({
    headwords: ["color", "colour"],
    pos: null,
  });
});

test.each([
  ["n, masc", "noun"],
  ["V Phras", "verb"],
  ["phraseologicalUnit", "phrase"],
  ["conjunction", "other"],
  ["prp; +Dat.", "other"],
  ["suffix", null],
])("maps the tag %s to %s", (tag, expectedPos) => {
  expect(parsePosTag(tag)).toBe(expectedPos);
});
