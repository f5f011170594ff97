import { computeConfidence, getRelation, isGeneric } from "../labels/relation";
import type { ScoredCandidate } from "../ranking/score-senses";
import type { SenseCluster } from "../senses/merge-senses";
import { raiseToMaximum } from "../utils/collections";
import type { Entry } from "../vocabulary/vocabulary";
import { isUsefulAnalogy } from "./analogies";
import { findBoldEligibleRows } from "./bold-eligibility";
import { compareByFit, demoteIneligibleRows } from "./bold-rows";
import type { ExclusionTest } from "./exclusions";
import { computeExpectedRecalls } from "./expected-recall";
import { isMisleading } from "./misleading-terms";
import type { SelectedCandidate } from "./selected-candidate";
import { removeSecondSpellings } from "./word-forms";

const MAX_SUGGESTION_COUNT = 140;
/** A term is listed in a group only with this share of its best fit in any group. */
const MIN_FIT_SHARE = { synonym: 0.5, analogy: 0.4 };
const ANALOGY_DISCOUNT = 0.9;
const GENERIC_DISCOUNT = 0.6;
const MISLEADING_DISCOUNT = 0.3;
const MIN_FALLBACK_SCORE = 0.16;

/** True for an analogy that can stand alone. A generic term, or another thing of the same kind, cannot. */
function isFallback(row: SelectedCandidate): boolean {
  return (
    row.link.relation !== "sibling" &&
    !isGeneric(row) &&
    computeConfidence(row) + row.expectedRecall >= MIN_FALLBACK_SCORE
  );
}

function computeDiscount(scored: ScoredCandidate, isAnalogy: boolean): number {
  return (
    (isAnalogy ? ANALOGY_DISCOUNT : 1) *
    (isGeneric(scored) ? GENERIC_DISCOUNT : 1) *
    (isMisleading(scored) ? MISLEADING_DISCOUNT : 1)
  );
}

function findBestFits(clusters: SenseCluster[]): Map<Entry, number> {
  const bestFits = new Map<Entry, number>();
  for (const { candidates } of clusters) {
    candidates.forEach(({ candidate, fit }) => raiseToMaximum(bestFits, candidate.entry, fit));
  }
  return bestFits;
}

/** Cuts the list of each of `clusters`, the most probable first, where its usable terms end. */
export function selectSuggestions(
  headword: Entry,
  clusters: SenseCluster[],
  isExcluded: ExclusionTest
): SenseCluster<SelectedCandidate>[] {
  const bestFits = findBestFits(clusters);
  const expectedRecalls = computeExpectedRecalls(headword, clusters);
  const shownEntries = new Set<Entry>();

  function findUsableCandidates(cluster: SenseCluster): SelectedCandidate[] {
    const usable: SelectedCandidate[] = [];
    for (const scored of cluster.candidates) {
      const { entry } = scored.candidate;
      const expectedRecall = expectedRecalls.get(entry) ?? 0;
      const relation = getRelation(scored, cluster.seeds[0].synset);
      const isUseful =
        relation === "synonym" ||
        (!shownEntries.has(entry) && isUsefulAnalogy(scored, expectedRecall));
      const fitsCluster =
        scored.isListed || scored.fit >= MIN_FIT_SHARE[relation] * bestFits.get(entry)!;
      if (isUseful && fitsCluster && !isExcluded(scored, cluster.seeds, relation)) {
        const fit = scored.fit * computeDiscount(scored, relation === "analogy");
        usable.push({ ...scored, relation, expectedRecall, fit });
      }
    }
    return removeSecondSpellings(usable.sort(compareByFit));
  }

  return clusters.map((cluster, clusterIndex) => {
    const usable = findUsableCandidates(cluster);
    const eligibleRows = findBoldEligibleRows(usable);
    const ordered = demoteIneligibleRows(usable, (row) => eligibleRows.has(row));
    // A term without synonyms shows its closest related term rather than nothing.
    const needsFallback = ordered.length === 0 && clusterIndex === 0 && headword.isSuggestible;
    const candidates = needsFallback
      ? usable.filter(isFallback).slice(0, 1)
      : ordered.slice(0, MAX_SUGGESTION_COUNT);
    candidates.forEach(({ candidate }) => shownEntries.add(candidate.entry));
    return { ...cluster, candidates };
  });
}
