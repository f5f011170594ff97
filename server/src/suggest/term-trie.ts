import { removeDiacritics } from "@akin/contract";

import { getLetterMask } from "./letter-mask";
import { getFrequencyScore } from "./scored-form";

export interface SuggestTerm {
  form: string;
  /** log10 of the form's occurrences per billion words. */
  zipfFrequency: number;
  /** A "correction" term, such as an inflection, is never offered to complete a prefix. */
  suggestMode: "completion" | "correction";
}

/**
 * A character trie in flat arrays, indexed by node. Nodes are numbered breadth-first from the root,
 * so the children of a node are adjacent in memory.
 */
export interface TermTrie {
  /** Sorted by search key. */
  terms: SuggestTerm[];
  /** The UTF-16 code unit on the edge from the parent. */
  characters: Uint16Array;
  /** The children of `node` run from `childStarts[node]` up to `childStarts[node + 1]`. */
  childStarts: Int32Array;
  /** The range of `terms` whose search key ends at the node. */
  termStarts: Int32Array;
  termEnds: Int32Array;
  /** The highest frequency score in the subtree. */
  maxScores: Int16Array;
  /** The letters of the node and its descendants. */
  letterMasks: Int32Array;
  /** The length of the longest search key in the subtree. */
  maxKeyLengths: Uint16Array;
}

export const ROOT_NODE = 0;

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

function countNodes(sortedKeys: string[]): number {
  return sortedKeys.reduce(
    (sum, key, index) => sum + key.length - countSharedCharacters(key, sortedKeys[index - 1] ?? ""),
    1
  );
}

export function buildTermTrie(terms: SuggestTerm[]): TermTrie {
  const entries = terms
    .map((term) => ({ term, key: getSearchKey(term.form) }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key));
  const nodeCount = countNodes(entries.map(({ key }) => key));
  const trie: TermTrie = {
    terms: entries.map(({ term }) => term),
    characters: new Uint16Array(nodeCount),
    childStarts: new Int32Array(nodeCount + 1).fill(nodeCount),
    termStarts: new Int32Array(nodeCount),
    termEnds: new Int32Array(nodeCount),
    maxScores: new Int16Array(nodeCount),
    letterMasks: new Int32Array(nodeCount),
    maxKeyLengths: new Uint16Array(nodeCount),
  };
  const depths = new Uint16Array(nodeCount);
  const subtreeTermEnds = new Int32Array(nodeCount).fill(entries.length);
  let lastNode = ROOT_NODE;

  // Each node distributes the terms of its subtree among itself and its new children.
  for (let node = ROOT_NODE; node < nodeCount; node++) {
    const depth = depths[node];
    trie.childStarts[node] = lastNode + 1;
    trie.termEnds[node] = trie.termStarts[node];
    for (let index = trie.termStarts[node]; index < subtreeTermEnds[node]; index++) {
      const { term, key } = entries[index];
      trie.maxScores[node] = Math.max(trie.maxScores[node], getFrequencyScore(term.zipfFrequency));
      trie.maxKeyLengths[node] = Math.max(trie.maxKeyLengths[node], key.length);
      trie.letterMasks[node] |= getLetterMask(key, Math.max(0, depth - 1));
      if (key.length === depth) {
        trie.termEnds[node] = index + 1;
        continue;
      }
      const code = key.charCodeAt(depth);
      if (lastNode < trie.childStarts[node] || trie.characters[lastNode] !== code) {
        lastNode++;
        trie.characters[lastNode] = code;
        trie.termStarts[lastNode] = index;
        depths[lastNode] = depth + 1;
      }
      subtreeTermEnds[lastNode] = index + 1;
    }
  }
  return trie;
}

export function findChild(trie: TermTrie, parent: number, character: string): number | null {
  for (let node = trie.childStarts[parent]; node < trie.childStarts[parent + 1]; node++) {
    if (trie.characters[node] === character.charCodeAt(0)) {
      return node;
    }
  }
  return null;
}

/**
 * Returns the nodes that `key` leads to from `startNode`. The path may also pass over one of
 * `skippedCharacters` before any character of `key`.
 */
export function findNodes(
  trie: TermTrie,
  key: string,
  skippedCharacters = "",
  startNode = ROOT_NODE
): number[] {
  if (key === "") {
    return [startNode];
  }
  const nodes: number[] = [];
  const skippedNodes = skippedCharacters
    .split("")
    .map((skipped) => findChild(trie, startNode, skipped));
  for (const parent of [startNode, ...skippedNodes]) {
    const child = parent === null ? null : findChild(trie, parent, key[0]);
    if (child !== null) {
      nodes.push(...findNodes(trie, key.slice(1), skippedCharacters, child));
    }
  }
  return nodes;
}

/** Returns the terms whose search key ends at `node`. */
export function getNodeTerms(trie: TermTrie, node: number): SuggestTerm[] {
  return trie.terms.slice(trie.termStarts[node], trie.termEnds[node]);
}
