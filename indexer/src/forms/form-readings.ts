import { AMERICAN_SPELLINGS } from "../lexicon/american-spelling";
import { getInflectedForms } from "../lexicon/inflections";
import { AMERICAN_WORDS } from "../lexicon/word-list";
import { appendToList, computeSum } from "../utils/collections";
import { getUsageWeight } from "../vocabulary/entry-frequencies";
import type { Entry, Vocabulary } from "../vocabulary/vocabulary";

/** An entry that a typed form can stand for. */
export interface FormReading {
  entry: Entry;
  isInflected: boolean;
}

/** An inflected reading of a word that is also a lemma needs this share of the lemma's use. */
const MIN_INFLECTED_USAGE_SHARE = 0.2;
/** "liver" and "drawer" are nouns that this many dictionaries list, not comparatives. */
const MIN_ESTABLISHED_LANGUAGE_COUNT = 8;

const BRITISH_SPELLINGS = new Map(
  [...AMERICAN_SPELLINGS]
    .filter(([, americanWord]) => AMERICAN_WORDS.has(americanWord))
    .map(([britishWord, americanWord]) => [americanWord, britishWord])
);

function convertToBritish(term: string): string {
  return term.replace(/[a-z]+/g, (word) => BRITISH_SPELLINGS.get(word) ?? word);
}

function isPlausibleInflection(entry: Entry, lemmaEntries: Entry[]): boolean {
  const isFalseComparative =
    entry.pos === "adj" &&
    lemmaEntries.every(({ pos }) => pos !== "adj") &&
    lemmaEntries.some(({ languageCount }) => languageCount >= MIN_ESTABLISHED_LANGUAGE_COUNT);
  const lemmaUsage = computeSum(lemmaEntries.map(getUsageWeight));
  return !isFalseComparative && getUsageWeight(entry) >= MIN_INFLECTED_USAGE_SHARE * lemmaUsage;
}

/** Maps every spelling and inflection of the vocabulary to its readings, uninflected ones first. */
export function collectFormReadings(vocabulary: Vocabulary): Map<string, FormReading[]> {
  const readingsByForm = new Map<string, FormReading[]>();

  function addReading(form: string, entry: Entry, isInflected: boolean): void {
    for (const spelling of new Set([form, convertToBritish(form)])) {
      if (!readingsByForm.get(spelling)?.some((reading) => reading.entry === entry)) {
        appendToList(readingsByForm, spelling, { entry, isInflected });
      }
    }
  }

  for (const [spelling, entries] of vocabulary.entriesBySpelling) {
    entries.forEach((entry) => addReading(spelling, entry, false));
  }
  for (const [spelling, entries] of vocabulary.entriesBySpelling) {
    for (const entry of entries) {
      for (const form of getInflectedForms(spelling, entry.pos)) {
        if (isPlausibleInflection(entry, vocabulary.findEntries(form))) {
          addReading(form, entry, true);
        }
      }
    }
  }
  return readingsByForm;
}
