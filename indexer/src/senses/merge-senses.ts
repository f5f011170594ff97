import type { Candidate } from "../ranking/candidates";
import type { ScoredCandidate, ScoredSense } from "../ranking/score-senses";
import { BOLD_ROW_COUNT, compareByFit } from "../selection/bold-rows";
import { appendToList, computeSum, findMaximum } from "../utils/collections";
import type { SenseSeed } from "./sense-seeds";

/** Senses that a writer would not tell apart, as one list. */
export interface SenseCluster<Item = ScoredCandidate> {
  /** The first gives the cluster its gloss. */
  seeds: SenseSeed[];
  probability: number;
  candidates: Item[];
}

/** Senses merge while the mean cosine between their lists is at least this. */
const MIN_SIMILARITY = 0.55;
/** The threshold falls by this much for each cluster beyond `USUAL_CLUSTER_COUNT`. */
const SIMILARITY_STEP = 0.02;
const USUAL_CLUSTER_COUNT = 4;

/** The headword's commonest substitutes fit all of its senses, so their fit alone tells none apart. */
function computeSenseWeight({ fit, link }: ScoredCandidate): number {
  return fit * link.relativeCloseness * Math.sqrt(0.01 + link.neighborAffinity);
}

function computeSimilarities(senses: ScoredSense[]): number[][] {
  const vectors = senses.map(({ candidates }) => {
    const weights = candidates.map(computeSenseWeight);
    const norm = Math.hypot(...weights) || 1;
    return new Map(candidates.map(({ candidate }, index) => [candidate, weights[index] / norm]));
  });
  return vectors.map((first) =>
    vectors.map((second) => {
      let cosine = 0;
      first.forEach((value, candidate) => (cosine += value * (second.get(candidate) ?? 0)));
      return cosine;
    })
  );
}

/** Clusters the indexes of `similarities` by average linkage, weighted by `weights`. */
function clusterByAverageLinkage(similarities: number[][], weights: number[]): number[][] {
  const clusters = weights.map((_, index) => [index]);

  function computeLinkage(first: number[], second: number[]): number {
    let weightedSum = 0;
    let totalWeight = 0;
    for (const firstIndex of first) {
      for (const secondIndex of second) {
        const weight = weights[firstIndex] * weights[secondIndex];
        weightedSum += weight * similarities[firstIndex][secondIndex];
        totalWeight += weight;
      }
    }
    return weightedSum / totalWeight;
  }

  while (clusters.length > 1) {
    const pairs = clusters.flatMap((first, index) =>
      clusters
        .slice(index + 1)
        .map((second) => ({ first, second, linkage: computeLinkage(first, second) }))
    );
    const { first, second, linkage } = findMaximum(pairs, (pair) => pair.linkage)!;
    const excessCount = Math.min(5, Math.max(0, clusters.length - USUAL_CLUSTER_COUNT));
    if (linkage < MIN_SIMILARITY - SIMILARITY_STEP * excessCount) {
      break;
    }
    first.push(...second);
    clusters.splice(clusters.indexOf(second), 1);
  }
  return clusters;
}

/** Prefers a probable sense that resembles `leadingCandidates`, and the headword's own definition. */
function computeAnchorScore(sense: ScoredSense, leadingCandidates: Set<Candidate>): number {
  const affinities = sense.candidates
    .filter(({ candidate }) => leadingCandidates.has(candidate))
    .map(({ link }) => Math.sqrt(link.neighborAffinity));
  return computeSum(affinities) * sense.probability ** 0.3 * (sense.seed.isBorrowed ? 0.5 : 1);
}

/** A candidate keeps its best sense's values, discounted where that sense is the cluster's minor one. */
function combineSenses(senses: ScoredSense[]): SenseCluster {
  if (senses.length === 1) {
    const [{ seed, probability, candidates }] = senses;
    return { seeds: [seed], probability, candidates };
  }
  senses.sort((first, second) => second.probability - first.probability);
  const probability = computeSum(senses.map((sense) => sense.probability));
  const versions = new Map<number, { scored: ScoredCandidate; share: number }[]>();
  for (const sense of senses) {
    for (const scored of sense.candidates) {
      appendToList(versions, scored.candidate.entry.id, {
        scored,
        share: sense.probability / probability,
      });
    }
  }
  const candidates = Array.from(versions.values(), (list) => {
    const best = findMaximum(list, ({ scored, share }) => scored.fit * share ** 0.25)!;
    const meanFit = computeSum(list.map(({ scored, share }) => scored.fit * share));
    return {
      ...best.scored,
      recall: computeSum(list.map(({ scored, share }) => scored.recall * share)),
      isListed: list.some(({ scored }) => scored.isListed),
      fit: (meanFit + best.scored.fit * best.share ** 0.25) / 2,
    };
  });
  const leadingCandidates = new Set(
    candidates
      .sort(compareByFit)
      .slice(0, BOLD_ROW_COUNT)
      .map(({ candidate }) => candidate)
  );
  const anchor = findMaximum(senses, (sense) => computeAnchorScore(sense, leadingCandidates))!;
  return {
    seeds: [anchor, ...senses.filter((sense) => sense !== anchor)].map((sense) => sense.seed),
    probability,
    candidates,
  };
}

/** Merges the senses whose lists are nearly the same. Returns the most probable cluster first. */
export function mergeSenses(senses: ScoredSense[]): SenseCluster[] {
  const weights = senses.map((sense) => Math.sqrt(sense.probability));
  const similarities = senses.length > 1 ? computeSimilarities(senses) : [];
  return clusterByAverageLinkage(similarities, weights)
    .map((indexes) => combineSenses(indexes.map((index) => senses[index])))
    .sort((first, second) => second.probability - first.probability);
}
