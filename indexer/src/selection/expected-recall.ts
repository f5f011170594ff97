import { sort } from "d3-array";

import type { SenseCluster } from "../senses/merge-senses";
import { addToTotal } from "../utils/collections";
import { getZipf } from "../vocabulary/entry-frequencies";
import type { Entry } from "../vocabulary/vocabulary";

/** The reliability rises from 0 to 1 over this range of Zipf frequencies. */
const ZIPF_RANGE = { start: 1.5, end: 3.8 };
const RARE_WORD_RELIABILITY = 0.1;
const MIN_COMMON_ZIPF = 2.2;
const MIN_COMMON_LANGUAGE_COUNT = 3;
/** The vectors and the thesaurus have no word classes, and describe a word's usual one. */
const CLASS_SHARE_EXPONENT = 0.4;
/** A word with this many likelier suggestions needs no loosely related one. */
const MAX_RECALLED_COUNT = 60;

function isCommonWord(entry: Entry): boolean {
  const isCapitalized = /^\p{Lu}/u.test(entry.displayText);
  return (
    getZipf(entry) >= MIN_COMMON_ZIPF &&
    entry.languageCount >= MIN_COMMON_LANGUAGE_COUNT &&
    !isCapitalized
  );
}

/** The ranker is trained on common words, and its recall output overrates a rare word's candidates. */
function computeReliability(headword: Entry): number {
  const { start, end } = ZIPF_RANGE;
  const frequencyFactor = Math.min(1, (getZipf(headword) - start) / (end - start));
  return isCommonWord(headword)
    ? frequencyFactor * headword.classShare ** CLASS_SHARE_EXPONENT
    : RARE_WORD_RELIABILITY;
}

/** Returns the share of people who think of each of the likeliest candidates, over all meanings. */
export function computeExpectedRecalls(
  headword: Entry,
  clusters: SenseCluster[]
): Map<Entry, number> {
  const reliability = computeReliability(headword);
  const expectedRecalls = new Map<Entry, number>();
  for (const { candidates, probability } of clusters) {
    for (const { candidate, recall } of candidates) {
      addToTotal(expectedRecalls, candidate.entry, reliability * probability * recall);
    }
  }
  return new Map(sort(expectedRecalls, ([, recall]) => -recall).slice(0, MAX_RECALLED_COUNT));
}
