import { normalizeQuery } from "@akin/contract";

const UNSPACED_LANGUAGES = new Set(["ja", "zh"]);
/** Languages that attach articles and pronouns with an apostrophe: "l'eau", "dell'acqua". */
const ELIDING_LANGUAGES = new Set(["ca", "fr", "ga", "gd", "it"]);

const WORD = /[\p{L}\p{M}]+(?:['-][\p{L}\p{M}]+)*/gu;
const WORD_OR_CLITIC = /[\p{L}\p{M}]+(?:-[\p{L}\p{M}]+)*/gu;
const SENTENCE_BOUNDARY =
  /(?<=[.!?…]["”»)]?)\s+(?![\s»\p{Ll}])|(?<=[。！？])(?![」』”。！？])|\n\s*\n/u;

export type Tokenizer = (text: string) => string[];

export function splitSentences(text: string): string[] {
  return text.split(SENTENCE_BOUNDARY).filter((sentence) => /\p{L}/u.test(sentence));
}

/** Returns a function that splits text in `language` into lowercase words. */
export function createTokenizer(language: string): Tokenizer {
  if (UNSPACED_LANGUAGES.has(language)) {
    const segmenter = new Intl.Segmenter(language, { granularity: "word" });
    return (text) =>
      Array.from(segmenter.segment(normalizeQuery(text)), ({ segment }) => segment).filter(
        (segment) => /^[\p{L}\p{M}]+$/u.test(segment)
      );
  }
  const pattern = ELIDING_LANGUAGES.has(language) ? WORD_OR_CLITIC : WORD;
  // Turkish lowercases "I" to "ı", so the locale's rule has to run first.
  return (text) => normalizeQuery(text.toLocaleLowerCase(language)).match(pattern) ?? [];
}
