import {
  addRowEvidence,
  collectDirectEvidence,
  computeDirectStrength,
} from "../evidence/direct-evidence";
import { EVIDENCE, EvidenceTable } from "../evidence/evidence-table";
import type { LexicalGraph } from "../evidence/lexical-graph";
import { computeRowDotProduct, SparseAccumulator, visitRow } from "../evidence/sparse-matrix";
import { computeDotProduct, getVector, hasVector } from "../evidence/word-vectors";
import { VECTOR_DIMENSIONS } from "../tables/word-vector-table";
import { getZipf } from "../vocabulary/entry-frequencies";
import type { Entry } from "../vocabulary/vocabulary";

export interface Candidate {
  entry: Entry;
  directStrength: number;
  /** The number of languages in which the two terms share a translation. */
  sharedLanguageCount: number;
  /** True if the thesaurus lists either term under the other. */
  isInThesaurus: boolean;
  /** True if the register lexicon gives the headword as a plain equivalent of the candidate. */
  isMarkedEquivalent: boolean;
  /** How directly GCIDE and Wiktionary define either term with the other: 1 for a paraphrase. */
  definitionWeight: number;
  neighborCosine: number;
  thesaurusCosine: number;
  /** Null if either term has no word vector. */
  vectorCosine: number | null;
  /** The fixed score that selected the candidate. */
  priority: number;
}

const MIN_CANDIDATE_LIMIT = 8;
const MAX_CANDIDATE_LIMIT = 200;
const MAX_RARE_LANGUAGE_COUNT = 5;
const MAX_RARE_ZIPF = 2.2;
const MIN_PRIORITY = 0.1;
const MIN_INDIRECT_PRIORITY = 0.55;
/** A weaker neighbor does not pass its own neighbors on. */
const MIN_INTERMEDIATE_WEIGHT = 0.09;
/** This many times the limit are compared with the headword before the final cut. */
const SHORTLIST_FACTOR = 1.35;

/** Such a noun names one thing, and the neighbors of its neighbors name other things. */
function isRareNoun(entry: Entry): boolean {
  return (
    entry.pos === "noun" &&
    entry.meanings.length === 0 &&
    entry.languageCount <= MAX_RARE_LANGUAGE_COUNT &&
    getZipf(entry) <= MAX_RARE_ZIPF
  );
}

/** Common and widely translated words have more usable suggestions, and get more candidates. */
function getCandidateLimit(entry: Entry): number {
  const commonness = Math.max(2.5, getZipf(entry)) ** 2 * (entry.languageCount + 2);
  // Most rare nouns name one thing and have few synonyms.
  const classFactor = entry.pos === "noun" ? 0.25 : 0.45;
  const listedCount = 2 * entry.senses.length + 8 * entry.meanings.length;
  return Math.min(
    MAX_CANDIDATE_LIMIT,
    Math.round(MIN_CANDIDATE_LIMIT + listedCount + classFactor * commonness)
  );
}

/** A term that only intermediate terms link to the headword needs some likeness of its own. */
function isPlausible(candidate: Candidate): boolean {
  const isLinkedDirectly = candidate.directStrength > 0 || candidate.isInThesaurus;
  return isLinkedDirectly || candidate.priority >= MIN_INDIRECT_PRIORITY;
}

/** Finds the terms worth scoring for a headword. Its buffers are reused between headwords. */
export class CandidateFinder {
  /** The evidence for the headword of the last `findCandidates` call. */
  readonly evidence: EvidenceTable;
  private readonly ownNeighbors: SparseAccumulator;
  private readonly ownThesaurusTerms: SparseAccumulator;
  private readonly ownVector = new Float32Array(VECTOR_DIMENSIONS);

  constructor(private readonly graph: LexicalGraph) {
    const entryCount = graph.entries.length;
    this.evidence = new EvidenceTable(entryCount);
    this.ownNeighbors = new SparseAccumulator(entryCount);
    this.ownThesaurusTerms = new SparseAccumulator(entryCount);
  }

