import type { Entry } from "../vocabulary/vocabulary";
import { EVIDENCE, type EvidenceTable } from "./evidence-table";
import { GLOSS_WEIGHTS } from "./gloss-links";
import type { PivotGraph } from "./pivot-graph";
import { getRowLength, type SparseMatrix, visitRow } from "./sparse-matrix";
import { RELATION_WEIGHTS, visitRelatedSynsets, type WordNetGraph } from "./wordnet-graph";

/** Every source that links two entries of one word class without an intermediate English term. */
export interface DirectLinks {
  dictionaryWords: PivotGraph;
  dictionarySenses: PivotGraph;
  alignedWords: PivotGraph;
  wordNet: WordNetGraph;
  /** Entry by entry: from a term of the register lexicon to its plain equivalents. */
  plainEquivalents: SparseMatrix;
  /** The transpose of `plainEquivalents`. */
  markedEquivalents: SparseMatrix;
  /** Entry by entry: to the terms with which GCIDE and Wiktionary define the entry. */
  definingTerms: SparseMatrix;
  /** The transpose of `definingTerms`. */
  definedTerms: SparseMatrix;
}

/** A term that more definitions mention ("person", "act") is too generic for reverse links. */
const MAX_GLOSS_MENTIONS = 400;
const MAX_LANGUAGE_COUNT = 256;

/** Fills three consecutive columns from `firstColumn`: forward, reverse and language count. */
function addPivotEvidence(
  table: EvidenceTable,
  graph: PivotGraph,
  entryId: number,
  firstColumn: number
): void {
  const { pivots, members } = graph;
  for (let link = pivots.rowStarts[entryId]; link < pivots.rowStarts[entryId + 1]; link++) {
    const pivot = pivots.columns[link];
    const languageMark = firstColumn * MAX_LANGUAGE_COUNT + graph.pivotLanguages[pivot] + 1;
    for (let index = members.rowStarts[pivot]; index < members.rowStarts[pivot + 1]; index++) {
      const candidateId = members.columns[index];
      const reverseProbability = graph.memberPivotShares[index] * graph.pivotMemberShares[link];
      table.add(candidateId, firstColumn, pivots.values[link] * members.values[index]);
      table.add(candidateId, firstColumn + 1, reverseProbability);
      if (table.get(candidateId, EVIDENCE.lastLanguage) !== languageMark) {
        table.set(candidateId, EVIDENCE.lastLanguage, languageMark);
        table.add(candidateId, firstColumn + 2, 1);
      }
    }
  }
}

function addWordNetEvidence(table: EvidenceTable, graph: WordNetGraph, entryId: number): void {
  visitRow(graph.senses, entryId, (synsetId, senseProbability) => {
    visitRelatedSynsets(graph, graph.synsets[synsetId], (relatedId, relation) => {
      visitRow(graph.members, relatedId, (candidateId, candidateProbability) => {
        const weight = RELATION_WEIGHTS[relation];
        table.add(candidateId, EVIDENCE.wordNetForward, weight * senseProbability);
        table.add(candidateId, EVIDENCE.wordNetReverse, weight * candidateProbability);
        if (relation === "same") {
          table.set(candidateId, EVIDENCE.sameSynset, 1);
        }
      });
    });
    visitRow(graph.glossLinks, synsetId, (candidateId, weight) => {
      table.add(candidateId, EVIDENCE.glossForward, weight * senseProbability);
    });
  });
  const isGeneric = getRowLength(graph.glossMentions, entryId) > MAX_GLOSS_MENTIONS;
  visitRow(graph.glossMentions, entryId, (synsetId, weight) => {
    if (weight >= (isGeneric ? GLOSS_WEIGHTS.clause : GLOSS_WEIGHTS.genus)) {
      visitRow(graph.members, synsetId, (candidateId, candidateProbability) => {
        table.add(candidateId, EVIDENCE.glossReverse, weight * candidateProbability);
      });
    }
  });
}

export function addRowEvidence(
  table: EvidenceTable,
  matrix: SparseMatrix,
  entryId: number,
  column: number
): void {
  visitRow(matrix, entryId, (candidateId, weight) => table.add(candidateId, column, weight));
}

/** Replaces the content of `table` with the direct evidence for `entry`. */
export function collectDirectEvidence(
  table: EvidenceTable,
  links: DirectLinks,
  entry: Entry
): void {
  table.clear();
  addPivotEvidence(table, links.dictionaryWords, entry.id, EVIDENCE.dictionaryForward);
  addPivotEvidence(table, links.dictionarySenses, entry.id, EVIDENCE.senseListForward);
  addPivotEvidence(table, links.alignedWords, entry.id, EVIDENCE.alignmentForward);
  addWordNetEvidence(table, links.wordNet, entry.id);
  addRowEvidence(table, links.plainEquivalents, entry.id, EVIDENCE.plainEquivalent);
  addRowEvidence(table, links.markedEquivalents, entry.id, EVIDENCE.markedEquivalent);
  addRowEvidence(table, links.definingTerms, entry.id, EVIDENCE.definitionForward);
  addRowEvidence(table, links.definedTerms, entry.id, EVIDENCE.definitionReverse);
}

/** The geometric mean of the forward column and the reverse column after it. */
function getMutualScore(table: EvidenceTable, candidateId: number, forwardColumn: number): number {
  return Math.sqrt(
    table.get(candidateId, forwardColumn) * table.get(candidateId, forwardColumn + 1)
  );
}

/**
 * A fixed summary of the direct evidence, about 1 for a close synonym. It selects neighbors and
 * candidates; the trained ranker orders them.
 */
export function computeDirectStrength(table: EvidenceTable, candidateId: number): number {
  const languageCount = table.get(candidateId, EVIDENCE.dictionaryLanguages);
  const agreement = languageCount / (languageCount + 1.5);
  const translationScore =
    agreement * getMutualScore(table, candidateId, EVIDENCE.dictionaryForward) +
    0.15 * getMutualScore(table, candidateId, EVIDENCE.senseListForward) +
    0.2 * getMutualScore(table, candidateId, EVIDENCE.alignmentForward);
  return (
    0.6 * Math.sqrt(translationScore) +
    0.5 * getMutualScore(table, candidateId, EVIDENCE.wordNetForward) +
    0.1 * Math.sqrt(table.get(candidateId, EVIDENCE.wordNetForward)) +
    0.25 * table.get(candidateId, EVIDENCE.glossForward) +
    0.1 * table.get(candidateId, EVIDENCE.glossReverse) +
    0.15 * table.get(candidateId, EVIDENCE.definitionForward) +
    0.08 * table.get(candidateId, EVIDENCE.definitionReverse) +
    0.5 * table.get(candidateId, EVIDENCE.plainEquivalent) +
    0.15 * table.get(candidateId, EVIDENCE.markedEquivalent)
  );
}
