import { COMPLETION_LIMIT } from "@akin/contract";

import { getNodeTerms, type SuggestTerm, type TermTrie } from "./term-trie";

/** Returns the most frequent "completion" terms whose search key continues past `prefixNode`. */
export function findCompletions(trie: TermTrie, prefixNode: number): SuggestTerm[] {
  const completions: SuggestTerm[] = [];

  function isFrequentEnough(zipfFrequency: number): boolean {
    return (
      completions.length < COMPLETION_LIMIT ||
      zipfFrequency > completions[COMPLETION_LIMIT - 1].zipfFrequency
    );
  }

  function addCompletion(term: SuggestTerm): void {
    const index = completions.findLastIndex((other) => other.zipfFrequency >= term.zipfFrequency);
    completions.splice(index + 1, 0, term);
    completions.length = Math.min(completions.length, COMPLETION_LIMIT);
  }

  function visitChildren(parent: number): void {
    for (let node = trie.childStarts[parent]; node < trie.childStarts[parent + 1]; node++) {
      if (!isFrequentEnough(trie.maxFrequencies[node])) {
        continue;
      }
      for (const term of getNodeTerms(trie, node)) {
        if (term.suggestMode === "completion" && isFrequentEnough(term.zipfFrequency)) {
          addCompletion(term);
        }
      }
      visitChildren(node);
    }
  }

  visitChildren(prefixNode);
  return completions;
}
