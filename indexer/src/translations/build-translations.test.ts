import { LANGUAGE_CODES, TRANSLATION_LIMIT } from "@akin/contract";
import { describe, expect, test } from "vitest";

import { rankContentLemmas, readWordFrequencies } from "../lexicon/frequencies";
import { buildReadingsByForm } from "../lexicon/lemmatizer";
import { readWordNet } from "../lexicon/wordnet";
import { readTranslationTable } from "../tables/translation-table";
import { buildTranslations } from "./build-translations";
import { measureTranslationCoverage } from "./translation-coverage";

test("finds a headword by the key of its spelling", () => {
  const table = new Map([["off color", { fr: ["osé"] }]]);
  expect(buildTranslations(["off-colour"], table)).toEqual([
    { headword: "off-colour", translations: { fr: ["osé"] } },
  ]);
});

test("has no record for a headword without translations", () => {
  expect(buildTranslations(["zzz"], new Map())).toEqual([]);
});

describe("the committed table", { timeout: 30_000 }, () => {
  const table = readTranslationTable();
  const termLists = [...table.values()].flatMap((translations) => Object.values(translations));
  const lemmas = rankContentLemmas(readWordFrequencies(), buildReadingsByForm(readWordNet()));

  test("starts with the most used sense", () => {
    expect(buildTranslations(["avoid"], table)[0].translations.fr?.[0]).toBe("éviter");
  });

  test("translates a common word into every language", () => {
    const [{ translations }] = buildTranslations(["house"], table);
    expect(Object.keys(translations).sort()).toEqual(LANGUAGE_CODES.toSorted());
  });

  test("has no markup or separator in a translation", () => {
    expect(termLists.flat().filter((term) => /[^\p{L}\p{M} '・-]|^$/u.test(term))).toEqual([]);
  });

  test("has no list over the limit", () => {
    expect(termLists.filter((terms) => terms.length > TRANSLATION_LIMIT)).toEqual([]);
  });

  test("meets the coverage target of every language", () => {
    const coverages = measureTranslationCoverage(buildTranslations(lemmas, table), lemmas);
    expect(coverages.filter(({ coverage, target }) => coverage < target)).toEqual([]);
  });
});
