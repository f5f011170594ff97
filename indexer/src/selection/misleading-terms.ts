import type { ScoredCandidate } from "../ranking/score-senses";
import { getZipf } from "../vocabulary/entry-frequencies";

const MIN_FREQUENT_ZIPF = 4.3;
const MAX_DATED_COSINE = 0.15;
const MAX_RARE_SENSE_PROBABILITY = 0.03;
const MAX_RARE_CLASS_SHARE = 0.03;
const MIN_ESTABLISHED_LANGUAGE_COUNT = 2;

/**
 * True for a word that a reader takes in another meaning: today's texts use it in other contexts
 * ("gay" for "cheerful"), or it rarely has this sense ("go" for "kick the bucket") or this word class
 * ("true" for "truth").
 */
export function isMisleading({ candidate, link }: ScoredCandidate): boolean {
  const isDated = (candidate.vectorCosine ?? 1) <= MAX_DATED_COSINE;
  const isRareSense =
    link.relation === "same" &&
    link.relatedSenseProbability <= MAX_RARE_SENSE_PROBABILITY &&
    candidate.sharedLanguageCount < MIN_ESTABLISHED_LANGUAGE_COUNT;
  const isRareClass = candidate.entry.classShare <= MAX_RARE_CLASS_SHARE;
  return isRareClass || ((isDated || isRareSense) && getZipf(candidate.entry) >= MIN_FREQUENT_ZIPF);
}
