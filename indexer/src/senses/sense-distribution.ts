import type { PivotGraph } from "../evidence/pivot-graph";
import { visitRow } from "../evidence/sparse-matrix";
import { RELATION_WEIGHTS } from "../evidence/wordnet-graph";
import type { Candidate } from "../ranking/candidates";
import { computeSum } from "../utils/collections";
import type { SenseLink, SenseProfile } from "./sense-profiles";

/** The sense distribution of the dictionary evidence counts as this many tagged occurrences. */
const MIN_EVIDENCE_COUNT = 10;
const EVIDENCE_SHARE = 0.35;
/** How strongly a pivot's sense distribution is smoothed toward the headword's. */
const PIVOT_SMOOTHING = 0.1;
/** Keeps a sense with almost no pivots from giving its few candidates high scores. */
const PIVOT_SCORE_SMOOTHING = 0.3;

function computeCloseness(link: SenseLink): number {
  const relationWeight = link.relation === null ? 0 : RELATION_WEIGHTS[link.relation];
  return (
    0.01 +
    link.neighborAffinity +
    0.3 * relationWeight +
    0.15 * Math.max(0, link.vectorAffinity) +
    (link.isEquivalent ? 0.3 : 0)
  );
}

function assignShares(profiles: SenseProfile[], candidateCount: number): void {
  const priors = profiles.map((profile) => profile.seed.usageCount ** 0.3);
  for (let index = 0; index < candidateCount; index++) {
    let totalWeight = 0;
    let bestCloseness = 0;
    let likeliestLink = profiles[0].links[index];
    profiles.forEach(({ links }, senseIndex) => {
      const closeness = computeCloseness(links[index]);
      links[index].relativeCloseness = closeness;
      links[index].share = priors[senseIndex] * closeness * closeness * closeness;
      totalWeight += links[index].share;
      if (links[index].share > likeliestLink.share) {
        likeliestLink = links[index];
      }
      bestCloseness = Math.max(bestCloseness, closeness);
    });
    likeliestLink.isLikeliestSense = true;
    for (const { links } of profiles) {
      links[index].share /= totalWeight;
      links[index].relativeCloseness /= bestCloseness;
    }
  }
}

/** Blends WordNet's tag counts with the share of translation evidence that each sense explains. */
function assignProbabilities(profiles: SenseProfile[], candidates: Candidate[]): void {
  const evidenceMasses = profiles.map(({ links }) =>
    computeSum(
      candidates.map(({ directStrength }, index) => directStrength ** 2 * links[index].share)
    )
  );
  const totalMass = computeSum(evidenceMasses) || 1;
  const totalUsage = computeSum(profiles.map((profile) => profile.seed.usageCount));
  const evidenceCount = MIN_EVIDENCE_COUNT + EVIDENCE_SHARE * totalUsage;
  profiles.forEach((profile, senseIndex) => {
    const count =
      profile.seed.usageCount + (evidenceCount * evidenceMasses[senseIndex]) / totalMass;
    profile.probability = count / (totalUsage + evidenceCount);
  });
}

/**
 * A foreign word usually translates one sense of the headword. The other English terms of the
 * pivot reveal which, so its evidence for each of them is credited to that sense.
 */
function assignPivotScores(
  profiles: SenseProfile[],
  candidateIndexes: Map<number, number>,
  graph: PivotGraph,
  headwordId: number
): void {
  visitRow(graph.pivots, headwordId, (pivot, pivotShare) => {
    const members: { index: number; weight: number }[] = [];
    let totalWeight = PIVOT_SMOOTHING;
    visitRow(graph.members, pivot, (entryId, weight) => {
      const index = candidateIndexes.get(entryId);
      if (index !== undefined) {
        members.push({ index, weight });
        totalWeight += weight;
      }
    });
    for (const { links, probability } of profiles) {
      let senseWeight = PIVOT_SMOOTHING * probability;
      for (const { index, weight } of members) {
        senseWeight += weight * links[index].share;
      }
      for (const { index, weight } of members) {
        links[index].pivotScore += (pivotShare * weight * senseWeight) / totalWeight;
      }
    }
  });
  for (const { links } of profiles) {
    const totalScore = PIVOT_SCORE_SMOOTHING + computeSum(links.map((link) => link.pivotScore));
    for (const link of links) {
      link.pivotScore /= totalScore;
    }
  }
}

/** Completes `profiles` with the values that compare the senses of one headword. */
export function distributeOverSenses(
  profiles: SenseProfile[],
  candidates: Candidate[],
  candidateIndexes: Map<number, number>,
  dictionaryWords: PivotGraph,
  headwordId: number
): void {
  if (profiles.length === 0) {
    return;
  }
  assignShares(profiles, candidates.length);
  assignProbabilities(profiles, candidates);
  assignPivotScores(profiles, candidateIndexes, dictionaryWords, headwordId);
}
