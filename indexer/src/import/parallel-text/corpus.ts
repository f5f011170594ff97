import { removeMarkup } from "./markup";
import { pairByIndex, type SegmentPair, type TokenizedPair } from "./segment-pair";
import { splitSentences, type Tokenizer } from "./tokenizer";

const MAX_TOKEN_COUNT = 80;
const MAX_LENGTH_RATIO = 3;

/** Splits a segment into sentence pairs if both sides have the same number of sentences. */
function pairSentences(segment: SegmentPair): SegmentPair[] {
  return pairByIndex(splitSentences(segment.english), splitSentences(segment.foreign)) ?? [segment];
}

function hasAlignableLength({ english, foreign }: TokenizedPair): boolean {
  const minLength = Math.min(english.length, foreign.length);
  const maxLength = Math.max(english.length, foreign.length);
  return minLength > 0 && maxLength <= Math.min(MAX_TOKEN_COUNT, minLength * MAX_LENGTH_RATIO);
}

/** Detects English left on the foreign side, also where it is an older revision of the source. */
function isUntranslated({ english, foreign }: TokenizedPair): boolean {
  const englishTokens = new Set(english);
  const copiedCount = foreign.filter((token) => englishTokens.has(token)).length;
  return copiedCount > foreign.length / 2;
}

/** Returns the translated sentences of `segments` as tokens, with each English sentence once. */
export function buildCorpus(
  segments: SegmentPair[],
  tokenizeEnglish: Tokenizer,
  tokenizeForeign: Tokenizer
): TokenizedPair[] {
  const sentences = segments
    .map(({ english, foreign }) => ({
      english: removeMarkup(english),
      foreign: removeMarkup(foreign),
    }))
    .flatMap(pairSentences)
    .filter(({ english, foreign }) => english !== foreign);
  const pairsByEnglish = new Map<string, TokenizedPair>();
  for (const { english, foreign } of sentences) {
    const pair = { english: tokenizeEnglish(english), foreign: tokenizeForeign(foreign) };
    if (hasAlignableLength(pair) && !isUntranslated(pair)) {
      pairsByEnglish.set(pair.english.join(" "), pair);
    }
  }
  return [...pairsByEnglish.values()];
}
