import path from "node:path";

import type { LanguageCode } from "@akin/contract";
import { cuss as englishRatings } from "cuss";
import { cuss as spanishRatings } from "cuss/es";
import { cuss as frenchRatings } from "cuss/fr";
import { cuss as italianRatings } from "cuss/it";
import { cuss as portugueseRatings } from "cuss/pt";

import { DATA_DIRECTORY, readTextTable } from "../../tables/table-file";

/** The rating of a word that is unlikely to have an inoffensive use. */
const PROFANE_RATING = 2;

const RATINGS_BY_LANGUAGE: Partial<Record<LanguageCode, Record<string, number>>> = {
  es: spanishRatings,
  fr: frenchRatings,
  it: italianRatings,
  pt: portugueseRatings,
};

/** Whether `foreign` is a known profanity of `language` and the English `key` is not. */
export function addsProfanity(key: string, foreign: string, language: LanguageCode): boolean {
  return (
    RATINGS_BY_LANGUAGE[language]?.[foreign] === PROFANE_RATING &&
    englishRatings[key] !== PROFANE_RATING
  );
}

/** Reads the model-labelled terms of `language` that demean a group of people. */
export function readSlurs(language: LanguageCode): string[] {
  const rows = readTextTable(path.join(DATA_DIRECTORY, "translations", "slurs.tsv"));
  return rows.filter(([code]) => code === language).flatMap(([, terms]) => terms.split(", "));
}
