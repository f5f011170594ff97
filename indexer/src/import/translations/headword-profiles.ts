import type { OffensiveTerms } from "../../lexicon/offensive-terms";
import { isStopWord } from "../../lexicon/stop-words";
import type { WordNet, WordSense } from "../../lexicon/wordnet";
import { getTranslationKey } from "../../translations/translation-key";
import { computeSum } from "../../utils/collections";
import type { TermClass } from "./direct-links";

export interface ProfileSense {
  termClass: TermClass;
  /** The sense's share of the headword's use. */
  share: number;
  /** The translation keys of the sense's other members. */
  synonymKeys: string[];
}

/** How a headword is used, from the tag counts of its WordNet senses. */
export interface HeadwordProfile {
  key: string;
  /** Empty where the use is unknown. */
  senses: ProfileSense[];
  /** True for a slur or a profanity, whose translations may be profanities. */
  isOffensive: boolean;
}

/** Added to a first sense's tag count, and less to later senses: most senses have no tags. */
const TAG_COUNT_SMOOTHING = 0.5;

function getSenseWeights(senses: WordSense[]): number[] {
  return senses.map((sense, index) => {
    const firstIndex = senses.findIndex((other) => other.synset.pos === sense.synset.pos);
    return sense.tagCount + TAG_COUNT_SMOOTHING / (1 + index - firstIndex);
  });
}

export function buildHeadwordProfile(
  headword: string,
  wordNet: WordNet,
  offensiveTerms: OffensiveTerms
): HeadwordProfile {
  const key = getTranslationKey(headword);
  // WordNet has only the rare content senses of a function word: "in" is an inch.
  const wordSenses = isStopWord(headword) ? [] : (wordNet.sensesByLemma.get(headword) ?? []);
  const weights = getSenseWeights(wordSenses);
  const totalWeight = computeSum(weights);
  const senses = wordSenses.map(({ synset }, index): ProfileSense => ({
    termClass: synset.members.includes(headword) ? synset.pos : "name",
    share: weights[index] / totalWeight,
    synonymKeys: synset.members.map(getTranslationKey).filter((memberKey) => memberKey !== key),
  }));
  return { key, senses, isOffensive: offensiveTerms.isOffensive(headword) };
}

/** Returns the share of the headword's use that is in `termClass`. */
export function getClassShare({ senses }: HeadwordProfile, termClass: TermClass): number {
  return senses.reduce(
    (sum, sense) => (sense.termClass === termClass ? sum + sense.share : sum),
    0
  );
}

/** Returns the share of the headword's use in the senses that have a synonym among `keys`. */
export function getSynonymShare({ senses }: HeadwordProfile, keys: string[]): number {
  return senses.reduce(
    (sum, { share, synonymKeys }) =>
      synonymKeys.some((key) => keys.includes(key)) ? sum + share : sum,
    0
  );
}
