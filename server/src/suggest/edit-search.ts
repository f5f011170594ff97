import { COMPLETION_LIMIT } from "@akin/contract";

import { EDIT_COSTS } from "./edit-costs";
import { EditMatrix } from "./edit-matrix";
import { countMissingLetters, getLetterMask } from "./letter-mask";
import { getMinScore, type ScoredForm, sortByScore } from "./scored-form";
import { findChild, getNodeTerms, ROOT_NODE, type TermTrie } from "./term-trie";

/** Errors spread over a word: a term's first characters may use up only part of the cost limit. */
const PREFIX_COST_BASE = 3.5;
const PREFIX_COST_PER_CHARACTER = 0.4;
/** The cost limit for a term whose first letter differs from the query's: about one error. */
const OTHER_FIRST_LETTER_COST_LIMIT = 4;
/** The estimated cost of each letter that the rest of the query has and a subtree lacks. */
const MISSING_LETTER_COST = 1.9;
/** A term may be this many characters shorter than the query's stem. */
const MAX_EXTRA_CHARACTER_COUNT = 3;

/** A common English suffix, after a stem of at least 4 letters. */
const SUFFIX =
  /(?<=[a-z]{4})(?:(?:ment|a?tion|[ae]nce|[eo]r|ing|al)s?|ness|ity|ful|able|ive|ous|ed|ly)$/;

/** A depth-first, branch-and-bound search of the trie for the terms nearest to one key. */
class EditSearch {
  /** Best first. */
  candidates: ScoredForm[] = [];
  private readonly matrix: EditMatrix;
  private readonly stemLength: number;
  /** By depth: the letters of the query's stem after that many characters. */
  private readonly remainingLetterMasks: number[];

  constructor(
    private readonly trie: TermTrie,
    private readonly key: string,
    private minScore: number
  ) {
    const stem = key.replace(SUFFIX, "");
    this.matrix = new EditMatrix(key);
    this.stemLength = stem.length;
    this.remainingLetterMasks = stem.split("").map((_, depth) => getLetterMask(stem, depth));
  }

  /** Searches the terms under `node`, a child of the root. */
  searchSubtree(node: number, costLimit: number): void {
    this.visitSiblings(node, node + 1, 1, costLimit, 0, Infinity);
  }

  /**
   * Visits the nodes from `startNode` up to `endNode`, and their descendants. `parentBound` is the
   * lower bound of their parent's row, and `partialCost` the lowest cost of matching the query to
   * only a start of the parent's key.
   */
  private visitSiblings(
    startNode: number,
    endNode: number,
    depth: number,
    costLimit: number,
    parentBound: number,
    partialCost: number
  ): void {
    const { matrix, stemLength } = this;
    const { characters, childStarts, letterMasks, maxFrequencies, maxKeyLengths } = this.trie;
    const prefixCostLimit = PREFIX_COST_BASE + PREFIX_COST_PER_CHARACTER * depth;
    const remainingLetterMask = depth < stemLength ? this.remainingLetterMasks[depth] : 0;

    for (let node = startNode; node < endNode; node++) {
      if (maxKeyLengths[node] < stemLength - MAX_EXTRA_CHARACTER_COUNT) {
        continue;
      }
      const termCostLimit = Math.min(costLimit, maxFrequencies[node] - this.minScore);
      const remainingCost =
        MISSING_LETTER_COST * countMissingLetters(remainingLetterMask, letterMasks[node]);
      const rowCostLimit = Math.min(prefixCostLimit, termCostLimit - remainingCost);
      // Most nodes fail this test, which is much cheaper than filling their row.
      const quickBound = parentBound + matrix.getMinRowCost(depth, characters[node]);
      if (Math.min(quickBound, partialCost) > rowCostLimit) {
        continue;
      }
      const lowerBound = Math.min(matrix.fillRow(depth, characters[node]), partialCost);
      if (lowerBound > rowCostLimit) {
        continue;
      }

      const wholeCost = matrix.getCost(depth, this.key.length);
      const wrongSuffixCost = matrix.getCost(depth, stemLength) + EDIT_COSTS.wrongSuffix;
      const stemCost = Math.min(partialCost, wrongSuffixCost);
      if (Math.min(wholeCost, stemCost) <= termCostLimit) {
        this.addNodeTerms(node, wholeCost, stemCost, costLimit);
      }
      this.visitSiblings(
        childStarts[node],
        childStarts[node + 1],
        depth + 1,
        costLimit,
        lowerBound,
        Math.min(stemCost, wholeCost + EDIT_COSTS.truncation)
      );
    }
  }

  private addNodeTerms(node: number, wholeCost: number, stemCost: number, costLimit: number): void {
    for (const { form, zipfFrequency, suggestMode } of getNodeTerms(this.trie, node)) {
      const cost = suggestMode === "completion" ? Math.min(wholeCost, stemCost) : wholeCost;
      if (cost <= costLimit && zipfFrequency - cost > this.minScore) {
        this.addCandidate({ form, score: zipfFrequency - cost });
      }
    }
  }

  private addCandidate(candidate: ScoredForm): void {
    this.candidates = sortByScore([...this.candidates, candidate]).slice(0, COMPLETION_LIMIT);
    const lastScore = this.candidates.at(COMPLETION_LIMIT - 1)?.score ?? -Infinity;
    this.minScore = Math.max(this.minScore, lastScore, getMinScore(this.candidates));
  }
}

/** Returns the best terms within `costLimit` of `key` that score above `minScore`, best first. */
export function findNearTerms(
  trie: TermTrie,
  key: string,
  costLimit: number,
  minScore: number
): ScoredForm[] {
  const search = new EditSearch(trie, key, minScore);
  // The likeliest subtree comes first, so that its candidates raise minScore for the others.
  const firstLetterNode = findChild(trie, ROOT_NODE, key.charAt(0));
  if (firstLetterNode !== null) {
    search.searchSubtree(firstLetterNode, costLimit);
  }
  for (let node = trie.childStarts[ROOT_NODE]; node < trie.childStarts[ROOT_NODE + 1]; node++) {
    if (node !== firstLetterNode) {
      search.searchSubtree(node, Math.min(costLimit, OTHER_FIRST_LETTER_COST_LIMIT));
    }
  }
  return search.candidates;
}
