import type { LexicalGraph } from "../evidence/lexical-graph";
import { computeRowDotProduct, SparseAccumulator, visitRow } from "../evidence/sparse-matrix";
import {
  addScaledVector,
  computeDotProduct,
  getVector,
  normalizeVector,
} from "../evidence/word-vectors";
import {
  RELATION_WEIGHTS,
  type SynsetRelation,
  visitRelatedSynsets,
  visitSiblingSynsets,
} from "../evidence/wordnet-graph";
import type { Synset } from "../lexicon/wordnet";
import type { Candidate } from "../ranking/candidates";
import { VECTOR_DIMENSIONS } from "../tables/word-vector-table";
import type { Entry } from "../vocabulary/vocabulary";
import type { SenseSeed } from "./sense-seeds";

/** How one candidate relates to one sense of the headword. */
export interface SenseLink {
  /** The closest WordNet relation between the sense and any sense of the candidate. */
  relation: SynsetRelation | null;
  /** The candidate's synset in that relation; -1 if there is none. */
  relatedSynsetId: number;
  /** The number of pointers of that synset, which is high for a broad meaning. */
  relatedPointerCount: number;
  /** P(the related synset | candidate). */
  relatedSenseProbability: number;
  glossWeight: number;
  isEquivalent: boolean;
  /** The cosine between the candidate's neighbors and the neighbors of the sense's terms. */
  neighborAffinity: number;
  /** The cosine between the candidate's word vector and those of the sense's terms and gloss. */
  vectorAffinity: number;
  /** P(sense | candidate), among the headword's senses. */
  share: number;
  /** True for the sense with the highest `share`. */
  isLikeliestSense: boolean;
  /** The link's closeness, relative to that of the candidate's closest sense: from 0 to 1. */
  relativeCloseness: number;
  /** P(candidate | headword in this sense), through the dictionary pivots of this sense. */
  pivotScore: number;
  /** The share of the sense's core terms that the thesaurus lists with the candidate. */
  thesaurusSupport: number;
  /** The share of the sense's core terms that have the candidate as a neighbor. */
  neighborSupport: number;
}

export interface SenseProfile {
  seed: SenseSeed;
  /** P(sense | headword). */
  probability: number;
  /** Parallel to the headword's candidates. */
  links: SenseLink[];
}

/** Caps the total weight of a synset's hyponyms, whose number its pointer count approximates. */
const MAX_HYPONYM_WEIGHT = 1.5;
const MIN_TERM_WEIGHT = 0.04;

export function createLink(): SenseLink {
  return {
    relation: null,
    relatedSynsetId: -1,
    relatedPointerCount: 0,
    relatedSenseProbability: 0,
    glossWeight: 0,
    isEquivalent: false,
    neighborAffinity: 0,
    vectorAffinity: 0,
    share: 0,
    isLikeliestSense: false,
    relativeCloseness: 0,
    pivotScore: 0,
    thesaurusSupport: 0,
    neighborSupport: 0,
  };
}

function recordRelation(
  link: SenseLink | undefined,
  relation: SynsetRelation,
  synset: Synset,
  probability: number
): void {
  if (!link) {
    return;
  }
  if (link.relation === relation) {
    link.relatedSenseProbability = Math.min(1, link.relatedSenseProbability + probability);
  } else if (
    link.relation === null ||
    RELATION_WEIGHTS[relation] > RELATION_WEIGHTS[link.relation]
  ) {
    link.relation = relation;
    link.relatedSynsetId = synset.id;
    link.relatedPointerCount = synset.pointers.length;
    link.relatedSenseProbability = probability;
  }
}

/** Compares candidates with senses. Its buffers are reused between senses. */
export class SenseProfiler {
  private readonly senseTerms: SparseAccumulator;
  private readonly senseNeighbors: SparseAccumulator;
  private readonly senseVector = new Float32Array(VECTOR_DIMENSIONS);

  constructor(private readonly graph: LexicalGraph) {
    this.senseTerms = new SparseAccumulator(graph.entries.length);
    this.senseNeighbors = new SparseAccumulator(graph.entries.length);
  }

  /** Leaves at 0 the values that depend on the other senses; see `distributeOverSenses`. */
  buildProfile(
    headword: Entry,
    seed: SenseSeed,
    candidates: Candidate[],
    candidateIndexes: Map<number, number>
  ): SenseProfile {
    const links = candidates.map(createLink);
    this.collectSenseTerms(seed, (entryId) => {
      const index = candidateIndexes.get(entryId);
      return index === undefined ? undefined : links[index];
    });

    const { neighbors, entryVectors } = this.graph;
    const { senseVector } = this;
    senseVector.set(getVector(this.graph.glossVectors, seed.synset.id));
    this.senseNeighbors.clear();
    for (const entryId of this.senseTerms.indexes) {
      const weight = this.senseTerms.values[entryId];
      if (entryId !== headword.id && weight >= MIN_TERM_WEIGHT) {
        this.senseNeighbors.addRow(neighbors, entryId, weight);
        addScaledVector(senseVector, getVector(entryVectors, entryId), weight);
      }
    }
    // Every candidate neighbors the headword, so that link tells no senses apart.
    this.senseNeighbors.values[headword.id] = 0;
    const norm = this.senseNeighbors.computeNorm() || 1;
    normalizeVector(senseVector);

    candidates.forEach(({ entry }, index) => {
      links[index].neighborAffinity =
        computeRowDotProduct(neighbors, entry.id, this.senseNeighbors.values) / norm;
      links[index].vectorAffinity = computeDotProduct(entryVectors, entry.id, senseVector);
    });
    return { seed, probability: 0, links };
  }

  /** Fills `senseTerms` with the terms that characterize `seed`, and marks them in the links. */
  private collectSenseTerms(
    seed: SenseSeed,
    findLink: (entryId: number) => SenseLink | undefined
  ): void {
    const { wordNet } = this.graph.links;
    const hyponymScale = Math.min(
      1,
      MAX_HYPONYM_WEIGHT / (RELATION_WEIGHTS.hyponym * seed.synset.pointers.length)
    );
    this.senseTerms.clear();
    visitRelatedSynsets(wordNet, seed.synset, (synsetId, relation) => {
      const weight = RELATION_WEIGHTS[relation] * (relation === "hyponym" ? hyponymScale : 1);
      visitRow(wordNet.members, synsetId, (entryId, probability) => {
        this.senseTerms.add(entryId, weight * (0.25 + 0.75 * Math.sqrt(probability)));
        recordRelation(findLink(entryId), relation, wordNet.synsets[synsetId], probability);
      });
    });
    visitSiblingSynsets(wordNet, seed.synset, (synsetId) => {
      visitRow(wordNet.members, synsetId, (entryId, probability) =>
        recordRelation(findLink(entryId), "sibling", wordNet.synsets[synsetId], probability)
      );
    });
    visitRow(wordNet.glossLinks, seed.synset.id, (entryId, weight) => {
      this.senseTerms.add(entryId, 0.6 * weight);
      const link = findLink(entryId);
      if (link) {
        link.glossWeight = weight;
      }
    });
    for (const entryId of seed.equivalentIds) {
      this.senseTerms.add(entryId, 0.7);
      const link = findLink(entryId);
      if (link) {
        link.isEquivalent = true;
      }
    }
  }
}
