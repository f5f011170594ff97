import type { Reading } from "../lexicon/lemmatizer";
import { getInflection, getReadingWeight } from "../lexicon/reading-weights";
import { computeSum } from "../utils/collections";
import { DETERMINERS, MODALS, SUBJECT_PRONOUNS } from "./closed-class-words";
import type { Token } from "./tokens";

/** Scales the weight of a reading that the previous word makes improbable. */
const CONTEXT_PENALTY = 0.01;
/** The share of a token's total weight at which its lemma counts as certain. */
const MIN_CERTAIN_SHARE = 0.85;

function fitsContext(reading: Reading, word: string, previousWord: string): boolean {
  if (DETERMINERS.has(previousWord)) {
    return reading.pos !== "verb";
  }
  if (MODALS.has(previousWord)) {
    return (
      reading.pos === "adv" || (reading.pos === "verb" && getInflection(word, reading) === "base")
    );
  }
  return !SUBJECT_PRONOUNS.has(previousWord) || reading.pos === "verb" || reading.pos === "adv";
}

/** A token with the probability of each of its readings, given the previous word. */
export interface AnalyzedToken extends Token {
  readings: Reading[];
  probabilities: number[];
}

export function analyzeTokens(
  tokens: Token[],
  readingsByForm: Map<string, Reading[]>
): AnalyzedToken[] {
  return tokens.map((token, index) => {
    const readings = readingsByForm.get(token.word) ?? [];
    const previousWord = token.followsSpace ? tokens[index - 1].word : "";
    const weights = readings.map(
      (reading) =>
        getReadingWeight(token.word, reading) *
        (fitsContext(reading, token.word, previousWord) ? 1 : CONTEXT_PENALTY)
    );
    const totalWeight = computeSum(weights);
    return Object.assign(token, {
      readings,
      probabilities: weights.map((weight) => weight / totalWeight),
    });
  });
}

/** Returns the probability that the reading of `token` satisfies `predicate`. */
export function getProbability(
  token: AnalyzedToken,
  predicate: (reading: Reading) => boolean
): number {
  return token.readings.reduce(
    (sum, reading, index) => (predicate(reading) ? sum + token.probabilities[index] : sum),
    0
  );
}

/** Returns the lemma of `token`, or undefined if two lemmas are plausible, as for "left". */
export function findCertainLemma(token: AnalyzedToken): string | undefined {
  return token.readings.find(
    ({ lemma }) => getProbability(token, (reading) => reading.lemma === lemma) >= MIN_CERTAIN_SHARE
  )?.lemma;
}
