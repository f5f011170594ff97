import { GLOSS_WEIGHTS } from "../evidence/gloss-links";
import type { LexicalGraph } from "../evidence/lexical-graph";
import { computeRowDotProduct, SparseAccumulator, visitRow } from "../evidence/sparse-matrix";
import {
  getHierarchySymbols,
  getRelatedSynsets,
  POINTER_SYMBOLS,
  type Synset,
} from "../lexicon/wordnet";
import type { Candidate } from "../ranking/candidates";
import type { ScoredCandidate } from "../ranking/score-senses";
import { raiseToMaximum } from "../utils/collections";
import type { Entry } from "../vocabulary/vocabulary";

const NEGATIVE_PREFIX = /^(?:un|in|im|il|ir|dis|non-?|anti-?|mis|de|a|not )$/;
const CONTRASTING_AFFIXES: [RegExp, string][] = [
  [/less(?=ly$|ness$|$)/, "ful"],
  [/^over/, "under"],
  [/^up/, "down"],
  [/^pre/, "post"],
  [/^hyper/, "hypo"],
  [/^micro/, "macro"],
  [/^ex/, "in"],
  [/^ex/, "im"],
  [/^out/, "in"],
  [/\boff\b/, "on"],
  [/\bout\b/, "in"],
  [/\bup\b/, "down"],
];
/** A rarer sense of the headword does not make a common synonym an opposite. */
const MIN_SENSE_PROBABILITY = 0.02;
const MIN_CLOSE_SYNONYM_STRENGTH = 0.2;
const MIN_CONTRAST_COSINE = 0.76;
/** Words for people contrast by sex, age and kinship more often than others do. */
const MIN_PERSON_CONTRAST_COSINE = 0.68;
const MIN_CONTRAST_LANGUAGE_COUNT = 5;

function isNegationOf(term: string, base: string): boolean {
  const hasNegativePrefix =
    term.endsWith(base) && NEGATIVE_PREFIX.test(term.slice(0, -base.length));
  return (
    hasNegativePrefix ||
    CONTRASTING_AFFIXES.some(([affix, opposite]) => term.replace(affix, opposite) === base)
  );
}

/** True for pairs such as "happy" and "unhappy", or "turn on" and "turn off". */
export function areMorphologicalOpposites(first: string, second: string): boolean {
  const sharesFirstOrLastLetter = first.at(-1) === second.at(-1) || first[0] === second[0];
  return sharesFirstOrLastLetter && (isNegationOf(first, second) || isNegationOf(second, first));
}

/**
 * True for members of one set that exclude each other: "north" and "east", "uncle" and "nephew".
 * They occur in the same contexts, yet hardly any language translates them alike.
 */
export function isContrastingTerm(
  headword: Entry,
  { candidate, link }: ScoredCandidate,
  isPerson: boolean
): boolean {
  const isPeer =
    (link.relation === null || link.relation === "sibling") &&
    link.glossWeight < GLOSS_WEIGHTS.genus &&
    candidate.definitionWeight === 0;
  const areWidelyTranslated =
    Math.min(headword.languageCount, candidate.entry.languageCount) >= MIN_CONTRAST_LANGUAGE_COUNT;
  return (
    isPeer &&
    areWidelyTranslated &&
    candidate.sharedLanguageCount <= 1 &&
    (candidate.vectorCosine ?? 0) >= (isPerson ? MIN_PERSON_CONTRAST_COSINE : MIN_CONTRAST_COSINE)
  );
}

/** Returns the antonyms of the headword's close synonyms: "dawn" for "dusk", through "sunset". */
export function findSynonymAntonyms(candidates: Candidate[]): Set<Entry> {
  const opposingStrengths = new Map<string, number>();
  for (const { entry, directStrength } of candidates) {
    if (directStrength >= MIN_CLOSE_SYNONYM_STRENGTH) {
      entry.antonyms.forEach((antonym) =>
        raiseToMaximum(opposingStrengths, antonym, directStrength)
      );
    }
  }
  const antonyms = candidates.filter(
    ({ entry, directStrength }) => directStrength < (opposingStrengths.get(entry.term) ?? 0)
  );
  return new Set(antonyms.map(({ entry }) => entry));
}

