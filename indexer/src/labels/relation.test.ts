import { expect, test } from "vitest";

import { buildCandidate, buildEntry, buildScored, buildSynset } from "../testing/builders";
import { getRelation } from "./relation";

const VERB_SENSE = buildSynset();
const ANIMAL_SENSE = buildSynset({ pos: "noun", categoryNumber: 5 });
const candidate = buildCandidate(buildEntry("term"), { isInThesaurus: true });

test("a listed term is a synonym", () => {
  expect(getRelation(buildScored(candidate, { isListed: true }), VERB_SENSE)).toBe("synonym");
});

test("an accepted term that resembles the sense is a synonym", () => {
  const scored = buildScored(candidate, { acceptance: 0.4, link: { neighborAffinity: 0.3 } });

  expect(getRelation(scored, VERB_SENSE)).toBe("synonym");
});

test("an accepted term that does not resemble the sense is an analogy", () => {
  expect(getRelation(buildScored(candidate, { acceptance: 0.4 }), VERB_SENSE)).toBe("analogy");
});

test("another animal without a shared translation is an analogy", () => {
  const scored = buildScored(candidate, {
    acceptance: 0.4,
    link: { relation: "sibling", neighborAffinity: 0.3 },
  });

  expect(getRelation(scored, ANIMAL_SENSE)).toBe("analogy");
});

test("a very common hypernym is an analogy", () => {
  const move = buildCandidate(buildEntry("move", { spokenZipf: 5.5, writtenZipf: 5.5 }));

  expect(
    getRelation(buildScored(move, { acceptance: 0.5, link: { relation: "hypernym" } }), VERB_SENSE)
  ).toBe("analogy");
});

test("an accepted term that is closer to another sense is an analogy", () => {
  const link = { neighborAffinity: 0.3, relativeCloseness: 0.7 };

  expect(getRelation(buildScored(candidate, { acceptance: 0.25, link }), VERB_SENSE)).toBe(
    "analogy"
  );
});

test("a term that most fits another sense is a synonym if its acceptance is high", () => {
  const link = { neighborAffinity: 0.3, relativeCloseness: 0.7 };

  expect(getRelation(buildScored(candidate, { acceptance: 0.4, link }), VERB_SENSE)).toBe(
    "synonym"
  );
});

test("a hypernym that covers dozens of meanings is an analogy", () => {
  const link = { relation: "hypernym", relatedPointerCount: 100 };

  expect(getRelation(buildScored(candidate, { acceptance: 0.5, link }), VERB_SENSE)).toBe(
    "analogy"
  );
});
