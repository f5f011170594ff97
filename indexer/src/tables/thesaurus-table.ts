import path from "node:path";

import {
  DATA_DIRECTORY,
  readCompressedTable,
  type TableRow,
  writeCompressedTable,
} from "./table-file";

const TABLE_PATH = path.join(DATA_DIRECTORY, "thesaurus", "moby.tsv.br");
const GAP_RADIX = 36;

/** Symmetric links between terms, without word classes or senses. */
export interface ThesaurusLists {
  /** In sorted order. */
  terms: string[];
  /** Parallel to `terms`: the ascending indexes of each term's related terms. */
  relatedIndexes: number[][];
}

/** A row is a term, then the gaps between the row numbers of the earlier terms linked to it. */
export function encodeThesaurus(pairs: [string, string][]): TableRow[] {
  const terms = [...new Set(pairs.flat())].sort();
  const termIndexes = new Map(terms.map((term, index) => [term, index]));
  const earlierIndexes = terms.map(() => new Set<number>());
  for (const pair of pairs) {
    const [first, second] = pair.map((term) => termIndexes.get(term)!);
    earlierIndexes[Math.max(first, second)].add(Math.min(first, second));
  }
  return terms.map((term, termIndex) => {
    const indexes = [...earlierIndexes[termIndex]].sort((first, second) => first - second);
    const gaps = indexes.map((index, position) => index - (indexes[position - 1] ?? 0));
    return [term, ...gaps.map((gap) => gap.toString(GAP_RADIX))];
  });
}

export function decodeThesaurus(rows: TableRow[]): ThesaurusLists {
  const relatedIndexes = rows.map((): number[] => []);
  rows.forEach((row, termIndex) => {
    let index = 0;
    for (const gap of row.slice(1)) {
      index += parseInt(gap, GAP_RADIX);
      relatedIndexes[termIndex].push(index);
      relatedIndexes[index].push(termIndex);
    }
  });
  return { terms: rows.map(([term]) => term), relatedIndexes };
}

export function writeThesaurus(pairs: [string, string][]): void {
  writeCompressedTable(TABLE_PATH, encodeThesaurus(pairs));
}

export function readThesaurus(): ThesaurusLists {
  return decodeThesaurus(readCompressedTable(TABLE_PATH));
}
