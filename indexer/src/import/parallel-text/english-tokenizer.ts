import type { Reading } from "../../lexicon/lemmatizer";
import { getReadingWeight } from "../../lexicon/reading-weights";
import { isStopWord } from "../../lexicon/stop-words";
import { addToTotal, findMaximum } from "../../utils/collections";
import { createTokenizer, type Tokenizer } from "./tokenizer";

const MAX_PHRASE_WORD_COUNT = 4;
const CONTRACTION = /'(?:s|d|ll|re|ve|m)$/;
/** WordNet phrases that are nearly always a free combination in running text: "go to", "be on". */
const FREE_COMBINATION = /^(?:be|have|the) |^\w+ (?:to|it|a|the)$/;
const DETERMINER = /^(?:an?|the|my|your|his|its|our|their)$/;

function getLikeliestLemma(form: string, readings: Reading[]): string {
  const weightsByLemma = new Map<string, number>();
  for (const reading of readings) {
    addToTotal(weightsByLemma, reading.lemma, getReadingWeight(form, reading));
  }
  return findMaximum(weightsByLemma.keys(), (lemma) => weightsByLemma.get(lemma)!)!;
}

/**
 * Returns a tokenizer that reduces English text to lemmas and joins each WordNet phrase into one
 * token: "She gave up hopes" becomes "she", "give up", "hope".
 */
export function createEnglishTokenizer(readingsByForm: Map<string, Reading[]>): Tokenizer {
  const splitWords = createTokenizer("en");

  function findPhrase(words: string[], start: number): string | undefined {
    const followsDeterminer = DETERMINER.test(words[start - 1] ?? "");
    for (let end = Math.min(words.length, start + MAX_PHRASE_WORD_COUNT); end > start + 1; end--) {
      const form = words.slice(start, end).join(" ");
      const reading = readingsByForm.get(form)?.[0];
      // "the light on" contains no phrasal verb.
      if (
        reading &&
        !FREE_COMBINATION.test(reading.lemma) &&
        !(followsDeterminer && reading.pos === "verb")
      ) {
        return reading.lemma;
      }
    }
    return undefined;
  }

  function lemmatizeWord(word: string): string {
    const readings = readingsByForm.get(word);
    return readings === undefined || isStopWord(word) ? word : getLikeliestLemma(word, readings);
  }

  return (text) => {
    const words = splitWords(text).map((word) => word.replace(CONTRACTION, ""));
    const tokens: string[] = [];
    for (let index = 0; index < words.length;) {
      const phrase = findPhrase(words, index);
      tokens.push(phrase ?? lemmatizeWord(words[index]));
      index += phrase?.split(" ").length ?? 1;
    }
    return tokens;
  };
}
