import { EVIDENCE, type EvidenceTable } from "../evidence/evidence-table";
import type { SenseLink } from "../senses/sense-profiles";
import type { Entry } from "../vocabulary/vocabulary";
import type { Candidate } from "./candidates";

export const FEATURE_FAMILIES = [
  "dictionaries",
  "parallelText",
  "glosses",
  "definitions",
  "neighbors",
  "priority",
  "thesaurus",
  "wordVectors",
  "frequency",
  "form",
  "senses",
] as const;

export type FeatureFamily = (typeof FEATURE_FAMILIES)[number];

/** A headword and one of its candidates. */
export interface Pair {
  headword: Entry;
  candidate: Candidate;
  /** The candidate's index in priority order. */
  rank: number;
  topPriority: number;
  evidence: EvidenceTable;
}

export interface Feature<Input> {
  name: string;
  family: FeatureFamily;
  /** A boolean counts as 0 or 1. */
  compute: (input: Input) => number | boolean;
}

/** Spreads probabilities, which span orders of magnitude, over a range that a network can use. */
function compressProbability(value: number): number {
  return value === 0 ? 0 : Math.log(1 + 30 * value);
}

function createEvidenceFeature(
  name: keyof typeof EVIDENCE,
  family: FeatureFamily,
  transform: (value: number) => number = compressProbability
): Feature<Pair> {
  const column = EVIDENCE[name];
  return {
    name,
    family,
    compute: ({ candidate, evidence }) => transform(evidence.get(candidate.entry.id, column)),
  };
}

function createFeature<Input>(
  name: string,
  family: FeatureFamily,
  compute: (input: Input) => number | boolean
): Feature<Input> {
  return { name, family, compute };
}

function computeCommonPrefixShare(first: string, second: string): number {
  let length = 0;
  while (length < first.length && first[length] === second[length]) {
    length++;
  }
  return length / Math.min(first.length, second.length);
}

const createPairFeature = createFeature<Pair>;
const createSenseFeature = createFeature<SenseLink>;

export const PAIR_FEATURES: Feature<Pair>[] = [
  // P(candidate | headword) through a foreign word, summed over languages; the same in reverse;
  // and the number of languages that link the two.
  createEvidenceFeature("dictionaryForward", "dictionaries"),
  createEvidenceFeature("dictionaryReverse", "dictionaries"),
  createEvidenceFeature("dictionaryLanguages", "dictionaries", Math.log1p),
  // The same, for terms that one dictionary sense lists together.
  createEvidenceFeature("senseListForward", "dictionaries"),
  createEvidenceFeature("senseListReverse", "dictionaries"),
  createEvidenceFeature("senseListLanguages", "dictionaries", Math.log1p),
  // The same, through word alignments in parallel text.
  createEvidenceFeature("alignmentForward", "parallelText"),
  createEvidenceFeature("alignmentReverse", "parallelText"),
  createEvidenceFeature("alignmentLanguages", "parallelText", Math.log1p),
  // The candidate in the headword's definitions, and the headword in the candidate's.
  createEvidenceFeature("glossForward", "glosses"),
  createEvidenceFeature("glossReverse", "glosses"),
  // The same for the definitions of GCIDE and Wiktionary.
  createEvidenceFeature("definitionForward", "definitions", Math.sqrt),
  createEvidenceFeature("definitionReverse", "definitions", Math.sqrt),
  // Paths through a common neighbor, and the overlap of the two neighbor lists.
  createEvidenceFeature("secondOrder", "neighbors"),
  createPairFeature("neighborCosine", "neighbors", ({ candidate }) =>
    Math.sqrt(candidate.neighborCosine)
  ),
  // The fixed scores that selected the candidate, absolute and against its competitors.
  createPairFeature("directStrength", "neighbors", ({ candidate }) =>
    Math.sqrt(candidate.directStrength)
  ),
  createPairFeature(
    "relativePriority",
    "priority",
    (pair) => pair.candidate.priority / pair.topPriority
  ),
  createPairFeature("priorityRank", "priority", ({ rank }) => Math.log1p(rank)),
  // The thesaurus links the two terms, and the overlap of their lists in it.
  createEvidenceFeature("thesaurus", "thesaurus", Number),
  createPairFeature("thesaurusCosine", "thesaurus", ({ candidate }) =>
    Math.sqrt(candidate.thesaurusCosine)
  ),
  // The similarity of the contexts in which the two terms occur, and its rank.
  createEvidenceFeature("vectorNeighbor", "wordVectors", Number),
  createPairFeature("vectorCosine", "wordVectors", ({ candidate }) => candidate.vectorCosine ?? 0),
  createPairFeature(
    "lacksVector",
    "wordVectors",
    ({ candidate }) => candidate.vectorCosine === null
  ),
  // How common, how widely attested and how ambiguous each term is.
  createPairFeature("spokenZipf", "frequency", ({ candidate }) => candidate.entry.spokenZipf),
  createPairFeature("writtenZipf", "frequency", ({ candidate }) => candidate.entry.writtenZipf),
  createPairFeature("languageCount", "frequency", ({ candidate }) =>
    Math.sqrt(candidate.entry.languageCount)
  ),
  createPairFeature("classShare", "frequency", ({ candidate }) => candidate.entry.classShare),
  createPairFeature("senseCount", "frequency", ({ candidate }) =>
    Math.log1p(candidate.entry.senses.length)
  ),
  createPairFeature("headwordSpokenZipf", "frequency", ({ headword }) =>
    Math.max(2.5, headword.spokenZipf)
  ),
  createPairFeature("headwordWrittenZipf", "frequency", ({ headword }) =>
    Math.max(2.5, headword.writtenZipf)
  ),
  // The shape of the two terms.
  createPairFeature("isPhrase", "form", ({ candidate }) => candidate.entry.words.length > 1),
  createPairFeature("length", "form", ({ candidate }) => Math.log(candidate.entry.term.length)),
  createPairFeature("containsHeadword", "form", (pair) =>
    pair.candidate.entry.term.includes(pair.headword.term)
  ),
  createPairFeature("commonPrefix", "form", (pair) =>
    computeCommonPrefixShare(pair.headword.term, pair.candidate.entry.term)
  ),
  createPairFeature("isNoun", "form", ({ headword }) => headword.pos === "noun"),
  createPairFeature("isVerb", "form", ({ headword }) => headword.pos === "verb"),
  createPairFeature("isAdverb", "form", ({ headword }) => headword.pos === "adv"),
];

/** `SenseLink` documents the values that these features read. */
export const SENSE_FEATURES: Feature<SenseLink>[] = [
  createSenseFeature("glossWeight", "glosses", (link) => link.glossWeight),
  createSenseFeature("vectorAffinity", "wordVectors", (link) => link.vectorAffinity),
  createSenseFeature("neighborAffinity", "senses", (link) => Math.sqrt(link.neighborAffinity)),
  createSenseFeature("relativeCloseness", "senses", (link) => link.relativeCloseness),
  createSenseFeature("sensePivotScore", "senses", (link) =>
    compressProbability(5 * link.pivotScore)
  ),
  createSenseFeature("thesaurusSupport", "thesaurus", (link) => link.thesaurusSupport),
  createSenseFeature("neighborSupport", "neighbors", (link) => link.neighborSupport),
];

export const FEATURES = [...PAIR_FEATURES, ...SENSE_FEATURES];
