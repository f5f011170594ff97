import path from "node:path";

import { DATA_DIRECTORY, readCompressedTable, writeCompressedTable } from "./table-file";

export const VECTOR_DIMENSIONS = 100;

const TABLE_PATH = path.join(DATA_DIRECTORY, "word-vectors", "glove.tsv.br");
const LEVEL_COUNT = 16;
/** The step that minimizes the error of 16 uniform levels on a standard normal variable. */
const LEVEL_STEP = 0.335;

/** Encodes the direction of `vector` as one hexadecimal digit a dimension. */
export function encodeVector(vector: number[]): string {
  const deviation = Math.hypot(...vector) / Math.sqrt(vector.length);
  return vector
    .map((value) => Math.floor(value / deviation / LEVEL_STEP) + LEVEL_COUNT / 2)
    .map((level) => Math.min(LEVEL_COUNT - 1, Math.max(0, level)).toString(LEVEL_COUNT))
    .join("");
}

/** Decodes the output of `encodeVector` to a vector of length 1. */
export function decodeVector(digits: string): Float32Array {
  const vector = new Float32Array(digits.length);
  let squaredLength = 0;
  for (let index = 0; index < digits.length; index++) {
    vector[index] = parseInt(digits[index], LEVEL_COUNT) - (LEVEL_COUNT - 1) / 2;
    squaredLength += vector[index] ** 2;
  }
  const length = Math.sqrt(squaredLength);
  return vector.map((value) => value / length);
}

export function writeWordVectors(vectors: Map<string, number[]>): void {
  const rows = Array.from(vectors, ([word, vector]) => [word, encodeVector(vector)]);
  writeCompressedTable(TABLE_PATH, rows);
}

export function readWordVectors(): Map<string, Float32Array> {
  const rows = readCompressedTable(TABLE_PATH);
  return new Map(rows.map(([word, digits]) => [word, decodeVector(digits)]));
}
