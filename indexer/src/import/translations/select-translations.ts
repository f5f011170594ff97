import { TRANSLATION_LIMIT } from "@akin/contract";
import { distance } from "fastest-levenshtein";

import { countWords } from "../../utils/count-words";

export interface ScoredTranslation {
  foreign: string;
  /** `foreign` in lowercase and without diacritics. */
  spelling: string;
  score: number;
  isTriangulated: boolean;
}

/** A translation is listed only if it scores this share of the best one. */
const MIN_RELATIVE_SCORE = 0.35;
const MAX_EXTRA_WORD_COUNT = 1;
const LETTERS_PER_TYPO = 4.5;
const MAX_TYPO_COUNT = 2;

/** Whether `translation` is a spelling variant or a typo of `listed`. */
function isVariant(translation: ScoredTranslation, listed: ScoredTranslation): boolean {
  // Other languages do not agree on a typo, so a triangulated term is a word of its own.
  if (translation.isTriangulated) {
    return translation.spelling === listed.spelling;
  }
  const typoLimit = Math.min(MAX_TYPO_COUNT, listed.spelling.length / LETTERS_PER_TYPO);
  return distance(translation.spelling, listed.spelling) <= typoLimit;
}

/** Returns the best of `translations`, followed by those that score near it and are distinct. */
export function selectTranslations(translations: ScoredTranslation[]): string[] {
  const [best, ...others] = translations.toSorted((first, second) => second.score - first.score);
  const selection = [best];
  for (const translation of others) {
    if (
      selection.length === TRANSLATION_LIMIT ||
      translation.score < MIN_RELATIVE_SCORE * best.score
    ) {
      break;
    }
    const isParaphrase =
      countWords(translation.foreign) > countWords(best.foreign) + MAX_EXTRA_WORD_COUNT;
    if (!isParaphrase && !selection.some((listed) => isVariant(translation, listed))) {
      selection.push(translation);
    }
  }
  return selection.map(({ foreign }) => foreign);
}
