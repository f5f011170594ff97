import { expect, test } from "vitest";

import { readOffensiveTerms } from "../../lexicon/offensive-terms";
import { readWordNet } from "../../lexicon/wordnet";
import { buildHeadwordProfile, getClassShare, getSynonymShare } from "./headword-profiles";

const wordNet = readWordNet();
const offensiveTerms = readOffensiveTerms();

test("the most tagged part of speech has the highest share", () => {
  const profile = buildHeadwordProfile("book", wordNet, offensiveTerms);
  expect(getClassShare(profile, "noun")).toBeGreaterThan(getClassShare(profile, "verb"));
});

test("capitalized senses count as a name", () => {
  expect(getClassShare(buildHeadwordProfile("paris", wordNet, offensiveTerms), "name")).toBe(1);
});

test("a synonym of the main sense has a higher share than one of a minor sense", () => {
  const profile = buildHeadwordProfile("car", wordNet, offensiveTerms);
  expect(getSynonymShare(profile, ["automobile"])).toBeGreaterThan(
    getSynonymShare(profile, ["gondola"])
  );
});

test("a function word has no senses", () => {
  expect(buildHeadwordProfile("in", wordNet, offensiveTerms).senses).toEqual([]);
});

test.each([
  ["bullshit", true],
  ["minion", false],
])("isOffensive of '%s' is %s", (headword, expected) => {
  expect(buildHeadwordProfile(headword, wordNet, offensiveTerms).isOffensive).toBe(expected);
});
