import type { PartOfSpeech } from "@akin/contract";

import {
  DICTIONARIES,
  type Dictionary,
  type DictionarySense,
  type LabelledTerm,
  readDictionary,
  type UsageLabel,
} from "../../tables/dictionary-table";
import { getTranslationKey } from "../../translations/translation-key";
import { appendToList } from "../../utils/collections";
import { countWords } from "../../utils/count-words";
import { getOrderWeight } from "../../utils/order-weight";

/** A part of speech, or "name" where the English term is capitalized. */
export type TermClass = PartOfSpeech | "name";

/** One occurrence of a foreign term as the translation of an English term. */
export interface DirectLink {
  foreign: string;
  termClass: TermClass | null;
  /** 1 for the first, unlabelled translation of a first sense. */
  weight: number;
  /** 1 if the foreign term suits every text; less if it has a usage label. */
  registerFactor: number;
}

/** By translation key. */
export type DirectLinks = Map<string, DirectLink[]>;

/** A label on the English term marks a minor sense. */
const ENGLISH_LABEL_FACTORS: Partial<Record<UsageLabel, number>> = {
  archaic: 0.4,
  rare: 0.4,
  regional: 0.4,
  slang: 0.5,
  vulgar: 0.5,
  pejorative: 0.5,
  colloquial: 0.8,
  technical: 0.7,
};
/** A label on the foreign term marks a word that does not suit every text. */
const FOREIGN_LABEL_FACTORS: Partial<Record<UsageLabel, number>> = {
  archaic: 0.2,
  rare: 0.3,
  regional: 0.3,
  slang: 0.3,
  vulgar: 0.2,
  pejorative: 0.3,
  colloquial: 0.7,
  literary: 0.6,
  formal: 0.8,
  technical: 0.8,
};

/** The idiom is the main sense of a phrase such as "piece of cake", so its label adds weight. */
const IDIOM_FACTOR = 4;
const IDIOM_LABELS: UsageLabel[] = ["colloquial", "figurative"];
const MIN_IDIOM_WORD_COUNT = 3;

interface OrderDecay {
  sense: number;
  english: number;
  foreign: number;
}

const ORDER_DECAYS: Record<Dictionary["direction"], OrderDecay> = {
  "from-english": { sense: 0.2, english: 0, foreign: 0.15 },
  "to-english": { sense: 0.5, english: 0.3, foreign: 0 },
  both: { sense: 0.1, english: 0.25, foreign: 0.25 },
};

function getLabelFactor(term: LabelledTerm, factors: Partial<Record<UsageLabel, number>>): number {
  return term.labels.reduce((lowest, label) => Math.min(lowest, factors[label] ?? 1), 1);
}

function isIdiom(english: LabelledTerm, sense: DictionarySense): boolean {
  return (
    countWords(english.text) >= MIN_IDIOM_WORD_COUNT &&
    [english, ...sense.foreign].some(({ labels }) =>
      labels.some((label) => IDIOM_LABELS.includes(label))
    )
  );
}

/** Adds a link to `links` for each pair of terms in `sense`. */
export function addDirectLinks(
  links: DirectLinks,
  sense: DictionarySense,
  direction: Dictionary["direction"]
): void {
  const decay = ORDER_DECAYS[direction];
  for (const [englishIndex, english] of sense.english.entries()) {
    const key = getTranslationKey(english.text);
    const termClass = english.text === english.text.toLowerCase() ? sense.pos : "name";
    const englishWeight =
      getOrderWeight(sense.senseIndex, decay.sense) *
      getOrderWeight(englishIndex, decay.english) *
      (isIdiom(english, sense) ? IDIOM_FACTOR : getLabelFactor(english, ENGLISH_LABEL_FACTORS));
    for (const [foreignIndex, foreign] of sense.foreign.entries()) {
      const weight = englishWeight * getOrderWeight(foreignIndex, decay.foreign);
      const registerFactor = getLabelFactor(foreign, FOREIGN_LABEL_FACTORS);
      appendToList(links, key, { foreign: foreign.text, termClass, weight, registerFactor });
    }
  }
}

/** Reads the links of all dictionaries between English and `language`. */
export function readDirectLinks(language: string): DirectLinks {
  const links: DirectLinks = new Map();
  for (const { name, direction } of DICTIONARIES.filter(
    (dictionary) => dictionary.language === language
  )) {
    for (const sense of readDictionary(name)) {
      addDirectLinks(links, sense, direction);
    }
  }
  return links;
}
