import { removeDiacritics } from "@akin/contract";

import { findBestSpellings } from "../best-spellings";

/** Maps misspelled terms to their correct spelling, or to "" if it is unknown. */
export type Respellings = Map<string, string>;

/** The accents of a shorter term often distinguish two words. */
const MIN_RESPELLED_LENGTH = 5;

function foldAccentsAndSpaces(term: string): string {
  return removeDiacritics(term).replaceAll("ı", "i").replace(/[ -]/g, "");
}

/**
 * Finds the `terms` that the other dictionaries of the language have only with other accents or
 * spaces: "cepillodedientes" gives "cepillo de dientes". `referenceCounts` holds the number of
 * those dictionaries that have each term.
 */
export function findRespellings(
  terms: Set<string>,
  referenceCounts: Map<string, number>
): Respellings {
  const spellingsByFold = findBestSpellings(referenceCounts, foldAccentsAndSpaces);
  const respellings: Respellings = new Map();
  for (const term of terms) {
    const spelling = spellingsByFold.get(foldAccentsAndSpaces(term));
    if (spelling === undefined || referenceCounts.has(term) || term.length < MIN_RESPELLED_LENGTH) {
      continue;
    }
    // One other dictionary can be the misspelled one, unless it only adds spaces.
    const isConfirmed = spelling.count > 1 || terms.has(spelling.text);
    if (isConfirmed || spelling.text.replace(/[ -]/g, "") === term) {
      respellings.set(term, spelling.text);
    }
  }
  return respellings;
}

/** Rejects each single word of `terms` that no other dictionary has. */
export function rejectUnknownWords(
  terms: Set<string>,
  referenceCounts: Map<string, number>
): Respellings {
  const unknownWords = [...terms].filter(
    (term) => !term.includes(" ") && !referenceCounts.has(term)
  );
  return new Map(unknownWords.map((word) => [word, ""]));
}
