import type { WordClass } from "../lexicon/wordnet";
import { computeMean, computeSum } from "../utils/collections";
import { type GoldLemma, sumVotes, type Votes } from "./gold";

/** What a thesaurus returns for one lemma and word class. */
export interface RankedLists {
  merged: string[];
  groups: string[][];
}

export type Thesaurus = (lemma: string, pos: WordClass) => RankedLists;

export interface RankingMetrics {
  ndcgAt10: number;
  precisionAt5: number;
  recallAt60: number;
  groupNdcgAt5: number;
  meanGroupCount: number;
}

/** Group nDCG takes the best of this many leading groups. */
const SCORED_GROUP_COUNT = 4;

function computeDcg(voteCounts: number[]): number {
  return computeSum(voteCounts.map((count, index) => Math.log2(1 + count) / Math.log2(index + 2)));
}

function getLeadingVotes(terms: string[], votes: Votes, depth: number): number[] {
  return terms.slice(0, depth).map((term) => votes.get(term) ?? 0);
}

export function computeNdcg(terms: string[], votes: Votes, depth: number): number {
  const idealCounts = [...votes.values()].sort((first, second) => second - first).slice(0, depth);
  return computeDcg(getLeadingVotes(terms, votes, depth)) / computeDcg(idealCounts);
}

export function computePrecision(terms: string[], votes: Votes, depth: number): number {
  return getLeadingVotes(terms, votes, depth).filter((count) => count > 0).length / depth;
}

export function computeRecall(terms: string[], votes: Votes, depth: number): number {
  return computeSum(getLeadingVotes(terms, votes, depth)) / computeSum(votes.values());
}

export function measureRanking(thesaurus: Thesaurus, gold: GoldLemma<Votes>[]): RankingMetrics {
  const results = gold.map(({ lemma, pos, contexts }) => ({
    ...thesaurus(lemma, pos),
    contexts,
    votes: sumVotes(contexts),
  }));
  const groupScores = results.flatMap(({ groups, contexts }) =>
    contexts.map((votes) =>
      Math.max(
        0,
        ...groups.slice(0, SCORED_GROUP_COUNT).map((terms) => computeNdcg(terms, votes, 5))
      )
    )
  );
  return {
    ndcgAt10: computeMean(results.map(({ merged, votes }) => computeNdcg(merged, votes, 10))),
    precisionAt5: computeMean(
      results.map(({ merged, votes }) => computePrecision(merged, votes, 5))
    ),
    recallAt60: computeMean(results.map(({ merged, votes }) => computeRecall(merged, votes, 60))),
    groupNdcgAt5: computeMean(groupScores),
    meanGroupCount: computeMean(results.map(({ groups }) => groups.length)),
  };
}
