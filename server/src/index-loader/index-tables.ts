import {
  exampleRecordSchema,
  formRecordSchema,
  type Manifest,
  senseRecordSchema,
  translationRecordSchema,
} from "@akin/contract/index-files";

import { formatArrayLiteral } from "./copy-format";

export interface IndexTable {
  /** The name of the table and the key of its file. */
  name: keyof Manifest["recordCounts"];
  primaryKey: string;
  /** Validates one record of the file and returns its fields in column order. */
  parseFields(record: unknown): string[];
}

export const INDEX_TABLES: IndexTable[] = [
  {
    name: "forms",
    primaryKey: "form",
    parseFields(record) {
      const { form, headwords, senseIds, zipfFrequency, suggestMode } =
        formRecordSchema.parse(record);
      return [
        form,
        formatArrayLiteral(headwords),
        formatArrayLiteral(senseIds),
        String(zipfFrequency),
        suggestMode,
      ];
    },
  },
  {
    name: "senses",
    primaryKey: "id",
    parseFields(record) {
      const { id, headword, pos, gloss, suggestions } = senseRecordSchema.parse(record);
      return [id, headword, pos, gloss, JSON.stringify(suggestions)];
    },
  },
  {
    name: "translations",
    primaryKey: "headword",
    parseFields(record) {
      const { headword, translations } = translationRecordSchema.parse(record);
      return [headword, JSON.stringify(translations)];
    },
  },
  {
    name: "examples",
    primaryKey: "headword",
    parseFields(record) {
      const { headword, examples } = exampleRecordSchema.parse(record);
      return [headword, JSON.stringify(examples)];
    },
  },
];
