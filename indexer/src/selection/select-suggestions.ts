import type { Relation } from "@akin/contract";

import { findRelation } from "../labels/relation";
import type { ExclusionTest } from "./exclusions";
import type { ScoredCandidate } from "../ranking/score-senses";
import type { SenseCluster } from "../senses/merge-senses";
import { raiseToMaximum } from "../utils/collections";
import { getZipf } from "../vocabulary/entry-frequencies";
import type { Entry } from "../vocabulary/vocabulary";
import { areSpellingVariants, getReducedSpelling } from "./word-forms";
const P = (name: string, value: number): number => (globalThis as any).P?.[name] ?? value;

export interface SelectedCandidate extends ScoredCandidate {
  relation: Relation;
}

export const MAX_SUGGESTION_COUNT = 140;
/** The app shows this many leading rows in bold. */
export const BOLD_ROW_COUNT = 5;

function removeSecondSpellings(candidates: SelectedCandidate[]): SelectedCandidate[] {
  const entriesBySpelling = new Map<string, Entry>();
  return candidates.filter(({ candidate: { entry } }) => {
    const spelling = getReducedSpelling(entry);
    const earlierEntry = entriesBySpelling.get(spelling);
    entriesBySpelling.set(spelling, earlierEntry ?? entry);
    return !earlierEntry || !areSpellingVariants(earlierEntry, entry);
  });
}

/** Cuts the list of each cluster where its usable terms end. */
export function selectSuggestions(
  headword: Entry,
  clusters: SenseCluster[],
  isExcluded: ExclusionTest
): SenseCluster<SelectedCandidate>[] {
  const bestFits = new Map<Entry, number>();
  for (const { candidate, fit } of clusters.flatMap((cluster) => cluster.candidates)) {
    raiseToMaximum(bestFits, candidate.entry, fit);
  }
  return clusters.map((cluster, clusterIndex) => {
    const isMain =
      (clusterIndex === 0 || cluster.probability >= P("mp", 0.3)) &&
      getZipf(headword) >= P("us", 3);
    let list: SelectedCandidate[] = [];
    for (const scored of cluster.candidates) {
      const relation = findRelation(scored, cluster.seeds[0].synset.categoryNumber, isMain);
      const belongsElsewhere = scored.fit < P("rep", 0.5) * bestFits.get(scored.candidate.entry)!;
      if (
        relation &&
        (scored.isListed || !belongsElsewhere) &&
        !isExcluded(scored, cluster.seeds)
      ) {
        list.push({
          ...scored,
          relation,
          fit:
            scored.fit *
            (relation === "analogy" ? P("an", 0.7) : scored.isListed ? P("li", 1) : 1) *
            (scored.isListed ? 1 : Math.min(1, P("g0", 0.6) + 2.5 * scored.link.neighborAffinity)),
        });
      }
    }
    list.sort((a, b) => b.fit - a.fit);
    list = removeSecondSpellings(list);
    const synonyms = list.filter((item) => item.relation === "synonym");
    const usage = getZipf(headword) + Math.log10(cluster.probability);
    if (synonyms.length >= BOLD_ROW_COUNT) {
      const ceiling = P("clamp", 0) ? synonyms[BOLD_ROW_COUNT - 1].fit * 0.98 : 1;
      for (const item of list)
        if (item.relation === "analogy") item.fit = Math.min(item.fit, ceiling);
      list.sort((a, b) => b.fit - a.fit);
    } else if (!isMain) {
      list = synonyms.length > 0 || clusterIndex > 0 ? synonyms : list.slice(0, 1);
    }
    return { ...cluster, candidates: list.slice(0, MAX_SUGGESTION_COUNT) };
  });
}
