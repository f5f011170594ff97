import { computeConfidence, isCorroborated, matchesSense } from "../labels/relation";
import type { ScoredCandidate } from "../ranking/score-senses";

const MIN_CONFIDENCE = { corroborated: 0.12, uncorroborated: 0.18 };
/** The fit times the probability of the meaning: how often a writer would pick the term. */
const MIN_EXPECTED_FIT = { matchingSense: 0.005, other: 0.007 };
/** Below both affinities, a term belongs to another meaning of the headword. */
const MIN_VECTOR_AFFINITY = 0.2;
const MIN_NEIGHBOR_AFFINITY = 0.03;

/** True for a compound that only WordNet's taxonomy links: "lancet window", "graminaceous plant". */
function isTaxonomicCompound({ candidate }: ScoredCandidate): boolean {
  const { entry, sharedLanguageCount } = candidate;
  return entry.pos === "noun" && entry.words.length > 1 && sharedLanguageCount === 0;
}

/** `mainProbability` is that of the candidate's meaning if it is a main one, and otherwise 0. */
export function isUsefulAnalogy(scored: ScoredCandidate, mainProbability: number): boolean {
  if (isTaxonomicCompound(scored)) {
    return false;
  }
  const expectedFit = scored.fit * mainProbability;
  if (matchesSense(scored)) {
    const minConfidence =
      MIN_CONFIDENCE[isCorroborated(scored) ? "corroborated" : "uncorroborated"];
    return (
      expectedFit >= MIN_EXPECTED_FIT.matchingSense || computeConfidence(scored) >= minConfidence
    );
  }
  const { vectorAffinity, neighborAffinity } = scored.link;
  const isOnTopic =
    vectorAffinity >= MIN_VECTOR_AFFINITY || neighborAffinity >= MIN_NEIGHBOR_AFFINITY;
  return isOnTopic && expectedFit >= MIN_EXPECTED_FIT.other;
}