/** Recognizes the opposites of one headword at a time. */
export class OppositeDetector {
  private readonly antonymIds = new Set<number>();
  private readonly indirectAntonymIds = new Set<number>();
  private readonly antonymNeighbors: SparseAccumulator;
  private antonymNorm = 0;

  constructor(private readonly graph: LexicalGraph) {
    this.antonymNeighbors = new SparseAccumulator(graph.entries.length);
  }

  /** Collects the antonyms of `headword`, of its senses `senseSynsets` and of its derivations. */
  setHeadword(headword: Entry, senseSynsets: Synset[]): void {
    const { synsets, links, neighbors } = this.graph;
    this.antonymIds.clear();
    this.indirectAntonymIds.clear();
    for (const synset of senseSynsets) {
      for (const antonym of getRelatedSynsets(synsets, synset, POINTER_SYMBOLS.antonym)) {
        this.addMembers(this.antonymIds, antonym);
      }
      for (const antonym of this.findIndirectAntonyms(synset)) {
        this.addMembers(this.indirectAntonymIds, antonym);
      }
    }
    this.addDerivedAntonyms(headword);
    this.antonymIds.delete(headword.id);

    this.antonymNeighbors.clear();
    visitRow(links.wordNet.senses, headword.id, (synsetId, probability) => {
      const synset = synsets[synsetId];
      if (probability < MIN_SENSE_PROBABILITY) {
        return;
      }
      for (const antonym of getRelatedSynsets(synsets, synset, POINTER_SYMBOLS.antonym)) {
        visitRow(links.wordNet.members, antonym.id, (entryId, antonymProbability) =>
          this.antonymNeighbors.addRow(neighbors, entryId, probability * antonymProbability)
        );
      }
    });
    this.antonymNorm = this.antonymNeighbors.computeNorm();
  }

  isOpposite(headword: Entry, { candidate, link }: ScoredCandidate): boolean {
    const { entry, neighborCosine, directStrength } = candidate;
    if (this.antonymIds.has(entry.id)) {
      return true;
    }
    const isPossibleAntonym =
      this.indirectAntonymIds.has(entry.id) || areMorphologicalOpposites(headword.term, entry.term);
    // "invaluable" and "valuable" look like opposites, but translations show that they are not.
    if (isPossibleAntonym && directStrength < 0.4) {
      return true;
    }
    // Opposites share their broader term: "transfer" for "upload" and "download".
    return link.relation !== "hypernym" && this.computeAntonymCosine(entry) > neighborCosine;
  }

  private computeAntonymCosine(entry: Entry): number {
    const { indexes, values } = this.antonymNeighbors;
    return indexes.length === 0
      ? 0
      : computeRowDotProduct(this.graph.neighbors, entry.id, values) / this.antonymNorm;
  }

  private addMembers(ids: Set<number>, synset: Synset): void {
    visitRow(this.graph.links.wordNet.members, synset.id, (entryId) => ids.add(entryId));
  }

  /** Returns the antonyms of the synset's cluster head or hypernym, and the synsets under them. */
  private findIndirectAntonyms(synset: Synset): Synset[] {
    const { synsets } = this.graph;
    const { parentSymbol, childSymbol } = getHierarchySymbols(synset.pos);
    return [synset, ...getRelatedSynsets(synsets, synset, parentSymbol)]
      .flatMap((source) => getRelatedSynsets(synsets, source, POINTER_SYMBOLS.antonym))
      .flatMap((antonym) => [antonym, ...getRelatedSynsets(synsets, antonym, childSymbol)]);
  }

  /** "buyer" and "seller" are opposites because "buy" and "sell" are. */
  private addDerivedAntonyms(headword: Entry): void {
    const { synsets, entries, links } = this.graph;
    visitRow(links.wordNet.derivations, headword.id, (baseId) => {
      const baseAntonymIds = new Set<number>();
      for (const { synset } of entries[baseId].senses) {
        for (const antonym of getRelatedSynsets(synsets, synset, POINTER_SYMBOLS.antonym)) {
          this.addMembers(baseAntonymIds, antonym);
        }
      }
      baseAntonymIds.delete(baseId);
      for (const antonymId of baseAntonymIds) {
        visitRow(links.wordNet.derivations, antonymId, (id) => this.indirectAntonymIds.add(id));
      }
    });
  }
}
