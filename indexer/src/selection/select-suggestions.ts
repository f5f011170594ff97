import type { Relation } from "@akin/contract";

import {
  computeConfidence,
  getRelation,
  isCorroborated,
  isGeneric,
  matchesSense,
} from "../labels/relation";
import type { ScoredCandidate } from "../ranking/score-senses";
import type { SenseCluster } from "../senses/merge-senses";
import { raiseToMaximum } from "../utils/collections";
import { getZipf } from "../vocabulary/entry-frequencies";
import type { Entry } from "../vocabulary/vocabulary";
import type { ExclusionTest } from "./exclusions";
import { removeSecondSpellings } from "./word-forms";

export interface SelectedCandidate extends ScoredCandidate {
  relation: Relation;
}

/** The app shows this many leading rows in bold. */
export const BOLD_ROW_COUNT = 5;
const MAX_SUGGESTION_COUNT = 140;

/** A term is repeated in another group only with this share of its best fit. */
const MIN_REPEATED_FIT_SHARE = 0.5;
const ANALOGY_DISCOUNT = 0.7;
const GENERIC_DISCOUNT = 0.6;

/** The ranker is trained on common words, so their main meanings may trust its fit alone. */
const MIN_COMMON_ZIPF = 2.7;
const MIN_MAIN_PROBABILITY = 0.15;
/** The fit times the probability of the meaning. */
const MIN_EXPECTED_FIT = 0.007;
const MIN_ANALOGY_CONFIDENCE = { corroborated: 0.11, uncorroborated: 0.16 };
/** In a short list every row is bold, so an analogy needs this fit. */
const MIN_BOLD_ANALOGY_FIT = 0.06;

/** `mainProbability` is that of the candidate's meaning if it is a main one, and otherwise 0. */
function isUsefulAnalogy(scored: ScoredCandidate, mainProbability: number): boolean {
  const { entry, sharedLanguageCount } = scored.candidate;
  // Only WordNet's taxonomy links such compounds: "lancet window", "graminaceous plant".
  if (entry.pos === "noun" && entry.words.length > 1 && sharedLanguageCount === 0) {
    return false;
  }
  const minConfidence =
    MIN_ANALOGY_CONFIDENCE[isCorroborated(scored) ? "corroborated" : "uncorroborated"];
  return (
    scored.fit * mainProbability >= MIN_EXPECTED_FIT ||
    (matchesSense(scored) && computeConfidence(scored) >= minConfidence)
  );
}

function labelCandidate(scored: ScoredCandidate, cluster: SenseCluster): SelectedCandidate {
  const relation = getRelation(scored, cluster.seeds[0].synset);
  const discount =
    (relation === "analogy" ? ANALOGY_DISCOUNT : 1) * (isGeneric(scored) ? GENERIC_DISCOUNT : 1);
  return { ...scored, relation, fit: scored.fit * discount };
}

/** Keeps weak analogies out of the bold rows of a meaning that has few synonyms. */
function trimShortList(candidates: SelectedCandidate[], isCommon: boolean): SelectedCandidate[] {
  const synonymCount = candidates.filter(({ relation }) => relation === "synonym").length;
  if (synonymCount >= BOLD_ROW_COUNT) {
    return candidates;
  }
  return candidates.filter(
    ({ relation, fit }) => relation === "synonym" || (isCommon && fit >= MIN_BOLD_ANALOGY_FIT)
  );
}

/** Cuts the list of each of `clusters`, the most probable first, where its usable terms end. */
export function selectSuggestions(
  headword: Entry,
  clusters: SenseCluster[],
  isExcluded: ExclusionTest
): SenseCluster<SelectedCandidate>[] {
  const isCommon = getZipf(headword) >= MIN_COMMON_ZIPF;
  const bestFits = new Map<Entry, number>();
  for (const { candidate, fit } of clusters.flatMap((cluster) => cluster.candidates)) {
    raiseToMaximum(bestFits, candidate.entry, fit);
  }
  const listedEntries = new Set<Entry>();

  return clusters.map((cluster, clusterIndex) => {
    const isMainMeaning =
      isCommon && (clusterIndex === 0 || cluster.probability >= MIN_MAIN_PROBABILITY);
    const usable: SelectedCandidate[] = [];
    for (const scored of cluster.candidates) {
      const { entry } = scored.candidate;
      const belongsHere =
        scored.isListed || scored.fit >= MIN_REPEATED_FIT_SHARE * bestFits.get(entry)!;
      const isUseful =
        getRelation(scored, cluster.seeds[0].synset) === "synonym" ||
        (!listedEntries.has(entry) &&
          isUsefulAnalogy(scored, isMainMeaning ? cluster.probability : 0));
      if (belongsHere && isUseful && !isExcluded(scored, cluster.seeds)) {
        usable.push(labelCandidate(scored, cluster));
      }
    }
    const ordered = removeSecondSpellings(usable.sort((first, second) => second.fit - first.fit));
    const trimmed = isMainMeaning ? ordered : trimShortList(ordered, isCommon);
    // A term without synonyms shows its closest related term rather than nothing.
    const candidates =
      trimmed.length === 0 && clusterIndex === 0 && headword.isSuggestible
        ? ordered.slice(0, 1)
        : trimmed.slice(0, MAX_SUGGESTION_COUNT);
    candidates.forEach(({ candidate }) => listedEntries.add(candidate.entry));
    return { ...cluster, candidates };
  });
}
