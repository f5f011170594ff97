import { COMPLETION_LIMIT } from "@akin/contract";

import { EDIT_COSTS, UNREACHABLE_COST } from "./edit-costs";
import { EditMatrix } from "./edit-matrix";
import { ALL_LETTERS_MASK, countMissingLetters, getLetterBit, getLetterMask } from "./letter-mask";
import { getFrequencyScore, getMinScore, type ScoredForm, sortByScore } from "./scored-form";
import { findChild, getNodeTerms, ROOT_NODE, type TermTrie } from "./term-trie";

/** Errors spread over a word: a term's first characters may use up only part of the cost limit. */
const PREFIX_COST_BASE = 350;
const PREFIX_COST_PER_CHARACTER = 40;
/** The cost limit for a term whose first letter differs from the query's: about one error. */
const OTHER_FIRST_LETTER_COST_LIMIT = 400;
/** The estimated cost of each letter that the rest of the query has and a subtree lacks. */
const MISSING_LETTER_COST = 190;
/** A term may be this many characters shorter than the query's stem. */
const MAX_EXTRA_CHARACTER_COUNT = 3;
/** Up to this depth, the lower bound of a term with the query's first letter allows one omission. */
const SINGLE_OMISSION_DEPTH = 4;

/** A common English suffix, after a stem of at least 4 letters. */
const SUFFIX =
  /(?<=[a-z]{4})(?:(?:ment|a?tion|[ae]nce|[eo]r|ing|al)s?|ness|ity|ful|able|ive|ous|ed|ly)$/;

function getPrefixCostLimit(depth: number): number {
  return PREFIX_COST_BASE + PREFIX_COST_PER_CHARACTER * depth;
}

/** A depth-first, branch-and-bound search of the trie for the terms nearest to one key. */
class EditSearch {
  /** Best first. */
  candidates: ScoredForm[] = [];
  /** Whether the current subtree has the key's first letter. */
  private sharesFirstLetter = true;
  /** The cost limit for the current subtree. */
  private costLimit = 0;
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
    this.sharesFirstLetter = this.trie.characters[node] === this.key.charCodeAt(0);
    this.costLimit = this.sharesFirstLetter
      ? costLimit
      : Math.min(costLimit, OTHER_FIRST_LETTER_COST_LIMIT);
    this.visitNode(node, 1, 0, UNREACHABLE_COST);
  }

  private visitChildren(
    parent: number,
    depth: number,
    parentBound: number,
    partialCost: number
  ): void {
    const { characters, childStarts, maxScores } = this.trie;
    // While the parent's key starts the query, the query's next character is the likeliest one.
    const likeliestNode =
      parentBound === 0 ? findChild(this.trie, parent, this.key.charAt(depth - 1)) : null;
    if (likeliestNode !== null) {
      this.visitNode(likeliestNode, depth, parentBound, partialCost);
    }
    const rowCostLimit = Math.min(
      this.costLimit,
      getPrefixCostLimit(depth),
      maxScores[parent] - this.minScore
    );
    const viableLetters =
      partialCost <= rowCostLimit
        ? ALL_LETTERS_MASK
        : this.matrix.getViableLetters(depth - 1, parentBound, rowCostLimit);
    for (let node = childStarts[parent]; node < childStarts[parent + 1]; node++) {
      if (
        countMissingLetters(getLetterBit(characters[node]), viableLetters) === 0 &&
        node !== likeliestNode
      ) {
        this.visitNode(node, depth, parentBound, partialCost);
      }
    }
  }

  /**
   * Visits `node` and its descendants. `parentBound` is the lower bound of its parent's row, and
   * `partialCost` the lowest cost of matching the query to only a start of the parent's key.
   */
  private visitNode(node: number, depth: number, parentBound: number, partialCost: number): void {
    const { matrix, stemLength } = this;
    const { characters, letterMasks, maxScores, maxKeyLengths } = this.trie;
    const prefixCostLimit = getPrefixCostLimit(depth);
    const remainingLetterMask = depth < stemLength ? this.remainingLetterMasks[depth] : 0;

    if (maxKeyLengths[node] < stemLength - MAX_EXTRA_CHARACTER_COUNT) {
      return;
    }
    const termCostLimit = Math.min(this.costLimit, maxScores[node] - this.minScore);
    const remainingCost =
      MISSING_LETTER_COST * countMissingLetters(remainingLetterMask, letterMasks[node]);
    const rowCostLimit = Math.min(prefixCostLimit, termCostLimit - remainingCost);
    if (Math.min(parentBound, partialCost) > rowCostLimit) {
      return;
    }
    const minColumn = depth <= SINGLE_OMISSION_DEPTH && this.sharesFirstLetter ? depth - 1 : 0;
    const lowerBound = Math.min(matrix.fillRow(depth, characters[node], minColumn), partialCost);
    if (lowerBound > rowCostLimit) {
      return;
    }

    const wholeCost = matrix.getCost(depth, this.key.length);
    const wrongSuffixCost = matrix.getCost(depth, stemLength) + EDIT_COSTS.wrongSuffix;
    const stemCost = Math.min(partialCost, wrongSuffixCost);
    if (Math.min(wholeCost, stemCost) <= termCostLimit) {
      this.addNodeTerms(node, wholeCost, stemCost);
    }
    this.visitChildren(
      node,
      depth + 1,
      lowerBound,
      Math.min(stemCost, wholeCost + EDIT_COSTS.truncation)
    );
  }

  private addNodeTerms(node: number, wholeCost: number, stemCost: number): void {
    for (const { form, zipfFrequency, suggestMode } of getNodeTerms(this.trie, node)) {
      const cost = suggestMode === "completion" ? Math.min(wholeCost, stemCost) : wholeCost;
      const score = getFrequencyScore(zipfFrequency) - cost;
      if (cost <= this.costLimit && score > this.minScore) {
        this.addCandidate({ form, score });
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
  const search = new EditSearch(trie, key, Math.max(minScore, -UNREACHABLE_COST));
  // The likeliest subtree comes first, so that its candidates raise minScore for the others.
  const firstLetterNode = findChild(trie, ROOT_NODE, key.charAt(0));
  if (firstLetterNode !== null) {
    search.searchSubtree(firstLetterNode, costLimit);
  }
  for (let node = trie.childStarts[ROOT_NODE]; node < trie.childStarts[ROOT_NODE + 1]; node++) {
    if (node !== firstLetterNode) {
      search.searchSubtree(node, costLimit);
    }
  }
  return search.candidates;
}
