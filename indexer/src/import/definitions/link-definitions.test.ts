import { expect, test } from "vitest";

import type { DefinedTerm } from "./defined-term";
import { linkDefinitions, MAX_GENUS_HEADWORD_COUNT } from "./link-definitions";
import { createReadings } from "./test-readings";

const READINGS = createReadings({ verb: ["shun", "avoid", "evade"] });

function createEntry(overrides: Partial<DefinedTerm>): DefinedTerm {
  return { term: "shun", pos: "verb", definitions: [], synonyms: [], ...overrides };
}

function linkEntries(...entries: Partial<DefinedTerm>[]) {
  return linkDefinitions(entries.map(createEntry), "gcide", READINGS).flatMap(({ terms }) => terms);
}

test("a later sense has a lower weight", () => {
  expect(linkEntries({ definitions: ["to avoid", "to evade"] })).toEqual([
    { text: "avoid", weight: 1 },
    { text: "evade", weight: 0.8 },
  ]);
});

test("a term of several entries has its highest weight", () => {
  expect(linkEntries({ definitions: ["to avoid"] }, { definitions: ["to avoid a duty"] })).toEqual([
    { text: "avoid", weight: 1 },
  ]);
});

test("a listed synonym is linked only if it is a lemma", () => {
  expect(linkEntries({ synonyms: ["evade", "forshun"] })).toEqual([{ text: "evade", weight: 0.8 }]);
});

test("a headword is not linked to itself", () => {
  expect(linkEntries({ definitions: ["to shun"] })).toEqual([]);
});

test("a headword that is not a lemma has no links", () => {
  expect(linkEntries({ term: "forshun", definitions: ["to avoid"] })).toEqual([]);
});

test("a genus of more than MAX_GENUS_HEADWORD_COUNT headwords is not linked", () => {
  const terms = Array.from({ length: MAX_GENUS_HEADWORD_COUNT + 1 }, (_, index) => `verb${index}`);
  const entries = terms.map((term) => createEntry({ term, definitions: ["to make a noise"] }));
  const readings = createReadings({ verb: ["make", ...terms] });
  expect(linkDefinitions(entries, "gcide", readings)).toEqual([]);
});
