import { expect, test } from "vitest";

import { OffensiveTerms } from "./offensive-terms";

const offensiveTerms = new OffensiveTerms([
  ["damn", "profanity"],
  ["cow", "sense", "woman, girl"],
]);

test("a phrase with a profane word is a profanity", () => {
  expect(offensiveTerms.isProfanity("give a damn")).toBe(true);
});

test("a word that only contains a profane word is not", () => {
  expect(offensiveTerms.isProfanity("damnation")).toBe(false);
});

test("an ordinary word is demeaning for its listed contexts", () => {
  expect(offensiveTerms.isDemeaningFor("cow", ["girl"])).toBe(true);
});

test("an ordinary word is not demeaning elsewhere", () => {
  expect(offensiveTerms.isDemeaningFor("cow", ["heifer"])).toBe(false);
});
