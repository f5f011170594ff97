import { isDeepStrictEqual } from "node:util";

import type { TranslationTable } from "../../tables/translation-table";
import { getTranslationKey } from "../../translations/translation-key";

/**
 * Stores each term's translations under its key, where any spelling finds them. A term keeps a row
 * of its own only if they differ from the key's, as for "make-up" and "make up".
 */
export function mergeSpellings(translationsByTerm: TranslationTable): TranslationTable {
  const table: TranslationTable = new Map();
  for (const [term, translations] of translationsByTerm) {
    const key = getTranslationKey(term);
    const keyTranslations = table.get(key) ?? translationsByTerm.get(key) ?? translations;
    table.set(key, keyTranslations);
    if (!isDeepStrictEqual(translations, keyTranslations)) {
      table.set(term, translations);
    }
  }
  return table;
}
