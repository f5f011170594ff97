import path from "node:path";

import type { LanguageCode } from "@akin/contract";

import { DATA_DIRECTORY, readTextTable } from "../../tables/table-file";

function readTermList(fileName: string, language: LanguageCode): string[] {
  const rows = readTextTable(path.join(DATA_DIRECTORY, "translations", fileName));
  return rows.filter(([code]) => code === language).flatMap(([, terms]) => terms.split(", "));
}

/** Reads the model-labelled terms of `language` that demean a group of people. */
export function readSlurs(language: LanguageCode): string[] {
  return readTermList("slurs.tsv", language);
}

/** Reads the model-labelled obscene terms of `language`. */
export function readProfanities(language: LanguageCode): Set<string> {
  return new Set(readTermList("profanities.tsv", language));
}

/** Whether `term` or one of its words is in `profanities`. */
export function containsProfanity(term: string, profanities: Set<string>): boolean {
  return [term, ...term.split(" ")].some((text) => profanities.has(text));
}
