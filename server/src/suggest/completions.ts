import { COMPLETION_LIMIT } from "@akin/contract";

import type { SuggestTerm, TermTrie } from "./term-trie";

/** Returns the most frequent "completion" terms whose search key continues past `node`. */
export function findCompletions(trie: TermTrie, node: number): SuggestTerm[] {
  const completions: SuggestTerm[] = [];
  const end = trie.termStarts[trie.subtreeEnds[node]];
  for (let index = trie.termStarts[node + 1]; index < end; index++) {
    const term = trie.terms[index];
    const minFrequency = completions[COMPLETION_LIMIT - 1]?.zipfFrequency ?? -Infinity;
    if (term.suggestMode === "completion" && term.zipfFrequency > minFrequency) {
      completions.push(term);
      completions.sort((first, second) => second.zipfFrequency - first.zipfFrequency);
      completions.splice(COMPLETION_LIMIT);
    }
  }
  return completions;
}
