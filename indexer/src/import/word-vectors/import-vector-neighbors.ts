import { computeDotProduct } from "../../evidence/word-vectors";
import { type VectorNeighbors, writeVectorNeighbors } from "../../tables/vector-neighbor-table";
import { readWordVectors } from "../../tables/word-vector-table";
import { buildVocabulary } from "../../vocabulary/build-vocabulary";
import { getZipf } from "../../vocabulary/entry-frequencies";
import type { Entry } from "../../vocabulary/vocabulary";

const NEIGHBOR_COUNT = 18;
const MIN_COSINE = 0.4;
const MIN_ZIPF = 2.7;
/** A word's vector describes its usual word class only. */
const MIN_CLASS_SHARE = 0.2;

/** Finds the nearest vectors of each common word. Comparing all pairs is too slow for the build. */
export function importVectorNeighbors(): void {
  const vectors = readWordVectors();
  const entries = buildVocabulary().lexicon.vocabulary.entries.filter(
    (entry) =>
      vectors.has(entry.term) && getZipf(entry) >= MIN_ZIPF && entry.classShare >= MIN_CLASS_SHARE
  );
  const entryVectors = entries.map((entry) => vectors.get(entry.term)!);

  function findNeighbors({ term, pos }: Entry, entryIndex: number): VectorNeighbors {
    const nearby: { word: string; cosine: number }[] = [];
    entries.forEach((other, index) => {
      const cosine =
        other.pos === pos ? computeDotProduct(entryVectors[index], 0, entryVectors[entryIndex]) : 0;
      if (cosine >= MIN_COSINE && index !== entryIndex) {
        nearby.push({ word: other.term, cosine });
      }
    });
    nearby.sort((first, second) => second.cosine - first.cosine);
    return { word: term, pos, neighbors: nearby.slice(0, NEIGHBOR_COUNT).map(({ word }) => word) };
  }

  writeVectorNeighbors(entries.map(findNeighbors));
}
