import { appendToList, computeSum } from "../utils/collections";
import { getInflectedForms } from "./inflections";
import { getCommonSenses, WORD_CLASSES, type WordClass, type WordNet } from "./wordnet";

export interface Reading {
  lemma: string;
  pos: WordClass;
  /** The tag counts of the lemma's senses in this word class, summed. */
  tagCount: number;
}

/**
 * Maps every WordNet lemma and inflected form, phrases included, to its readings, the most
 * frequent first. "saw" reads as the verb "see", the noun "saw" and the verb "saw".
 */
export function buildReadingsByForm(wordNet: WordNet): Map<string, Reading[]> {
  const readingsByForm = new Map<string, Reading[]>();
  for (const lemma of wordNet.sensesByLemma.keys()) {
    const senses = getCommonSenses(wordNet, lemma);
    for (const pos of WORD_CLASSES) {
      const classSenses = senses.filter((sense) => sense.synset.pos === pos);
      if (classSenses.length === 0) {
        continue;
      }
      const tagCount = computeSum(classSenses.map((sense) => sense.tagCount));
      const reading = { lemma, pos, tagCount };
      for (const form of [lemma, ...getInflectedForms(lemma, pos)]) {
        appendToList(readingsByForm, form, reading);
      }
    }
  }
  for (const readings of readingsByForm.values()) {
    readings.sort((first, second) => second.tagCount - first.tagCount);
  }
  return readingsByForm;
}
