import { z } from "zod";

import { exampleSchema, languageCodeSchema, PARTS_OF_SPEECH, REGISTERS, RELATIONS } from "./api";

/** The files of a built index. Each `.jsonl` file holds one record a line. */
export const INDEX_FILE_NAMES = {
  manifest: "manifest.json",
  forms: "forms.jsonl",
  senses: "senses.jsonl",
  translations: "translations.jsonl",
  examples: "examples.jsonl",
} as const;

/** Written last: a directory without a manifest holds an incomplete build. */
export const manifestSchema = z.object({
  /** Hash of the record files. */
  version: z.string(),
  /** Hash of the indexer's code and data; a different value means that the index is outdated. */
  sourceFingerprint: z.string(),
  recordCounts: z.object({
    forms: z.int(),
    senses: z.int(),
    translations: z.int(),
    examples: z.int(),
  }),
});

/** A string that `getLookupKeys` can produce, with what it resolves to. */
export const formRecordSchema = z.object({
  form: z.string(),
  /** Exact match first. Translations and examples come from the first headword that has any. */
  headwords: z.array(z.string()),
  /** In display order. Empty for a term that has translations or examples only. */
  senseIds: z.array(z.string()),
  /** log10 of the form's occurrences per billion words; 0 if unattested. */
  zipfFrequency: z.number(),
  /**
   * How `/suggest` may offer the form. completion: as a completion or a spelling correction.
   * correction: only as a spelling correction (inflections). never: folded keys, offensive terms
   * and forms without senses.
   */
  suggestMode: z.enum(["completion", "correction", "never"]),
});

/** term, score, relation, register */
export const suggestionRecordSchema = z.tuple([
  z.string(),
  z.number(),
  z.enum(RELATIONS),
  z.enum(REGISTERS),
]);

export const senseRecordSchema = z.object({
  id: z.string(),
  headword: z.string(),
  pos: z.enum(PARTS_OF_SPEECH),
  gloss: z.string(),
  /** In relevance order. */
  suggestions: z.array(suggestionRecordSchema),
});

export const translationRecordSchema = z.object({
  headword: z.string(),
  /** Best first. */
  translations: z.partialRecord(languageCodeSchema, z.array(z.string())),
});

export const exampleRecordSchema = z.object({
  headword: z.string(),
  examples: z.array(exampleSchema.omit({ term: true })),
});

export type Manifest = z.infer<typeof manifestSchema>;
export type FormRecord = z.infer<typeof formRecordSchema>;
export type SuggestionRecord = z.infer<typeof suggestionRecordSchema>;
export type SenseRecord = z.infer<typeof senseRecordSchema>;
export type TranslationRecord = z.infer<typeof translationRecordSchema>;
export type ExampleRecord = z.infer<typeof exampleRecordSchema>;
