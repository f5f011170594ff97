import { expect, test } from "vitest";

import { buildCandidate, buildEntry, buildScored } from "../testing/builders";
import { areMorphologicalOpposites, isContrastingTerm } from "./opposites";

test.each([
  ["happy", "unhappy"],
  ["careless", "careful"],
  ["turn on", "turn off"],
  ["overrate", "underrate"],
])("%s and %s are opposites by their form", (first, second) => {
  expect(areMorphologicalOpposites(first, second)).toBe(true);
});

test("a prefix without a negative meaning makes no opposite", () => {
  expect(areMorphologicalOpposites("close", "enclose")).toBe(false);
});

function isContrasting(sharedLanguageCount) {
  const [headword, entry] = ["first", "second"].map((term) =>
    buildEntry(term, { languageCount: 20 })
  );
  return isContrastingTerm(
    headword,
    buildScored(buildCandidate(entry, { vectorCosine: 0.9, sharedLanguageCount })),
    false
  );
}

test("terms with the same contexts and no shared translation contrast", () => {
  expect(isContrasting(0)).toBe(true);
});

test("terms with the same contexts and shared translations do not", () => {
  expect(isContrasting(4)).toBe(false);
});