  /** Returns the candidates for `headword`, the highest priority first. */
  findCandidates(headword: Entry): Candidate[] {
    const { entries } = this.graph;
    collectDirectEvidence(this.evidence, this.graph.links, headword);
    addRowEvidence(this.evidence, this.graph.thesaurus, headword.id, EVIDENCE.thesaurus);
    addRowEvidence(this.evidence, this.graph.vectorNeighbors, headword.id, EVIDENCE.vectorNeighbor);
    if (!isRareNoun(headword)) {
      this.addSecondOrderEvidence(headword);
    }
    this.addDerivationEvidence(headword);

    this.ownVector.set(getVector(this.graph.entryVectors, headword.id));
    this.ownNeighbors.clear();
    this.ownNeighbors.addRow(this.graph.neighbors, headword.id, 1);
    this.ownThesaurusTerms.clear();
    this.ownThesaurusTerms.addRow(this.graph.thesaurusSample, headword.id, 1);

    const limit = getCandidateLimit(headword);
    const shortlist: { id: number; priority: number }[] = [];
    for (const id of this.evidence.candidateIds) {
      const priority = this.computeLinkPriority(id);
      if (priority >= MIN_PRIORITY && id !== headword.id && entries[id].isSuggestible) {
        shortlist.push({ id, priority: priority * (1 + 0.25 * entries[id].writtenZipf) });
      }
    }
    return shortlist
      .sort((first, second) => second.priority - first.priority)
      .slice(0, SHORTLIST_FACTOR * limit)
      .map(({ id, priority }) => this.describeCandidate(headword, entries[id], priority))
      .filter(isPlausible)
      .sort((first, second) => second.priority - first.priority)
      .slice(0, limit);
  }

  /** Links the neighbors of the headword's neighbors. */
  private addSecondOrderEvidence(headword: Entry): void {
    const { rowStarts, columns, values } = this.graph.neighbors;
    visitRow(this.graph.neighbors, headword.id, (neighborId, weight) => {
      if (neighborId === headword.id || weight < MIN_INTERMEDIATE_WEIGHT) {
        return;
      }
      for (let index = rowStarts[neighborId]; index < rowStarts[neighborId + 1]; index++) {
        if (columns[index] !== neighborId) {
          this.evidence.add(columns[index], EVIDENCE.secondOrder, weight * values[index]);
        }
      }
    });
  }

  /** Links "quickly" to "rapidly" because "quick" has the neighbor "rapid". */
  private addDerivationEvidence(headword: Entry): void {
    const { derivations } = this.graph.links.wordNet;
    const { entries } = this.graph;
    visitRow(derivations, headword.id, (baseId) => {
      visitRow(this.graph.neighbors, baseId, (neighborId, weight) => {
        visitRow(derivations, neighborId, (id) => {
          const isStronger = weight > this.evidence.get(id, EVIDENCE.derivation);
          if (neighborId !== baseId && entries[id].pos === headword.pos && isStronger) {
            this.evidence.set(id, EVIDENCE.derivation, weight);
          }
        });
      });
    });
  }

  private computeLinkPriority(id: number): number {
    return (
      computeDirectStrength(this.evidence, id) +
      0.8 * this.evidence.get(id, EVIDENCE.secondOrder) +
      0.4 * this.evidence.get(id, EVIDENCE.derivation) +
      0.3 * this.evidence.get(id, EVIDENCE.markedEquivalent) +
      0.15 * this.evidence.get(id, EVIDENCE.sameSynset) +
      0.11 * this.evidence.get(id, EVIDENCE.thesaurus) +
      0.2 * Math.sign(this.evidence.get(id, EVIDENCE.vectorNeighbor))
    );
  }

  private describeCandidate(headword: Entry, entry: Entry, linkPriority: number): Candidate {
    const { neighbors, thesaurusSample, entryVectors } = this.graph;
    const hasVectors = hasVector(entryVectors, headword.id) && hasVector(entryVectors, entry.id);
    const vectorCosine = hasVectors
      ? computeDotProduct(entryVectors, entry.id, this.ownVector)
      : null;
    const neighborCosine = computeRowDotProduct(neighbors, entry.id, this.ownNeighbors.values);
    const thesaurusCosine =
      this.ownThesaurusTerms.indexes.length === 0
        ? 0
        : computeRowDotProduct(thesaurusSample, entry.id, this.ownThesaurusTerms.values);
    return {
      entry,
      directStrength: computeDirectStrength(this.evidence, entry.id),
      sharedLanguageCount: this.evidence.get(entry.id, EVIDENCE.dictionaryLanguages),
      isInThesaurus: this.evidence.get(entry.id, EVIDENCE.thesaurus) > 0,
      isMarkedEquivalent: this.evidence.get(entry.id, EVIDENCE.markedEquivalent) > 0,
      definitionWeight:
        this.evidence.get(entry.id, EVIDENCE.definitionForward) +
        this.evidence.get(entry.id, EVIDENCE.definitionReverse),
      neighborCosine,
      thesaurusCosine,
      vectorCosine,
      priority: linkPriority + neighborCosine + 0.5 * thesaurusCosine + 0.5 * (vectorCosine ?? 0.2),
    };
  }
}
