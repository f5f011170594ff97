import type { LexicalGraph } from "../evidence/lexical-graph";
import { visitRow } from "../evidence/sparse-matrix";
import {
  getSmoothedTagCounts,
  RELATION_WEIGHTS,
  visitRelatedSynsets,
  type WordNetGraph,
} from "../evidence/wordnet-graph";
import type { Synset } from "../lexicon/wordnet";
import type { Candidate } from "../ranking/candidates";
import { findMaximum } from "../utils/collections";
import { getOrderWeight } from "../utils/order-weight";
import type { Entry, EntryMeaning } from "../vocabulary/vocabulary";

/** One meaning of a headword before merging, anchored to a WordNet synset. */
export interface SenseSeed {
  synset: Synset;
  /** True if WordNet lacks this meaning and `synset` is that of its closest synonyms. */
  isBorrowed: boolean;
  /** The smoothed tag count, or an estimate on the same scale. */
  usageCount: number;
  /** The entry ids of the plain equivalents that the register lexicon gives for this meaning. */
  equivalentIds: number[];
}

/** Weights by entry id. */
type TermWeights = Map<number, number>;

const MAX_BORROWED_SENSES = 3;
const BORROWING_CANDIDATE_COUNT = 6;
/** A more weakly linked term is too uncertain to supply a synset. */
const MIN_BORROWING_STRENGTH = 0.1;
/** A further borrowed sense needs this share of the first one's match. */
const MIN_FURTHER_MATCH_SHARE = 0.6;
/** Below this match, no WordNet sense of the headword is the lexicon's meaning. */
const MIN_MEANING_MATCH = 0.15;
const PERSON_CATEGORY_NUMBER = 18;

export function isPersonSense(seeds: SenseSeed[]): boolean {
  return seeds[0].synset.categoryNumber === PERSON_CATEGORY_NUMBER;
}

/** Visits the entries near `synset` with the weight of their relation to it. */
function visitNearbyEntries(
  graph: WordNetGraph,
  synset: Synset,
  visit: (entryId: number, weight: number) => void
): void {
  visitRelatedSynsets(graph, synset, (relatedId, relation) => {
    const weight = RELATION_WEIGHTS[relation] ** 2;
    visitRow(graph.members, relatedId, (entryId, probability) =>
      visit(entryId, weight * (0.6 + 0.4 * probability))
    );
  });
  visitRow(graph.glossLinks, synset.id, (entryId, weight) => visit(entryId, 0.4 * weight));
}

function computeMatch(graph: WordNetGraph, synset: Synset, terms: TermWeights): number {
  const bestWeights: TermWeights = new Map();
  visitNearbyEntries(graph, synset, (entryId, weight) => {
    if (terms.has(entryId) && weight > (bestWeights.get(entryId) ?? 0)) {
      bestWeights.set(entryId, weight);
    }
  });
  return [...bestWeights].reduce((sum, [entryId, weight]) => sum + weight * terms.get(entryId)!, 0);
}

function findClosestSynset(graph: LexicalGraph, terms: TermWeights): Synset | undefined {
  const synsets = [...terms.keys()]
    .slice(0, BORROWING_CANDIDATE_COUNT)
    .flatMap((entryId) => graph.entries[entryId].senses.map((sense) => sense.synset));
  return findMaximum(new Set(synsets), (synset) =>
    computeMatch(graph.links.wordNet, synset, terms)
  );
}

/** Returns the synsets that best explain `candidates`, as meanings of their headword. */
export function borrowSeeds(graph: LexicalGraph, candidates: Candidate[]): SenseSeed[] {
  const terms: TermWeights = new Map(
    candidates
      .filter(({ directStrength }) => directStrength >= MIN_BORROWING_STRENGTH)
      .map(({ entry, directStrength, neighborCosine }) => [
        entry.id,
        directStrength + 0.5 * neighborCosine ** 2,
      ])
  );
  const seeds: SenseSeed[] = [];
  let firstMatch: number | undefined;
  while (seeds.length < MAX_BORROWED_SENSES) {
    const synset = findClosestSynset(graph, terms);
    const match = synset ? computeMatch(graph.links.wordNet, synset, terms) : 0;
    firstMatch ??= match;
    if (!synset || match <= MIN_FURTHER_MATCH_SHARE * firstMatch) {
      break;
    }
    seeds.push({
      synset,
      isBorrowed: true,
      usageCount: (match / firstMatch) ** 2,
      equivalentIds: [],
    });
    visitNearbyEntries(graph.links.wordNet, synset, (entryId) => terms.delete(entryId));
  }
  return seeds;
}

/** Attaches `meaning` to the seed that it describes, or adds a borrowed seed for it. */
function addLexiconMeaning(graph: LexicalGraph, seeds: SenseSeed[], meaning: EntryMeaning): void {
  const { equivalentIds } = meaning;
  const terms: TermWeights = new Map(
    equivalentIds.map((id, index) => [id, getOrderWeight(index, 0.3)])
  );
  const getMatch = (seed: SenseSeed): number =>
    computeMatch(graph.links.wordNet, seed.synset, terms);
  const bestSeed = findMaximum(seeds, getMatch);
  // A term with a single sense and one register in all senses has no further meaning.
  const isOnlyMeaning = meaning.scope === "all" && seeds.length === 1 && !seeds[0].isBorrowed;
  if (bestSeed && (isOnlyMeaning || getMatch(bestSeed) >= MIN_MEANING_MATCH)) {
    bestSeed.equivalentIds.push(...equivalentIds);
    bestSeed.usageCount += 1;
    return;
  }
  const synset = findClosestSynset(graph, terms);
  if (synset) {
    seeds.push({ synset, isBorrowed: true, usageCount: 1, equivalentIds: [...equivalentIds] });
  }
}

/** Returns the meanings of `headword`: WordNet's, the lexicon's, or else those of its candidates. */
export function findSenseSeeds(
  graph: LexicalGraph,
  headword: Entry,
  candidates: Candidate[]
): SenseSeed[] {
  const usageCounts = getSmoothedTagCounts(headword);
  const seeds = headword.senses.map(({ synset }, index): SenseSeed => ({
    synset,
    isBorrowed: false,
    usageCount: usageCounts[index],
    equivalentIds: [],
  }));
  for (const meaning of headword.meanings.filter(({ equivalentIds }) => equivalentIds.length > 0)) {
    addLexiconMeaning(graph, seeds, meaning);
  }
  return seeds.length > 0 ? seeds : borrowSeeds(graph, candidates);
}
