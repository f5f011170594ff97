import type { Reading } from "../lexicon/lemmatizer";
import {
  getHierarchySymbols,
  POINTER_SYMBOLS,
  type Synset,
  type WordNet,
} from "../lexicon/wordnet";
import { computeSum } from "../utils/collections";
import { getOrderWeight } from "../utils/order-weight";
import type { Entry, Vocabulary } from "../vocabulary/vocabulary";
import { findGlossLinks } from "./gloss-links";
import {
  getRowLength,
  type SparseMatrix,
  SparseMatrixBuilder,
  transposeMatrix,
} from "./sparse-matrix";

export type SynsetRelation = "same" | "similar" | "hypernym" | "hyponym" | "sibling";

export const RELATION_WEIGHTS: Record<SynsetRelation, number> = {
  same: 1,
  similar: 0.5,
  hypernym: 0.45,
  hyponym: 0.25,
  sibling: 0.1,
};

const RELATION_BY_SYMBOL: Record<string, SynsetRelation | undefined> = {
  [POINTER_SYMBOLS.similar]: "similar",
  [POINTER_SYMBOLS.alsoSee]: "similar",
  [POINTER_SYMBOLS.verbGroup]: "similar",
  [POINTER_SYMBOLS.hypernym]: "hypernym",
  [POINTER_SYMBOLS.hyponym]: "hyponym",
};

/** A parent with more pointers is so broad that its children have little in common. */
const MAX_PARENT_POINTER_COUNT = 60;

/** WordNet's relations, between vocabulary entries. */
export interface WordNetGraph {
  synsets: Synset[];
  /** Entry by synset: P(synset | entry). */
  senses: SparseMatrix;
  /** The transpose of `senses`. */
  members: SparseMatrix;
  /** Synset by entry: the weight with which the definition mentions the entry. */
  glossLinks: SparseMatrix;
  /** The transpose of `glossLinks`. */
  glossMentions: SparseMatrix;
  /** Entry by entry, across word classes: "quick" and "quickly", "decide" and "decision". */
  derivations: SparseMatrix;
}

/** Returns the tag count of each sense of `entry`, smoothed by WordNet's sense order. */
export function getSmoothedTagCounts(entry: Entry): number[] {
  return entry.senses.map((sense, index) => sense.tagCount + getOrderWeight(index, 0.5));
}

function getSenseProbabilities(entry: Entry): [number, number][] {
  const counts = getSmoothedTagCounts(entry);
  const total = computeSum(counts);
  return entry.senses.map((sense, index) => [sense.synset.id, counts[index] / total]);
}

function findMemberEntry(
  synset: Synset,
  memberIndex: number,
  vocabulary: Vocabulary
): Entry | undefined {
  return vocabulary.findEntry(synset.members[memberIndex].toLowerCase(), synset.pos);
}

function buildDerivations(wordNet: WordNet, vocabulary: Vocabulary): SparseMatrix {
  const derivedIds = vocabulary.entries.map((): number[] => []);
  for (const synset of wordNet.synsets) {
    for (const { symbol, targetId, sourceMemberIndex, targetMemberIndex } of synset.pointers) {
      const isDerivation =
        symbol === POINTER_SYMBOLS.derivation || symbol === POINTER_SYMBOLS.pertainym;
      if (!isDerivation || sourceMemberIndex < 0) {
        continue;
      }
      const source = findMemberEntry(synset, sourceMemberIndex, vocabulary);
      const target = findMemberEntry(wordNet.synsets[targetId], targetMemberIndex, vocabulary);
      if (source && target && source.pos !== target.pos) {
        derivedIds[source.id].push(target.id);
        derivedIds[target.id].push(source.id);
      }
    }
  }
  const builder = new SparseMatrixBuilder();
  for (const ids of derivedIds) {
    builder.addRow(Array.from(new Set(ids), (id) => [id, 1]));
  }
  return builder.build();
}

export function buildWordNetGraph(
  wordNet: WordNet,
  vocabulary: Vocabulary,
  readingsByForm: Map<string, Reading[]>
): WordNetGraph {
  const senseBuilder = new SparseMatrixBuilder();
  for (const entry of vocabulary.entries) {
    senseBuilder.addRow(getSenseProbabilities(entry));
  }
  const senses = senseBuilder.build();
  const members = transposeMatrix(senses, wordNet.synsets.length);
  const glossBuilder = new SparseMatrixBuilder();
  for (const synset of wordNet.synsets) {
    const hasEntries = getRowLength(members, synset.id) > 0;
    glossBuilder.addRow(hasEntries ? findGlossLinks(synset, vocabulary, readingsByForm) : []);
  }
  const glossLinks = glossBuilder.build();
  return {
    synsets: wordNet.synsets,
    senses,
    members,
    glossLinks,
    glossMentions: transposeMatrix(glossLinks, vocabulary.entries.length),
    derivations: buildDerivations(wordNet, vocabulary),
  };
}

/** Visits `synset` and the synsets of its word class that one pointer away relates to it. */
export function visitRelatedSynsets(
  graph: WordNetGraph,
  synset: Synset,
  visit: (synsetId: number, relation: SynsetRelation) => void
): void {
  visit(synset.id, "same");
  for (const pointer of synset.pointers) {
    const relation = RELATION_BY_SYMBOL[pointer.symbol];
    if (
      relation &&
      pointer.sourceMemberIndex < 0 &&
      graph.synsets[pointer.targetId].pos === synset.pos
    ) {
      visit(pointer.targetId, relation);
    }
  }
}

/** Visits the synsets that share a hypernym with `synset`, or for adjectives a cluster head. */
export function visitSiblingSynsets(
  graph: WordNetGraph,
  synset: Synset,
  visit: (synsetId: number) => void
): void {
  const { parentSymbol, childSymbol } = getHierarchySymbols(synset.pos);
  for (const parent of synset.pointers) {
    const { pointers } = graph.synsets[parent.targetId];
    if (parent.symbol !== parentSymbol || pointers.length > MAX_PARENT_POINTER_COUNT) {
      continue;
    }
    for (const child of pointers) {
      if (child.symbol === childSymbol && child.targetId !== synset.id) {
        visit(child.targetId);
      }
    }
  }
}
