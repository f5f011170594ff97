import { computeSum } from "../../utils/collections";
import {
  encodeCorpus,
  type EncodedCorpus,
  type EncodedPair,
  type EncodedSide,
} from "./encoded-corpus";
import type { TokenizedPair } from "./segment-pair";

/** How sharply the prior prefers tokens at the same relative position in their sentences. */
const DIAGONAL_TENSION = 4;
/** The first iterations ignore position, or the model would converge on "red" = "maison". */
const ITERATION_TENSIONS = [0, 0, DIAGONAL_TENSION, DIAGONAL_TENSION, DIAGONAL_TENSION];
/** The prior probability that a token has no counterpart. */
const NULL_PRIOR = 0.1;
/** Added to each word's expected count, so that a rare word is not linked to every token. */
const COUNT_SMOOTHING = 5;
const MIN_LINK_POSTERIOR = 0.25;

/** The indexes of two aligned tokens in a sentence pair. */
export interface Link {
  englishIndex: number;
  foreignIndex: number;
}

/** The translation probabilities of IBM Model 1 in both directions, by word pair id. */
interface Model {
  foreignGivenEnglish: Float64Array;
  englishGivenForeign: Float64Array;
}

const diagonalPriorCache = new Map<string, Float64Array>();

/** Returns a matrix of weights that fall with the distance from the diagonal and average 1. */
function getDiagonalPrior(rowCount: number, columnCount: number, tension: number): Float64Array {
  const key = `${rowCount}x${columnCount}@${tension}`;
  if (!diagonalPriorCache.has(key)) {
    const weights = new Float64Array(rowCount * columnCount).map((_, cell) => {
      const rowPosition = (Math.floor(cell / columnCount) + 0.5) / rowCount;
      const columnPosition = ((cell % columnCount) + 0.5) / columnCount;
      return Math.exp(-tension * Math.abs(rowPosition - columnPosition));
    });
    const meanWeight = computeSum(weights) / weights.length;
    diagonalPriorCache.set(
      key,
      weights.map((weight) => weight / meanWeight)
    );
  }
  return diagonalPriorCache.get(key)!;
}

/** Returns, for each cell of `pair`, the product of its link posteriors in the two directions. */
function computePosteriors(
  corpus: EncodedCorpus,
  model: Model,
  pair: EncodedPair,
  tension: number
): Float64Array {
  const { englishIds, foreignIds, wordPairIds } = pair;
  const rowCount = englishIds.length;
  const columnCount = foreignIds.length;
  const prior = getDiagonalPrior(rowCount, columnCount, tension);
  const rowTotals = englishIds.map(
    (id) => NULL_PRIOR * columnCount * corpus.english.unigramProbabilities[id]
  );
  const columnTotals = foreignIds.map(
    (id) => NULL_PRIOR * rowCount * corpus.foreign.unigramProbabilities[id]
  );
  const posteriors = new Float64Array(wordPairIds.length);
  for (let row = 0, cell = 0; row < rowCount; row++) {
    for (let column = 0; column < columnCount; column++, cell++) {
      const englishWeight = prior[cell] * model.englishGivenForeign[wordPairIds[cell]];
      const foreignWeight = prior[cell] * model.foreignGivenEnglish[wordPairIds[cell]];
      rowTotals[row] += englishWeight;
      columnTotals[column] += foreignWeight;
      posteriors[cell] = englishWeight * foreignWeight;
    }
  }
  for (let row = 0, cell = 0; row < rowCount; row++) {
    for (let column = 0; column < columnCount; column++, cell++) {
      posteriors[cell] /= rowTotals[row] * columnTotals[column];
    }
  }
  return posteriors;
}

/** Turns the expected count of each word pair into a probability given its word on `side`. */
function normalizeCounts(counts: Float64Array, side: EncodedSide): Float64Array {
  const totals = new Float64Array(side.unigramProbabilities.length).fill(COUNT_SMOOTHING);
  counts.forEach((count, wordPairId) => {
    totals[side.wordIds[wordPairId]] += count;
  });
  return counts.map((count, wordPairId) => count / totals[side.wordIds[wordPairId]]);
}

function trainModel(corpus: EncodedCorpus): Model {
  const wordPairCount = corpus.english.wordIds.length;
  const uniform = new Float64Array(wordPairCount).fill(1);
  let model: Model = { foreignGivenEnglish: uniform, englishGivenForeign: uniform };
  for (const tension of ITERATION_TENSIONS) {
    const counts = new Float64Array(wordPairCount);
    for (const pair of corpus.pairs) {
      const posteriors = computePosteriors(corpus, model, pair, tension);
      for (let cell = 0; cell < posteriors.length; cell++) {
        counts[pair.wordPairIds[cell]] += posteriors[cell];
      }
    }
    model = {
      foreignGivenEnglish: normalizeCounts(counts, corpus.english),
      englishGivenForeign: normalizeCounts(counts, corpus.foreign),
    };
  }
  return model;
}

/**
 * Returns the word links of each sentence pair. IBM Model 1 with a diagonal prior is trained in
 * both directions at once, and a link counts only as far as the two directions agree on it.
 */
export function alignWords(tokenizedPairs: TokenizedPair[]): Link[][] {
  const corpus = encodeCorpus(tokenizedPairs);
  const model = trainModel(corpus);
  return corpus.pairs.map((pair) => {
    const columnCount = pair.foreignIds.length;
    const links: Link[] = [];
    computePosteriors(corpus, model, pair, DIAGONAL_TENSION).forEach((posterior, cell) => {
      if (posterior >= MIN_LINK_POSTERIOR) {
        links.push({
          englishIndex: Math.floor(cell / columnCount),
          foreignIndex: cell % columnCount,
        });
      }
    });
    return links;
  });
}
