import { expect, test } from "vitest";

import { normalizeTypography, punctuateText } from "./typography";

test.each([
  ["capitalizes the first word", "she ran home", "She ran home"],
  ["capitalizes inside an opening quotation", "`stop,' he said", "“Stop,” he said"],
  ["keeps an apostrophe inside a quotation", "`I can't,' he said", "“I can't,” he said"],
  ["keeps a mixed-case first word", "pH is measured", "pH is measured"],
  ["removes alternatives", "a faraway (or distant) look", "A faraway look"],
  ["converts a double hyphen", "go home--now", "Go home—now"],
  ["removes a trailing comma", "a long day,", "A long day"],
])("%s", (_, example, expected) => {
  expect(normalizeTypography(example)).toBe(expected);
});

test.each([
  ["a single word", "five-toed"],
  ["an excerpt with an omission", "the road was...wet"],
  ["the residue of a malformed gloss", "; see also"],
])("rejects %s", (_, example) => {
  expect(normalizeTypography(example)).toBeNull();
});

test.each([
  ["ends a sentence with a period", "It's late", true, "It’s late."],
  ["keeps other terminal punctuation", "He asked, “Why?”", true, "He asked, “Why?”"],
  ["gives a phrase no period", "A long day", false, "A long day"],
])("%s", (_, text, isComplete, expected) => {
  expect(punctuateText(text, isComplete)).toBe(expected);
});
