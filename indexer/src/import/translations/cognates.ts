import { removeDiacritics } from "@akin/contract";
import { distance } from "fastest-levenshtein";

import { applyReplacements, type Replacement } from "./replacements";

/** Polish spellings and their regular Czech counterparts, without diacritics. */
const POLISH_TO_CZECH: Replacement[] = [
  [/ć(?= |$)/g, "t"],
  [/się/g, "se"],
  [/(?<=[csr])z/g, ""],
  [/i(?=[aeoąę])/g, ""],
  [/w/g, "v"],
  [/g/g, "h"],
  [/ł/g, "l"],
];
// Latin and Greek letters that can have a diacritic. The voicing marks of kana are distinctive.
const ALPHABETIC_DIACRITIC = /[\u00C0-\u024F\u0390\u03AC-\u03B0\u03CA-\u03CE]/;
const MIN_COGNATE_SIMILARITY = 0.5;

export function transliteratePolishToCzech(term: string): string {
  return applyReplacements(term, POLISH_TO_CZECH);
}

/** Returns `term` in lowercase and without diacritics. */
export function foldSpelling(term: string): string {
  const lowercaseTerm = term.toLowerCase();
  return ALPHABETIC_DIACRITIC.test(lowercaseTerm) ? removeDiacritics(lowercaseTerm) : lowercaseTerm;
}

/** Returns 1 for equal folded spellings, falling to 0 where half of the letters differ. */
export function getCognateScore(firstSpelling: string, secondSpelling: string): number {
  const length = Math.max(firstSpelling.length, secondSpelling.length);
  const similarity = 1 - distance(firstSpelling, secondSpelling) / length;
  return Math.max(0, (similarity - MIN_COGNATE_SIMILARITY) / (1 - MIN_COGNATE_SIMILARITY));
}
