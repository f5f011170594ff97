import { removeDiacritics } from "@akin/contract";

export interface SuggestTerm {
  form: string;
  /** log10 of the form's occurrences per billion words. */
  zipfFrequency: number;
  /** A "correction" term, such as an inflection, is never offered to complete a prefix. */
  suggestMode: "completion" | "correction";
}

/**
 * A character trie in flat arrays. Nodes are numbered in preorder from the root, 0, so the
 * descendants of a node are the nodes from `node + 1` up to `subtreeEnds[node]`, and the terms of a
 * subtree are consecutive in `terms`.
 */
export interface TermTrie {
  /** Sorted by search key. */
  terms: SuggestTerm[];
  /** By node: the UTF-16 code unit on the edge from its parent. */
  characters: Uint16Array;
  subtreeEnds: Int32Array;
  /** By node: the index of the first term in its subtree. One extra entry ends the last node. */
  termStarts: Int32Array;
  /** By node: the highest Zipf frequency in its subtree. */
  maxFrequencies: Float32Array;
}

const PLAIN_KEY = /^[a-z ']*$/;

/** Returns the spelling under which `text` is searched: no diacritics, and hyphens as spaces. */
export function getSearchKey(text: string): string {
  return PLAIN_KEY.test(text) ? text : removeDiacritics(text).replaceAll("-", " ");
}

function countSharedCharacters(first: string, second: string): number {
  let count = 0;
  while (count < first.length && first[count] === second[count]) {
    count++;
  }
  return count;
}

export function buildTermTrie(terms: SuggestTerm[]): TermTrie {
  const entries = terms
    .map((term) => ({ term, key: getSearchKey(term.form) }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key));
  const sharedCounts = entries.map(({ key }, index) =>
    countSharedCharacters(key, entries[index - 1]?.key ?? "")
  );
  const nodeCount = entries.reduce(
    (sum, { key }, index) => sum + key.length - sharedCounts[index],
    1
  );
  const trie: TermTrie = {
    terms: entries.map(({ term }) => term),
    characters: new Uint16Array(nodeCount),
    subtreeEnds: new Int32Array(nodeCount).fill(1),
    termStarts: new Int32Array(nodeCount + 1),
    maxFrequencies: new Float32Array(nodeCount),
  };
  const path = [0];
  let nextNode = 1;
  entries.forEach(({ term, key }, termIndex) => {
    path.length = sharedCounts[termIndex] + 1;
    while (path.length <= key.length) {
      trie.characters[nextNode] = key.charCodeAt(path.length - 1);
      trie.termStarts[nextNode] = termIndex;
      path.push(nextNode++);
    }
    for (const node of path) {
      trie.subtreeEnds[node] = nextNode;
      trie.maxFrequencies[node] = Math.max(trie.maxFrequencies[node], term.zipfFrequency);
    }
  });
  trie.termStarts[nodeCount] = entries.length;
  return trie;
}

function findChild(trie: TermTrie, parent: number, character: string): number | null {
  for (let node = parent + 1; node < trie.subtreeEnds[parent]; node = trie.subtreeEnds[node]) {
    if (trie.characters[node] === character.charCodeAt(0)) {
      return node;
    }
  }
  return null;
}

/**
 * Returns the nodes that `key` leads to. The path may also pass over one of `skippedCharacters`
 * between any two characters of `key`.
 */
export function findNodes(trie: TermTrie, key: string, skippedCharacters = ""): number[] {
  let nodes = [0];
  for (const character of key.split("")) {
    const skippedNodes = nodes.flatMap((node) =>
      skippedCharacters.split("").flatMap((skipped) => findChild(trie, node, skipped) ?? [])
    );
    nodes = [...nodes, ...skippedNodes].flatMap((node) => findChild(trie, node, character) ?? []);
  }
  return nodes;
}

/** Returns the terms whose search key ends at `node`. */
export function getNodeTerms(trie: TermTrie, node: number): SuggestTerm[] {
  return trie.terms.slice(trie.termStarts[node], trie.termStarts[node + 1]);
}
