import { expect, test } from "vitest";

import type { Reading } from "../../lexicon/lemmatizer";
import type { DirectLink } from "./direct-links";
import { createLink, createLinks } from "./test-links";
import { collectTranslatedTerms } from "./translated-terms";

const READINGS_BY_FORM = new Map<string, Reading[]>([
  ["sons", [{ lemma: "son", pos: "noun", tagCount: 1 }]],
]);

function isTranslated(
  key: string,
  termClass: DirectLink["termClass"],
  languageCount: number
): boolean {
  const links = createLinks({ [key]: [createLink("x", { termClass })] });
  const allDirectLinks = Array.from({ length: languageCount }, () => links);
  return collectTranslatedTerms(["son"], allDirectLinks, READINGS_BY_FORM).includes(key);
}

test.each([
  ["a WordNet lemma", "son", "noun", 0],
  ["a noun of two languages", "egg case", "noun", 2],
  ["a verb of one language", "shut up shop", "verb", 1],
] as const)("translates %s", (_, key, termClass, languageCount) => {
  expect(isTranslated(key, termClass, languageCount)).toBe(true);
});

test.each([
  ["a noun of one language", "mast track", "noun", 1],
  ["a name", "samland", "name", 2],
  ["a misspelling", "recieve", "verb", 2],
  ["an inflection", "sons", "noun", 2],
] as const)("skips %s", (_, key, termClass, languageCount) => {
  expect(isTranslated(key, termClass, languageCount)).toBe(false);
});
