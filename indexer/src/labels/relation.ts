import type { Relation } from "@akin/contract";

import { GLOSS_WEIGHTS } from "../evidence/gloss-links";
import type { Synset } from "../lexicon/wordnet";
import type { ScoredCandidate } from "../ranking/score-senses";
import { getZipf } from "../vocabulary/entry-frequencies";

/** WordNet's noun categories of things: animals, artifacts, foods, people, places, units and so on. */
const CONCRETE_CATEGORY_NUMBERS = new Set([5, 6, 8, 13, 15, 17, 18, 20, 23, 27, 28]);

const MIN_GENERIC_ZIPF = 4.8;
const MIN_GENERIC_POINTER_COUNT = 40;
const MIN_CONFIRMING_LANGUAGE_COUNT = 3;
const LINK_STRENGTH_WEIGHT = 0.3;
const MAX_PIVOT_SCORE = 0.3;
const MIN_SYNONYM_CLOSENESS = 0.8;
/** A term this likely to be accepted is a synonym although it is closer to another sense. */
const MIN_CROSS_SENSE_ACCEPTANCE = 0.3;
const MIN_SENSE_AFFINITY = 0.1;
const MIN_CONFIRMING_AFFINITY = 0.18;

/** The confidence that a synonym needs, by what else speaks for it. */
const MIN_CONFIDENCE = {
  corroborated: 0.175,
  uncorroborated: 0.22,
  /** Translated alike, among things: most neighbors of a thing are other things. */
  concrete: 0.26,
  /** Only WordNet's hierarchy or similar contexts link two nouns or verbs. */
  taxonomic: 0.33,
};
/** A broader term needs this much more. */
const HYPERNYM_MARGIN = 0.06;
/** A broader thing is a synonym only if it is mostly translated alike. */
const MIN_CONCRETE_HYPERNYM_STRENGTH = 0.45;

/**
 * Acceptance is learned on common words and underrates two rare terms that the sources link
 * closely, so the strength of that link is added to it.
 */
export function computeConfidence({ candidate, link, acceptance }: ScoredCandidate): number {
  const linkStrength = Math.min(1, candidate.directStrength) * candidate.neighborCosine;
  const senseStrength = Math.min(MAX_PIVOT_SCORE, link.pivotScore);
  return (
    acceptance + LINK_STRENGTH_WEIGHT * (linkStrength * link.relativeCloseness + senseStrength)
  );
}

/** True if a source other than WordNet's hierarchy links the candidate to the headword. */
function isCorroborated({ candidate, link }: ScoredCandidate): boolean {
  return (
    candidate.sharedLanguageCount >= 2 ||
    candidate.isInThesaurus ||
    link.glossWeight === GLOSS_WEIGHTS.clause
  );
}

/** True if WordNet relates the candidate directly to the sense. */
function hasPointer({ link }: ScoredCandidate): boolean {
  return link.relation !== null && link.relation !== "sibling";
}

/** True if the candidate resembles this sense, and not only the headword. */
function matchesSense(scored: ScoredCandidate): boolean {
  return hasPointer(scored) || scored.link.neighborAffinity >= MIN_SENSE_AFFINITY;
}

/**
 * True for a hypernym that covers dozens of meanings ("go" for "walk"), and for a very common word that
 * only WordNet's hierarchy or a definition links to the sense.
 */
export function isGeneric({ candidate, link, isListed }: ScoredCandidate): boolean {
  const isHypernym = link.relation === "hypernym";
  const isGlossWord =
    link.relation === null && link.glossWeight > 0 && link.glossWeight < GLOSS_WEIGHTS.clause;
  const isUnconfirmedCommonWord =
    getZipf(candidate.entry) >= MIN_GENERIC_ZIPF &&
    candidate.sharedLanguageCount < MIN_CONFIRMING_LANGUAGE_COUNT;
  return (
    !isListed &&
    ((isHypernym && link.relatedPointerCount >= MIN_GENERIC_POINTER_COUNT) ||
      ((isHypernym || isGlossWord) && isUnconfirmedCommonWord))
  );
}

/**
 * The ranker underrates a minor meaning, which has little of the headword's evidence. A term on
 * which the thesaurus, several languages and the sense's own terms all agree fits it regardless.
 */
function isConfirmed({ candidate, link }: ScoredCandidate): boolean {
  return (
    candidate.isInThesaurus &&
    candidate.sharedLanguageCount >= MIN_CONFIRMING_LANGUAGE_COUNT &&
    link.neighborAffinity >= MIN_CONFIRMING_AFFINITY &&
    link.relativeCloseness === 1
  );
}

function getMinConfidence(scored: ScoredCandidate, synset: Synset): number {
  const { candidate, link } = scored;
  const isHypernym = link.relation === "hypernym";
  if (CONCRETE_CATEGORY_NUMBERS.has(synset.categoryNumber) && link.relation !== "same") {
    const isTranslatedAlike =
      candidate.sharedLanguageCount >= 2 &&
      (!isHypernym || candidate.directStrength >= MIN_CONCRETE_HYPERNYM_STRENGTH);
    return isTranslatedAlike ? MIN_CONFIDENCE.concrete : Infinity;
  }
  const margin = isHypernym ? HYPERNYM_MARGIN : 0;
  if (isCorroborated(scored)) {
    return MIN_CONFIDENCE.corroborated + margin;
  }
  const isTaxonomic = synset.pos === "noun" || (synset.pos === "verb" && hasPointer(scored));
  return (isTaxonomic ? MIN_CONFIDENCE.taxonomic : MIN_CONFIDENCE.uncorroborated) + margin;
}

/** A synonym can replace the headword in the sense `synset`; an analogy names a related notion. */
export function getRelation(scored: ScoredCandidate, synset: Synset): Relation {
  const belongsToSense =
    scored.link.relativeCloseness >= MIN_SYNONYM_CLOSENESS ||
    scored.acceptance >= MIN_CROSS_SENSE_ACCEPTANCE;
  const isAccepted =
    matchesSense(scored) &&
    belongsToSense &&
    computeConfidence(scored) >= getMinConfidence(scored, synset);
  const isSynonym = scored.isListed || (!isGeneric(scored) && (isConfirmed(scored) || isAccepted));
  return isSynonym ? "synonym" : "analogy";
}
