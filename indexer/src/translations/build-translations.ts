import type { TranslationRecord } from "@akin/contract/index-files";

import { readTranslationTable, type TranslationTable } from "../tables/translation-table";
import { getTranslationKey } from "./translation-key";

/** Returns a record for each of the normalized `headwords` that has a translation, in their order. */
export function buildTranslations(
  headwords: string[],
  table: TranslationTable = readTranslationTable()
): TranslationRecord[] {
  return headwords.flatMap((headword) => {
    const translations = table.get(headword) ?? table.get(getTranslationKey(headword));
    return translations === undefined ? [] : [{ headword, translations }];
  });
}
