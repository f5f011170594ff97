import { expect, test } from "vitest";

import { buildCandidate, buildEntry, buildSynset } from "../testing/builders";
import { areInflections, areSpellingVariants, findTruncatedVerbs, isPartOf } from "./word-forms";

test("terms that sound alike and share their senses are spelling variants", () => {
  const senses = [{ synset: buildSynset() }];

  expect(
    areSpellingVariants(buildEntry("enquire", { senses }), buildEntry("inquire", { senses }))
  ).toBe(true);
});

test("terms that sound alike and have different senses are not", () => {
  const [first, second] = ["slip", "slap"].map((term) =>
    buildEntry(term, { senses: [{ synset: buildSynset() }] })
  );

  expect(areSpellingVariants(first, second)).toBe(false);
});

test("an irregular form is an inflection", () => {
  expect(
    areInflections(buildEntry("good", { pos: "adj" }), buildEntry("better", { pos: "adj" }))
  ).toBe(true);
});

test("a word is part of a phrase that contains it", () => {
  expect(isPartOf(buildEntry("rid"), buildEntry("get rid of"))).toBe(true);
});

test("a verb is truncated when its phrase with a preposition is linked more strongly", () => {
  const verb = buildEntry("abstain");
  const candidates = [
    buildCandidate(verb, { directStrength: 0.1 }),
    buildCandidate(buildEntry("abstain from"), { directStrength: 0.4 }),
  ];

  expect([...findTruncatedVerbs(candidates)]).toEqual([verb]);
});
