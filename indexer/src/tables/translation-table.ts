import path from "node:path";

import { LANGUAGE_CODES } from "@akin/contract";
import type { TranslationRecord } from "@akin/contract/index-files";

import {
  DATA_DIRECTORY,
  readCompressedTable,
  type TableRow,
  writeCompressedTable,
} from "./table-file";

export type Translations = TranslationRecord["translations"];

/** By translation key, and also by WordNet lemma where that has other translations than its key. */
export type TranslationTable = Map<string, Translations>;

const TABLE_PATH = path.join(DATA_DIRECTORY, "translations", "translations.tsv.br");
const TERM_SEPARATOR = "|";
// Sorted, so that reordering the app's language list does not invalidate the table.
const COLUMN_LANGUAGES = LANGUAGE_CODES.toSorted();

export function encodeTranslations(translations: Translations): TableRow {
  return COLUMN_LANGUAGES.map((language) => translations[language]?.join(TERM_SEPARATOR) ?? "");
}

export function decodeTranslations(cells: TableRow): Translations {
  if (cells.length !== COLUMN_LANGUAGES.length) {
    throw new Error(
      `The translation table has ${cells.length} languages and LANGUAGE_CODES has ` +
        `${COLUMN_LANGUAGES.length}: run the import step "translations"`
    );
  }
  const translations: Translations = {};
  for (const [index, cell] of cells.entries()) {
    if (cell !== "") {
      translations[COLUMN_LANGUAGES[index]] = cell.split(TERM_SEPARATOR);
    }
  }
  return translations;
}

export function writeTranslationTable(table: TranslationTable): void {
  const rows = [...table].map(([term, translations]) => [
    term,
    ...encodeTranslations(translations),
  ]);
  writeCompressedTable(TABLE_PATH, rows);
}

export function readTranslationTable(): TranslationTable {
  return new Map(
    readCompressedTable(TABLE_PATH).map(([term, ...cells]) => [term, decodeTranslations(cells)])
  );
}
