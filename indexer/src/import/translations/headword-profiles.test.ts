import { expect, test } from "vitest";

import { readWordNet } from "../../lexicon/wordnet";
import { buildHeadwordProfile, getClassShare, getSynonymShare } from "./headword-profiles";

const wordNet = readWordNet();

test("the most tagged part of speech has the highest share", () => {
  const profile = buildHeadwordProfile("book", wordNet);
  expect(getClassShare(profile, "noun")).toBeGreaterThan(getClassShare(profile, "verb"));
});

test("capitalized senses count as a name", () => {
  expect(getClassShare(buildHeadwordProfile("paris", wordNet), "name")).toBe(1);
});

test("a synonym of the main sense has a higher share than one of a minor sense", () => {
  const profile = buildHeadwordProfile("car", wordNet);
  expect(getSynonymShare(profile, ["automobile"])).toBeGreaterThan(
    getSynonymShare(profile, ["gondola"])
  );
});

test("a function word has no senses", () => {
  expect(buildHeadwordProfile("in", wordNet).senses).toEqual([]);
});
