import path from "node:path";

import type { WordClass } from "../lexicon/wordnet";
import { DATA_DIRECTORY, readCompressedTable, writeCompressedTable } from "./table-file";

const TABLE_PATH = path.join(DATA_DIRECTORY, "word-vectors", "neighbors.tsv.br");

/** The words of one word class whose vectors are nearest to that of `word`, the nearest first. */
export interface VectorNeighbors {
  word: string;
  pos: WordClass;
  neighbors: string[];
}

export function writeVectorNeighbors(lists: VectorNeighbors[]): void {
  writeCompressedTable(
    TABLE_PATH,
    lists.map(({ word, pos, neighbors }) => [word, pos, ...neighbors])
  );
}

export function readVectorNeighbors(): VectorNeighbors[] {
  return readCompressedTable(TABLE_PATH).map(([word, pos, ...neighbors]) => ({
    word,
    pos: pos as WordClass,
    neighbors,
  }));
}
