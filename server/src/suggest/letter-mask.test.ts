import { expect, test } from "vitest";

import { countMissingLetters, getLetterMask } from "./letter-mask";

test("a mask leaves out the letters before startIndex", () => {
  expect(getLetterMask("xab", 1)).toBe(getLetterMask("ab", 0));
});

test("a mask ignores characters other than a to z", () => {
  expect(getLetterMask(" '1é", 0)).toBe(0);
});

test("a repeated missing letter counts once", () => {
  expect(countMissingLetters(getLetterMask("pizza", 0), getLetterMask("pin", 0))).toBe(2);
});
