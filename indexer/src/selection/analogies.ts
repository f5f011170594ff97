import type { ScoredCandidate } from "../ranking/score-senses";
import { getZipf } from "../vocabulary/entry-frequencies";

/** Either value alone lists an analogy, and so do shares of the two that sum to 1. */
const SUFFICIENT_RELATEDNESS = 0.18;
const SUFFICIENT_EXPECTED_RECALL = 0.0033;
/** A word above this Zipf frequency comes to mind for many headwords, and needs more expected recall. */
const GENERAL_ZIPF = 4;
/** Below this, a term only occurs in the same contexts as the headword: "professor" for "biology". */
const MIN_RELATEDNESS = 0.025;
const MIN_SPECIFIC_SENSE_PROBABILITY = 0.4;

/** These keep a term that one source lacks from scoring 0. */
const NEIGHBOR_SMOOTHING = 0.02;
const THESAURUS_SMOOTHING = 0.3;
/** Each Zipf unit above `SPECIFIC_ZIPF` multiplies by this, since frequent words link to everything. */
const FREQUENCY_DISCOUNT = 0.7;
const SPECIFIC_ZIPF = 3;

/** How far the ranker, the neighbors and the thesaurus agree that a term is close to the sense. */
export function computeRelatedness({ candidate, link, acceptance }: ScoredCandidate): number {
  return Math.sqrt(
    acceptance *
      Math.sqrt(NEIGHBOR_SMOOTHING + candidate.neighborCosine) *
      (THESAURUS_SMOOTHING + link.thesaurusSupport) *
      FREQUENCY_DISCOUNT ** Math.max(0, getZipf(candidate.entry) - SPECIFIC_ZIPF)
  );
}

/** True for a compound that only WordNet's taxonomy links: "lancet window", "graminaceous plant". */
function isTaxonomicCompound({ candidate }: ScoredCandidate): boolean {
  const { entry, sharedLanguageCount, definitionWeight } = candidate;
  const isLinkedElsewhere = sharedLanguageCount > 0 || definitionWeight > 0;
  return entry.pos === "noun" && entry.words.length > 1 && !isLinkedElsewhere;
}

/** True for a translated term that mostly names a kind or a nuance of the sense: "amble" for "walk". */
function isMoreSpecific({ candidate, link }: ScoredCandidate): boolean {
  return (
    // The kinds of a noun are mostly technical terms: "hematocrit" for "ratio".
    candidate.entry.pos !== "noun" &&
    (link.relation === "hyponym" || link.relation === "similar") &&
    link.relatedSenseProbability >= MIN_SPECIFIC_SENSE_PROBABILITY &&
    candidate.entry.languageCount > 0
  );
}

/** An analogy is useful if it is closely related, or loosely related and often thought of. */
export function isUsefulAnalogy(scored: ScoredCandidate, expectedRecall: number): boolean {
  const relatedness = computeRelatedness(scored);
  const generality = Math.max(0, getZipf(scored.candidate.entry) - GENERAL_ZIPF);
  const sufficientRecall = SUFFICIENT_EXPECTED_RECALL * (1 + generality);
  const isSupported =
    relatedness >= MIN_RELATEDNESS &&
    relatedness / SUFFICIENT_RELATEDNESS + expectedRecall / sufficientRecall >= 1;
  return isMoreSpecific(scored) || (isSupported && !isTaxonomicCompound(scored));
}
