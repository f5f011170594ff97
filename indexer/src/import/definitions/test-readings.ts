import type { Reading } from "../../lexicon/lemmatizer";
import { WORD_CLASSES, type WordClass } from "../../lexicon/wordnet";
import { appendToList } from "../../utils/collections";
import type { ReadingsByForm } from "./definition-terms";

/** A lemma of several classes is dominant in the first of noun, verb, adjective and adverb. */
export function createReadings(lemmas: Partial<Record<WordClass, string[]>>): ReadingsByForm {
  const readingsByForm = new Map<string, Reading[]>();
  for (const pos of WORD_CLASSES) {
    for (const lemma of lemmas[pos] ?? []) {
      appendToList(readingsByForm, lemma, { lemma, pos, tagCount: 0 });
    }
  }
  return readingsByForm;
}
