import type { Synset } from "../lexicon/wordnet";
import { readDefinitionLinks } from "../tables/definition-link-table";
import { readVectorNeighbors } from "../tables/vector-neighbor-table";
import { readWordVectors } from "../tables/word-vector-table";
import type { Lexicon, LinkSources } from "../vocabulary/build-vocabulary";
import type { Entry } from "../vocabulary/vocabulary";
import type { DirectLinks } from "./direct-evidence";
import { buildNeighborMatrix } from "./neighbors";
import { buildPivotGraph } from "./pivot-graph";
import { type SparseMatrix, transposeMatrix } from "./sparse-matrix";
import {
  buildDefinitionMatrix,
  buildEquivalentMatrix,
  buildThesaurusMatrix,
  buildVectorNeighborMatrix,
  sampleColumns,
} from "./term-links";
import { buildEntryVectors, buildGlossVectors, type VectorMatrix } from "./word-vectors";
import { buildWordNetGraph } from "./wordnet-graph";

/** All that the ranker reads. It is plain data, so that worker threads can receive it. */
export interface LexicalGraph {
  entries: Entry[];
  synsets: Synset[];
  links: DirectLinks;
  neighbors: SparseMatrix;
  thesaurus: SparseMatrix;
  /** For comparing two rows of `thesaurus`. */
  thesaurusSample: SparseMatrix;
  vectorNeighbors: SparseMatrix;
  entryVectors: VectorMatrix;
  /** By synset id. */
  glossVectors: VectorMatrix;
}

export function buildLexicalGraph(lexicon: Lexicon, sources: LinkSources): LexicalGraph {
  const { vocabulary, wordNet, readingsByForm } = lexicon;
  const { entries } = vocabulary;
  const { pivots } = sources;
  const entriesByTerm = Array.from(pivots.terms.termsByText.keys(), (text) =>
    vocabulary.findEntries(text)
  );
  const plainEquivalents = buildEquivalentMatrix(entries);
  const definingTerms = buildDefinitionMatrix(readDefinitionLinks(), vocabulary);
  const links: DirectLinks = {
    dictionaryWords: buildPivotGraph(pivots.dictionaryWords, entriesByTerm, entries.length),
    dictionarySenses: buildPivotGraph(pivots.dictionarySenses, entriesByTerm, entries.length),
    alignedWords: buildPivotGraph(pivots.alignedWords, entriesByTerm, entries.length),
    wordNet: buildWordNetGraph(wordNet, vocabulary, readingsByForm),
    plainEquivalents,
    markedEquivalents: transposeMatrix(plainEquivalents, entries.length),
    definingTerms,
    definedTerms: transposeMatrix(definingTerms, entries.length),
  };
  const thesaurus = buildThesaurusMatrix(sources.thesaurus, vocabulary);
  const wordVectors = readWordVectors();
  return {
    entries,
    synsets: wordNet.synsets,
    links,
    neighbors: buildNeighborMatrix(entries, links),
    thesaurus,
    thesaurusSample: sampleColumns(thesaurus),
    vectorNeighbors: buildVectorNeighborMatrix(readVectorNeighbors(), vocabulary),
    entryVectors: buildEntryVectors(entries, wordVectors),
    glossVectors: buildGlossVectors(wordNet.synsets, wordVectors, readingsByForm),
  };
}
