import type { Reading } from "../lexicon/lemmatizer";
import { isStopWord } from "../lexicon/stop-words";
import type { Synset } from "../lexicon/wordnet";
import { VECTOR_DIMENSIONS } from "../tables/word-vector-table";
import type { Entry } from "../vocabulary/vocabulary";
import { createSharedFloats } from "./shared-arrays";

/** One vector a row, stored consecutively. A row without a vector is zero. */
export type VectorMatrix = Float32Array;

export function getVector(matrix: VectorMatrix, row: number): Float32Array {
  return matrix.subarray(row * VECTOR_DIMENSIONS, (row + 1) * VECTOR_DIMENSIONS);
}

/** A quantized word vector has no zero component, so the first one decides. */
export function hasVector(matrix: VectorMatrix, row: number): boolean {
  return matrix[row * VECTOR_DIMENSIONS] !== 0;
}

export function computeDotProduct(matrix: VectorMatrix, row: number, vector: Float32Array): number {
  const start = row * VECTOR_DIMENSIONS;
  // Two independent sums let the processor overlap their additions.
  let evenSum = 0;
  let oddSum = 0;
  for (let index = 0; index < VECTOR_DIMENSIONS; index += 2) {
    evenSum += matrix[start + index] * vector[index];
    oddSum += matrix[start + index + 1] * vector[index + 1];
  }
  return evenSum + oddSum;
}

export function addScaledVector(target: Float32Array, vector: Float32Array, weight: number): void {
  for (let index = 0; index < VECTOR_DIMENSIONS; index++) {
    target[index] += weight * vector[index];
  }
}

/** Scales `vector` to length 1 in place. A zero vector stays zero. */
export function normalizeVector(vector: Float32Array): void {
  const length = Math.sqrt(computeDotProduct(vector, 0, vector)) || 1;
  for (let index = 0; index < VECTOR_DIMENSIONS; index++) {
    vector[index] /= length;
  }
}

/** A phrase without a vector of its own gets the mean direction of its content words. */
export function buildEntryVectors(
  entries: Entry[],
  wordVectors: Map<string, Float32Array>
): VectorMatrix {
  const matrix = createSharedFloats(entries.length * VECTOR_DIMENSIONS);
  for (const { id, term, words } of entries) {
    const sum = getVector(matrix, id);
    const parts = wordVectors.has(term) ? [term] : words.filter((word) => !isStopWord(word));
    for (const vector of parts.flatMap((part) => wordVectors.get(part) ?? [])) {
      addScaledVector(sum, vector, 1);
    }
    normalizeVector(sum);
  }
  return matrix;
}

/** The mean direction of the content words of each definition, other than the synset's members. */
export function buildGlossVectors(
  synsets: Synset[],
  wordVectors: Map<string, Float32Array>,
  readingsByForm: Map<string, Reading[]>
): VectorMatrix {
  const matrix = createSharedFloats(synsets.length * VECTOR_DIMENSIONS);
  for (const { id, definition, members } of synsets) {
    const sum = getVector(matrix, id);
    for (const word of definition.match(/[a-z]{3,}/g) ?? []) {
      const lemma = isStopWord(word) ? undefined : readingsByForm.get(word)?.[0].lemma;
      const vector = lemma && !members.includes(lemma) && wordVectors.get(lemma);
      if (vector) {
        addScaledVector(sum, vector, 1);
      }
    }
    normalizeVector(sum);
  }
  return matrix;
}
