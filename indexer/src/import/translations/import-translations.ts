import { LANGUAGE_CODES } from "@akin/contract";

import { buildReadingsByForm } from "../../lexicon/lemmatizer";
import { readOffensiveTerms } from "../../lexicon/offensive-terms";
import { readWordNet } from "../../lexicon/wordnet";
import { readAlignments } from "../../tables/alignment-table";
import { type TranslationTable, writeTranslationTable } from "../../tables/translation-table";
import { getTranslationKey } from "../../translations/translation-key";
import { buildHeadwordProfile } from "./headword-profiles";
import { buildLanguageEvidence } from "./language-evidence";
import { mergeSpellings } from "./merge-spellings";
import { rankTranslations } from "./rank-translations";
import { collectTranslatedTerms } from "./translated-terms";
import { readTranslationSources, type TranslationSources } from "./translation-sources";

function computeTranslationTable(sources: TranslationSources): TranslationTable {
  const wordNet = readWordNet();
  const terms = collectTranslatedTerms(
    [...wordNet.sensesByLemma.keys()],
    [...sources.directLinksByLanguage.values()],
    buildReadingsByForm(wordNet)
  );
  const offensiveTerms = readOffensiveTerms();
  const profiles = new Map(
    terms.map((term) => [term, buildHeadwordProfile(term, wordNet, offensiveTerms)])
  );
  const keys = new Set(terms.map(getTranslationKey));
  const translationsByTerm: TranslationTable = new Map();
  for (const language of LANGUAGE_CODES) {
    const evidence = buildLanguageEvidence(language, keys, sources, readAlignments(language));
    for (const [term, profile] of profiles) {
      const translations = rankTranslations(profile, evidence);
      if (translations.length > 0) {
        translationsByTerm.set(term, { ...translationsByTerm.get(term), [language]: translations });
      }
    }
  }
  return mergeSpellings(translationsByTerm);
}

/** Writes the ranked translations of all languages. Reads the dictionary and alignment tables. */
export function importTranslations(packageDirectory: string): void {
  const table = computeTranslationTable(readTranslationSources(packageDirectory));
  writeTranslationTable(table);
  console.log(`  translations: ${table.size} English terms`);
}
