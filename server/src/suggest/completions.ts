import { COMPLETION_LIMIT } from "@akin/contract";

import { getFrequencyScore, type ScoredForm } from "./scored-form";
import type { TermTrie } from "./term-trie";

function isFrequentEnough(completions: ScoredForm[], score: number): boolean {
  return completions.length < COMPLETION_LIMIT || score > completions[COMPLETION_LIMIT - 1].score;
}

function insertCompletion(completions: ScoredForm[], completion: ScoredForm): void {
  const index = completions.findLastIndex((other) => other.score >= completion.score);
  completions.splice(index + 1, 0, completion);
  completions.length = Math.min(completions.length, COMPLETION_LIMIT);
}

function collectCompletions(trie: TermTrie, parent: number, completions: ScoredForm[]): void {
  for (let node = trie.childStarts[parent]; node < trie.childStarts[parent + 1]; node++) {
    if (!isFrequentEnough(completions, trie.maxScores[node])) {
      continue;
    }
    for (let index = trie.termStarts[node]; index < trie.termEnds[node]; index++) {
      const { form, zipfFrequency, suggestMode } = trie.terms[index];
      const score = getFrequencyScore(zipfFrequency);
      if (suggestMode === "completion" && isFrequentEnough(completions, score)) {
        insertCompletion(completions, { form, score });
      }
    }
    collectCompletions(trie, node, completions);
  }
}

/** Returns the most frequent "completion" terms whose search key continues past `prefixNode`. */
export function findCompletions(trie: TermTrie, prefixNode: number): ScoredForm[] {
  const completions: ScoredForm[] = [];
  collectCompletions(trie, prefixNode, completions);
  return completions;
}
