import { COMPLETION_LIMIT } from "@akin/contract";

import { findCompletions } from "./completions";
import { SEPARATORS } from "./edit-costs";
import { findNearTerms } from "./edit-search";
import { getFrequencyScore, getMinScore, type ScoredForm, sortByScore } from "./scored-form";
import { buildSoundIndex, findSoundAlikes, type SoundIndex } from "./sound-index";
import {
  buildTermTrie,
  findNodes,
  getNodeTerms,
  getSearchKey,
  type SuggestTerm,
  type TermTrie,
} from "./term-trie";

export type { SuggestTerm };

// Costs and margins are in hundredths of a Zipf unit, like the edit costs.
/** The cost limit grows with the query, from about one error to about four. */
const COST_LIMIT_PER_CHARACTER = 130;
const MAX_COST_LIMIT = 700;
/** The limit is lower for a query that starts a term, as it may need no correction. */
const PREFIX_COST_LIMIT_PER_CHARACTER = 100;
const MAX_PREFIX_COST_LIMIT = 300;
/** A correction that scores this far below the best completion is left out. */
const COMPLETION_MARGIN = 180;
/** A shorter query is the start of a word rather than a misspelling, if any word starts with it. */
const MIN_CORRECTED_PREFIX_LENGTH = 3;

export interface Suggester {
  /** Returns up to `COMPLETION_LIMIT` terms for `normalizedQuery`, best first. */
  suggestTerms(normalizedQuery: string): string[];
}

function scoreByFrequency({ form, zipfFrequency }: SuggestTerm): ScoredForm {
  return { form, score: getFrequencyScore(zipfFrequency) };
}

/** Returns the suggestions for `query`, or none unless it is a term or the start of one. */
function completePrefix(trie: TermTrie, query: string): ScoredForm[] {
  const key = getSearchKey(query);
  const nodes = findNodes(trie, key);
  const exactMatches = sortByScore(
    nodes.flatMap((node) => getNodeTerms(trie, node)).map(scoreByFrequency)
  );
  const completions = nodes.flatMap((node) => findCompletions(trie, node));
  if (exactMatches.length + completions.length === 0) {
    return [];
  }
  const costLimit = Math.min(MAX_PREFIX_COST_LIMIT, PREFIX_COST_LIMIT_PER_CHARACTER * key.length);
  const minCorrectionScore = Math.max(
    ...exactMatches.map(({ score }) => score),
    ...completions.map(({ score }) => score - COMPLETION_MARGIN)
  );
  const corrections =
    key.length < MIN_CORRECTED_PREFIX_LENGTH
      ? []
      : findNearTerms(trie, key, costLimit, minCorrectionScore);
  return [
    ...exactMatches.filter(({ form }) => form === query),
    ...exactMatches,
    ...sortByScore([...completions, ...corrections]),
  ];
}

/** Returns the suggestions for a `query` that `completePrefix` has none for. */
function correctSpelling(trie: TermTrie, soundIndex: SoundIndex, query: string): ScoredForm[] {
  const key = getSearchKey(query);
  const costLimit = Math.min(MAX_COST_LIMIT, COST_LIMIT_PER_CHARACTER * key.length);
  // "icecr" is the start of "ice cream".
  const unseparated = findNodes(trie, key, SEPARATORS).flatMap((node) => [
    ...getNodeTerms(trie, node).map(scoreByFrequency),
    ...findCompletions(trie, node),
  ]);
  const candidates = [...unseparated, ...findSoundAlikes(soundIndex, key)];
  // The slowest search comes last, as the candidates so far bound it.
  candidates.push(...findNearTerms(trie, key, costLimit, getMinScore(candidates)));
  const minScore = getMinScore(candidates);
  return sortByScore(candidates).filter(({ score }) => score >= minScore);
}

export function createSuggester(terms: SuggestTerm[]): Suggester {
  const trie = buildTermTrie(terms);
  const soundIndex = buildSoundIndex(terms);
  return {
    suggestTerms(normalizedQuery) {
      const completed = completePrefix(trie, normalizedQuery);
      const suggestions =
        completed.length > 0 ? completed : correctSpelling(trie, soundIndex, normalizedQuery);
      return [...new Set(suggestions.map(({ form }) => form))].slice(0, COMPLETION_LIMIT);
    },
  };
}
