import { expect, test } from "vitest";

import { OffensiveTerms } from "../lexicon/offensive-terms";
import { getSenseId } from "../senses/sense-records";
import { buildGroup } from "../testing/builders";
import { Vocabulary } from "../vocabulary/vocabulary";
import { buildFormRecords } from "./build-forms";

const TERMS = [
  ["see", "verb"],
  ["saw", "noun"],
  ["honor", "verb"],
  ["lose one's temper", "verb"],
  ["damn", "verb"],
];

const vocabulary = new Vocabulary();
TERMS.forEach(([term, pos]) => vocabulary.addEntry(term, pos));
const groups = new Map(TERMS.map(([term, pos]) => [term, [buildGroup(term, ["other"], { pos })]]));
const records = buildFormRecords({
  lexicon: { vocabulary, frequencies: { spoken: new Map(), written: new Map() } },
  groups,
  offensiveTerms: new OffensiveTerms([["damn", "profanity"]]),
});

function findRecord(form) {
  return records.find((record) => record.form === form);
}

test("an ambiguous form has its exact match first", () => {
  expect(findRecord("saw").senseIds).toEqual(
    ["saw", "see"].map((term) => getSenseId(groups.get(term)[0]))
  );
});

test("an inflected British spelling resolves to the American lemma", () => {
  expect(findRecord("honoured").headwords).toEqual(["honor"]);
});

test("an inflected phrase has a key without separators", () => {
  expect(findRecord("lostonestemper").headwords).toEqual(["lose one's temper"]);
});

test("an inflection is offered as a correction only", () => {
  expect(findRecord("honored").suggestMode).toBe("correction");
});

test("an inflection of a profanity is never offered", () => {
  expect(findRecord("damned").suggestMode).toBe("never");
});
