import { COMPLETION_LIMIT } from "@akin/contract";

import { EDIT_COSTS } from "./edit-costs";
import { EditMatrix } from "./edit-matrix";
import { getNodeTerms, type TermTrie } from "./term-trie";

/** A candidate that scores this far below the best one is not worth showing. */
export const SCORE_MARGIN = 4;
/** Errors spread over a word: a term's first characters may use up only part of the cost limit. */
const PREFIX_COST_BASE = 3.5;
const PREFIX_COST_PER_CHARACTER = 0.4;

/** A common English suffix, after a stem of at least 4 letters. */
const SUFFIX =
  /(?<=[a-z]{4})(?:(?:ment|a?tion|[ae]nce|[eo]r|ing|al)s?|ness|ity|ful|able|ive|ous|ed|ly)$/;

export interface ScoredForm {
  form: string;
  /** The Zipf frequency minus the cost of the errors: log10 of a noisy-channel probability. */
  score: number;
}

/** Returns the best terms within `costLimit` of `key` that score above `minScore`, best first. */
export function findNearTerms(
  trie: TermTrie,
  key: string,
  costLimit: number,
  minScore: number
): ScoredForm[] {
  const { characters, subtreeEnds, termStarts, maxFrequencies } = trie;
  const matrix = new EditMatrix(key);
  const stemLength = key.replace(SUFFIX, "").length;
  const candidates: ScoredForm[] = [];
  let threshold = minScore;

  function addCandidate(form: string, score: number): void {
    candidates.push({ form, score });
    candidates.sort((first, second) => second.score - first.score);
    candidates.splice(COMPLETION_LIMIT);
    const lastScore = candidates.length === COMPLETION_LIMIT ? candidates.at(-1)!.score : -Infinity;
    threshold = Math.max(threshold, lastScore, candidates[0].score - SCORE_MARGIN);
  }

  /** `prefixCost` is the lowest cost of matching the query to only a start of the parent's key. */
  function visitChildren(
    parent: number,
    depth: number,
    parentBound: number,
    prefixCost: number
  ): void {
    const prefixCostLimit = Math.min(
      costLimit,
      PREFIX_COST_BASE + PREFIX_COST_PER_CHARACTER * depth
    );
    for (let node = parent + 1; node < subtreeEnds[parent]; node = subtreeEnds[node]) {
      // Most children fail this test, which is much cheaper than filling their row.
      const quickBound = parentBound + matrix.getMinRowCost(depth, characters[node]);
      if (Math.min(quickBound, prefixCost) > prefixCostLimit) {
        continue;
      }
      const lowerBound = Math.min(matrix.fillRow(depth, characters[node]), prefixCost);
      if (lowerBound > prefixCostLimit || maxFrequencies[node] - lowerBound <= threshold) {
        continue;
      }
      const wholeCost = matrix.getCost(depth, key.length);
      const stemCost = Math.min(
        prefixCost,
        matrix.getCost(depth, stemLength) + EDIT_COSTS.wrongSuffix
      );
      if (termStarts[node] < termStarts[node + 1]) {
        for (const { form, zipfFrequency, suggestMode } of getNodeTerms(trie, node)) {
          const cost = suggestMode === "completion" ? Math.min(wholeCost, stemCost) : wholeCost;
          if (cost <= costLimit && zipfFrequency - cost > threshold) {
            addCandidate(form, zipfFrequency - cost);
          }
        }
      }
      visitChildren(
        node,
        depth + 1,
        lowerBound,
        Math.min(stemCost, wholeCost + EDIT_COSTS.truncation)
      );
    }
  }

  visitChildren(0, 1, 0, Infinity);
  return candidates;
}
