import type { DefinitionLinks } from "../tables/definition-link-table";
import type { ThesaurusLists } from "../tables/thesaurus-table";
import type { VectorNeighbors } from "../tables/vector-neighbor-table";
import { addToTotal, raiseToMaximum } from "../utils/collections";
import { getOrderWeight } from "../utils/order-weight";
import type { Entry, Vocabulary } from "../vocabulary/vocabulary";
import { type SparseMatrix, SparseMatrixBuilder } from "./sparse-matrix";

/** Links each term of the register lexicon to its plain equivalents, the first ones strongest. */
export function buildEquivalentMatrix(entries: Entry[]): SparseMatrix {
  const builder = new SparseMatrixBuilder();
  for (const { meanings } of entries) {
    const row = new Map<number, number>();
    for (const { equivalentIds } of meanings) {
      equivalentIds.forEach((id, index) => raiseToMaximum(row, id, getOrderWeight(index, 0.15)));
    }
    builder.addRow(row);
  }
  return builder.build();
}

/** Links each entry to the terms that define it, with the weights summed over the dictionaries. */
export function buildDefinitionMatrix(
  definitions: DefinitionLinks[],
  vocabulary: Vocabulary
): SparseMatrix {
  const rows = new Map<Entry, Map<number, number>>();
  for (const { headword, pos, terms } of definitions) {
    const entry = vocabulary.findEntry(headword, pos);
    if (!entry) {
      continue;
    }
    const row = rows.get(entry) ?? new Map<number, number>();
    rows.set(entry, row);
    for (const { text, weight } of terms) {
      const definingEntry = vocabulary.findEntry(text, pos);
      if (definingEntry) {
        addToTotal(row, definingEntry.id, weight);
      }
    }
  }
  const builder = new SparseMatrixBuilder();
  vocabulary.entries.forEach((entry) => builder.addRow(rows.get(entry) ?? []));
  return builder.build();
}

/** Links each entry to the entries of its word class that the thesaurus lists with its term. */
export function buildThesaurusMatrix(lists: ThesaurusLists, vocabulary: Vocabulary): SparseMatrix {
  const entriesByIndex = lists.terms.map((term) => vocabulary.findEntries(term));
  const termIndexes = new Map(lists.terms.map((term, index) => [term, index]));
  const builder = new SparseMatrixBuilder();
  for (const { term, pos } of vocabulary.entries) {
    const ids = new Set<number>();
    const termIndex = termIndexes.get(term);
    for (const relatedIndex of termIndex === undefined ? [] : lists.relatedIndexes[termIndex]) {
      const related = entriesByIndex[relatedIndex].find((entry) => entry.pos === pos);
      if (related) {
        ids.add(related.id);
      }
    }
    for (const id of ids) {
      builder.addValue(id, 1);
    }
    builder.endRow();
  }
  return builder.build();
}

/** One in this many columns is enough to estimate the cosine of two long thesaurus lists. */
const SAMPLING_INTERVAL = 3;

/** Returns a fixed sample of the columns of `matrix`, with each row scaled to length 1. */
export function sampleColumns(matrix: SparseMatrix): SparseMatrix {
  const builder = new SparseMatrixBuilder();
  for (let row = 0; row < matrix.rowStarts.length - 1; row++) {
    const columns = matrix.columns
      .subarray(matrix.rowStarts[row], matrix.rowStarts[row + 1])
      .filter((column) => column % SAMPLING_INTERVAL === 0);
    columns.forEach((column) => builder.addValue(column, 1 / Math.sqrt(columns.length)));
    builder.endRow();
  }
  return builder.build();
}

/** Links each common word to the words with the nearest vectors, the nearest strongest. */
export function buildVectorNeighborMatrix(
  lists: VectorNeighbors[],
  vocabulary: Vocabulary
): SparseMatrix {
  const neighborsByEntry = new Map(
    lists.map(({ word, pos, neighbors }) => [vocabulary.findEntry(word, pos), neighbors])
  );
  const builder = new SparseMatrixBuilder();
  for (const entry of vocabulary.entries) {
    neighborsByEntry.get(entry)?.forEach((word, index) => {
      const neighbor = vocabulary.findEntry(word, entry.pos);
      if (neighbor) {
        builder.addValue(neighbor.id, getOrderWeight(index, 0.2));
      }
    });
    builder.endRow();
  }
  return builder.build();
}
