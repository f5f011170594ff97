import { addToTotal, computeSum } from "../../utils/collections";
import type { TokenizedPair } from "./segment-pair";

export interface EncodedPair {
  englishIds: number[];
  foreignIds: number[];
  /** A matrix with one row an English token and one column a foreign token. */
  wordPairIds: Int32Array;
}

export interface EncodedSide {
  /** By word id: the word's share of the tokens of this side. */
  unigramProbabilities: number[];
  /** By word pair id: the id of the pair's word on this side. */
  wordIds: number[];
}

/** A corpus with consecutive ids for its words, and for the word pairs that share a sentence. */
export interface EncodedCorpus {
  pairs: EncodedPair[];
  english: EncodedSide;
  foreign: EncodedSide;
}

function encodeSentences(sentences: string[][]): { ids: number[][]; side: EncodedSide } {
  const counts = new Map<string, number>();
  for (const word of sentences.flat()) {
    addToTotal(counts, word, 1);
  }
  const tokenCount = computeSum(counts.values());
  const idsByWord = new Map(Array.from(counts.keys(), (word, id) => [word, id]));
  return {
    ids: sentences.map((words) => words.map((word) => idsByWord.get(word)!)),
    side: {
      unigramProbabilities: Array.from(counts.values(), (count) => count / tokenCount),
      wordIds: [],
    },
  };
}

export function encodeCorpus(corpus: TokenizedPair[]): EncodedCorpus {
  const english = encodeSentences(corpus.map((pair) => pair.english));
  const foreign = encodeSentences(corpus.map((pair) => pair.foreign));
  const pairIdsByEnglishId = english.side.unigramProbabilities.map(() => new Map<number, number>());

  function getWordPairId(englishId: number, foreignId: number): number {
    let wordPairId = pairIdsByEnglishId[englishId].get(foreignId);
    if (wordPairId === undefined) {
      wordPairId = english.side.wordIds.length;
      pairIdsByEnglishId[englishId].set(foreignId, wordPairId);
      english.side.wordIds.push(englishId);
      foreign.side.wordIds.push(foreignId);
    }
    return wordPairId;
  }

  const pairs = english.ids.map((englishIds, pairIndex) => {
    const foreignIds = foreign.ids[pairIndex];
    const wordPairIds = new Int32Array(englishIds.length * foreignIds.length);
    let cell = 0;
    for (const englishId of englishIds) {
      for (const foreignId of foreignIds) {
        wordPairIds[cell++] = getWordPairId(englishId, foreignId);
      }
    }
    return { englishIds, foreignIds, wordPairIds };
  });
  return { pairs, english: english.side, foreign: foreign.side };
}
