import type { Alignment } from "../../tables/alignment-table";
import { getTranslationKey } from "../../translations/translation-key";
import { addToTotal, appendToList } from "../../utils/collections";

export interface ParallelTextEvidence {
  alignmentsByKey: Map<string, Alignment[]>;
  /** The link counts of the foreign words, summed by stem. */
  stemCounts: Map<string, number>;
}

/** Rarer links are often alignment errors. */
const MIN_LINK_COUNT = 2;
const INFLECTION_MATCH_WEIGHT = 0.7;
const MIN_STEM_LENGTH = 4;
const MAX_SUFFIX_LENGTH = 2;
const MAX_INFLECTION_EXTRA_LENGTH = 3;
/** Added to a term's total link count, so that a share of few links counts for less. */
const LINK_COUNT_SMOOTHING = 4;

function findLongestWord(phrase: string): string {
  return phrase
    .split(" ")
    .reduce((longest, word) => (word.length > longest.length ? word : longest));
}

/** A language-independent stem: the longest word without its last two letters. */
function getStem(term: string): string {
  const word = term.includes(" ") ? findLongestWord(term) : term;
  return word.slice(0, Math.max(MIN_STEM_LENGTH, word.length - MAX_SUFFIX_LENGTH));
}

export function indexAlignments(alignments: Alignment[]): ParallelTextEvidence {
  const alignmentsByKey = new Map<string, Alignment[]>();
  const stemCounts = new Map<string, number>();
  for (const alignment of alignments.filter(({ linkCount }) => linkCount >= MIN_LINK_COUNT)) {
    appendToList(alignmentsByKey, getTranslationKey(alignment.english), alignment);
    addToTotal(stemCounts, getStem(alignment.foreign), alignment.linkCount);
  }
  return { alignmentsByKey, stemCounts };
}

/** Returns 1 if `form` is `term`, `INFLECTION_MATCH_WEIGHT` if it extends `stem`, else 0. */
function getMatchWeight(form: string, term: string, stem: string): number {
  if (form === term) {
    return 1;
  }
  const isInflection =
    form.startsWith(stem) && form.length <= term.length + MAX_INFLECTION_EXTRA_LENGTH;
  return isInflection ? INFLECTION_MATCH_WEIGHT : 0;
}

/** Returns the smoothed share of `alignments`, those of one English term, that go to `foreign`. */
export function getAlignmentShare(alignments: Alignment[], foreign: string): number {
  const term = foreign.toLowerCase();
  const stem = getStem(term);
  let matchCount = 0;
  let totalCount = LINK_COUNT_SMOOTHING;
  for (const { foreign: form, linkCount } of alignments) {
    matchCount += linkCount * getMatchWeight(form, term, stem);
    totalCount += linkCount;
  }
  return matchCount / totalCount;
}

/** Returns roughly how often the parallel text uses `foreign`, for any English term. */
export function getCorpusCount({ stemCounts }: ParallelTextEvidence, foreign: string): number {
  return stemCounts.get(getStem(foreign.toLowerCase())) ?? 0;
}
