import { expect, test } from "vitest";

import { OffensiveTerms } from "../lexicon/offensive-terms";
import { buildCandidate, buildEntry, buildScored, buildSynset } from "../testing/builders";
import { OffenseDetector } from "./offense-detector";

const PERSON_SENSE = buildSynset({ pos: "noun", categoryNumber: 18 });
const MISTRESS_SENSE = buildSynset({ members: ["mistress"] });
const detector = new OffenseDetector(
  [MISTRESS_SENSE],
  new OffensiveTerms([
    ["damn", "profanity"],
    ["immigrant", "sensitive"],
    ["mistress", "sense", "woman"],
  ])
);

function isOffensive(
  headword,
  term,
  { relation = "analogy", acceptance, isBorrowed, senses = [] }
) {
  return detector.isOffensive({
    headword: buildEntry(headword),
    scored: buildScored(buildCandidate(buildEntry(term, { senses })), { acceptance }),
    seeds: [{ synset: PERSON_SENSE, isBorrowed }],
    relation,
  });
}

test("a profanity is no analogy of an ordinary word", () => {
  expect(isOffensive("very", "damn", {})).toBe(true);
});

test("a sensitive term is no analogy of an ordinary word", () => {
  expect(isOffensive("intruder", "immigrant", {})).toBe(true);
});

test("a sensitive term can be a synonym", () => {
  expect(isOffensive("newcomer", "immigrant", { relation: "synonym" })).toBe(false);
});

test("a sensitive term has no analogy that few people accept", () => {
  expect(isOffensive("immigrant", "animal", { acceptance: 0.02 })).toBe(true);
});

test("a sensitive term keeps an analogy that people accept", () => {
  expect(isOffensive("immigrant", "settler", { acceptance: 0.2 })).toBe(false);
});

test("a sensitive term has no borrowed meaning", () => {
  expect(isOffensive("immigrant", "invader", { relation: "synonym", isBorrowed: true })).toBe(true);
});

test("a narrower term of a demeaning one demeans too", () => {
  const synset = buildSynset({ pointers: [{ symbol: "@", targetId: 0 }] });

  expect(isOffensive("woman", "paramour", { relation: "synonym", senses: [{ synset }] })).toBe(
    true
  );
});
