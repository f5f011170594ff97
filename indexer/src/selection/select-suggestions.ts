import type { Relation } from "@akin/contract";

import { getRelation, isGeneric } from "../labels/relation";
import type { ScoredCandidate } from "../ranking/score-senses";
import type { SenseCluster } from "../senses/merge-senses";
import { raiseToMaximum } from "../utils/collections";
import { getZipf } from "../vocabulary/entry-frequencies";
import type { Entry } from "../vocabulary/vocabulary";
import { isUsefulAnalogy } from "./analogies";
import { compareByFit, demoteIneligibleRows } from "./bold-rows";
import type { ExclusionTest } from "./exclusions";
import { isMisleading } from "./misleading-terms";
import { removeSecondSpellings } from "./word-forms";

export interface SelectedCandidate extends ScoredCandidate {
  relation: Relation;
}

const MAX_SUGGESTION_COUNT = 140;
/** Only synonyms are listed past this rank. A less probable meaning has a lower limit. */
const ANALOGY_RANK_LIMIT = 55;
/** A term is repeated in another group only with this share of its best fit. */
const MIN_REPEATED_FIT_SHARE = 0.5;
const ANALOGY_DISCOUNT = 0.75;
const GENERIC_DISCOUNT = 0.6;
const MISLEADING_DISCOUNT = 0.3;

const MIN_COMMON_ZIPF = 2.2;
const MIN_COMMON_LANGUAGE_COUNT = 3;
const MIN_COMMON_CLASS_SHARE = 0.05;
const MIN_MAIN_PROBABILITY = 0.2;

/** The ranker is trained on common words, so only for these is its fit alone enough to list a term. */
function isCommonWord(entry: Entry): boolean {
  const isCapitalized = /^\p{Lu}/u.test(entry.displayText);
  return (
    getZipf(entry) >= MIN_COMMON_ZIPF &&
    entry.languageCount >= MIN_COMMON_LANGUAGE_COUNT &&
    entry.classShare >= MIN_COMMON_CLASS_SHARE &&
    !isCapitalized
  );
}

function isSynonym({ relation }: SelectedCandidate): boolean {
  return relation === "synonym";
}

function applyDiscounts(scored: ScoredCandidate, relation: Relation): SelectedCandidate {
  const { candidate, link, isListed, acceptance } = scored;
  const discount =
    (relation === "analogy" ? ANALOGY_DISCOUNT : 1) *
    (isGeneric(scored) ? GENERIC_DISCOUNT : 1) *
    (isMisleading(scored) ? MISLEADING_DISCOUNT : 1);
  return { candidate, link, isListed, acceptance, relation, fit: scored.fit * discount };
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
  const shownEntries = new Set<Entry>();

  function findUsableCandidates(
    cluster: SenseCluster,
    mainProbability: number
  ): SelectedCandidate[] {
    const usable: SelectedCandidate[] = [];
    for (const scored of cluster.candidates) {
      const { entry } = scored.candidate;
      const relation = getRelation(scored, cluster.seeds[0].synset);
      const isUseful =
        relation === "synonym" ||
        (!shownEntries.has(entry) && isUsefulAnalogy(scored, mainProbability));
      const fitsCluster =
        scored.isListed || scored.fit >= MIN_REPEATED_FIT_SHARE * bestFits.get(entry)!;
      if (isUseful && fitsCluster && !isExcluded(scored, cluster.seeds)) {
        usable.push(applyDiscounts(scored, relation));
      }
    }
    const analogyRankLimit = ANALOGY_RANK_LIMIT * Math.sqrt(cluster.probability);
    return removeSecondSpellings(usable.sort(compareByFit)).filter(
      (selected, rank) => isSynonym(selected) || rank < analogyRankLimit
    );
  }

  return clusters.map((cluster, clusterIndex) => {
    const isFirst = clusterIndex === 0;
    const isMain =
      isCommonWord(headword) && (isFirst || cluster.probability >= MIN_MAIN_PROBABILITY);
    const usable = findUsableCandidates(cluster, isMain ? cluster.probability : 0);
    const allowsBoldAnalogies = isMain && (isFirst || usable.some(isSynonym));
    const ordered = allowsBoldAnalogies ? usable : demoteIneligibleRows(usable, isSynonym);
    // A term without synonyms shows its closest related term rather than nothing.
    const needsFallback = ordered.length === 0 && isFirst && headword.isSuggestible;
    const candidates = needsFallback ? usable.slice(0, 1) : ordered.slice(0, MAX_SUGGESTION_COUNT);
    candidates.forEach(({ candidate }) => shownEntries.add(candidate.entry));
    return { ...cluster, candidates };
  });
}
