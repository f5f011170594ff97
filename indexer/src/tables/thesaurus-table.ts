import path from "node:path";

import { DATA_DIRECTORY, readCompressedTable, writeCompressedTable } from "./table-file";

const TABLE_PATH = path.join(DATA_DIRECTORY, "thesaurus", "moby.tsv.br");
const GAP_RADIX = 36;

/** The thesaurus has no word classes or senses. */
export interface ThesaurusLists {
  /** In sorted order. */
  terms: string[];
  /** Parallel to `terms`: the ascending indexes of each term's related terms. */
  relatedIndexes: number[][];
}

/** A row is a term and the gaps between the row numbers of its related terms. */
export function writeThesaurus(relatedTerms: Map<string, string[]>): void {
  const terms = [...new Set([...relatedTerms.keys(), ...[...relatedTerms.values()].flat()])].sort();
  const termIndexes = new Map(terms.map((term, index) => [term, index]));
  const rows = terms.map((term) => {
    const indexes = (relatedTerms.get(term) ?? []).map((related) => termIndexes.get(related)!);
    indexes.sort((first, second) => first - second);
    return [
      term,
      ...indexes.map((index, position) =>
        (index - (indexes[position - 1] ?? 0)).toString(GAP_RADIX)
      ),
    ];
  });
  writeCompressedTable(TABLE_PATH, rows);
}

export function readThesaurus(): ThesaurusLists {
  const rows = readCompressedTable(TABLE_PATH);
  return {
    terms: rows.map(([term]) => term),
    relatedIndexes: rows.map((row) => {
      let index = 0;
      return row.slice(1).map((gap) => (index += parseInt(gap, GAP_RADIX)));
    }),
  };
}
