import { convertToZipf, type WordFrequencies } from "../lexicon/frequencies";
import { getInflectedForms } from "../lexicon/inflections";
import { appendToList, computeSum } from "../utils/collections";
import type { Entry, Vocabulary } from "./vocabulary";

function getTagCount(entry: Entry): number {
  return computeSum(entry.senses.map((sense) => sense.tagCount));
}

/** An estimate of how often `entry` is used, comparable between the readings of one form. */
export function getUsageWeight(entry: Entry): number {
  return getTagCount(entry) + 0.02 * entry.languageCount ** 2 + 0.3;
}

/**
 * The frequency lists hold single words, so a phrase gets an estimate from its tag count and from
 * the number of dictionaries that list it.
 */
function estimatePhraseZipf(entry: Entry): number {
  return 1.2 + 0.4 * Math.sqrt(entry.languageCount) + 0.5 * Math.log10(1 + getTagCount(entry));
}

function groupWordEntriesByForm(vocabulary: Vocabulary): Map<string, Entry[]> {
  const entriesByForm = new Map<string, Entry[]>();
  for (const [spelling, entries] of vocabulary.entriesBySpelling) {
    if (/[ -]/.test(spelling)) {
      continue;
    }
    for (const entry of entries) {
      for (const form of [spelling, ...getInflectedForms(spelling, entry.pos)]) {
        appendToList(entriesByForm, form, entry);
      }
    }
  }
  return entriesByForm;
}

/** Sets the frequencies and the class share of every entry of `vocabulary`. */
export function assignFrequencies(vocabulary: Vocabulary, frequencies: WordFrequencies): void {
  const spokenTotals = new Float64Array(vocabulary.entries.length);
  const writtenTotals = new Float64Array(vocabulary.entries.length);
  for (const [form, entries] of groupWordEntriesByForm(vocabulary)) {
    const totalWeight = computeSum(entries.map(getUsageWeight));
    for (const entry of entries) {
      const share = getUsageWeight(entry) / totalWeight;
      spokenTotals[entry.id] += share * (frequencies.spoken.get(form) ?? 0);
      writtenTotals[entry.id] += share * (frequencies.written.get(form) ?? 0);
    }
  }
  for (const entry of vocabulary.entries) {
    const minimumZipf = entry.words.length > 1 ? estimatePhraseZipf(entry) : 0;
    entry.spokenZipf = Math.max(minimumZipf, convertToZipf(spokenTotals[entry.id]));
    entry.writtenZipf = Math.max(minimumZipf, convertToZipf(writtenTotals[entry.id]));
    const classWeights = vocabulary.findEntries(entry.term).map(getUsageWeight);
    entry.classShare = getUsageWeight(entry) / computeSum(classWeights);
  }
}

/** The Zipf frequency of `entry` over speech and writing together. */
export function getZipf(entry: Entry): number {
  return Math.log10((10 ** entry.spokenZipf + 10 ** entry.writtenZipf) / 2);
}
