import type { SenseCluster } from "../senses/merge-senses";
import { addToTotal } from "../utils/collections";
import { getZipf } from "../vocabulary/entry-frequencies";
import type { Entry } from "../vocabulary/vocabulary";

/** The reliability rises from `MIN_RELIABILITY` to 1 over this range of Zipf frequencies. */
const ZIPF_RANGE = { start: 1.5, end: 3.8 };
const MIN_RELIABILITY = 0.1;
const MIN_COMMON_ZIPF = 2.2;
const MIN_COMMON_LANGUAGE_COUNT = 3;
const MIN_COMMON_CLASS_SHARE = 0.05;

function isCommonWord(entry: Entry): boolean {
  const isCapitalized = /^\p{Lu}/u.test(entry.displayText);
  return (
    getZipf(entry) >= MIN_COMMON_ZIPF &&
    entry.languageCount >= MIN_COMMON_LANGUAGE_COUNT &&
    entry.classShare >= MIN_COMMON_CLASS_SHARE &&
    !isCapitalized
  );
}

/** The ranker is trained on common words, and its recall output overrates a rare word's candidates. */
function computeReliability(headword: Entry): number {
  const { start, end } = ZIPF_RANGE;
  return isCommonWord(headword)
    ? Math.min(1, (getZipf(headword) - start) / (end - start))
    : MIN_RELIABILITY;
}

/** Returns the share of people who think of each candidate, over all meanings of `headword`. */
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
  return expectedRecalls;
}
