import { getQueryError } from "@akin/contract";

import { convertToAmerican } from "../lexicon/american-spelling";
import { convertToZipf, getFrequency, type WordFrequencies } from "../lexicon/frequencies";
import { getWordListSize, isListedWord } from "../lexicon/word-list";
import {
  POINTER_SYMBOLS,
  WORD_CLASSES,
  type WordClass,
  type WordNet,
  type WordSense,
} from "../lexicon/wordnet";
import { computeSum } from "../utils/collections";
import type { Vocabulary } from "./vocabulary";

/** Capitalized words such as "Christmas" are kept from this Zipf frequency up. */
const MIN_CAPITALIZED_ZIPF = 3.3;
/** A rarer word of up to three letters reads as an abbreviation. */
const MAX_SHORT_WORD_LIST_SIZE = 55;
const ROMAN_NUMERAL = /^(?:l|xl|xc)?[xvi]*$/;

function isName({ synset }: WordSense): boolean {
  return synset.pointers.some((pointer) => pointer.symbol === POINTER_SYMBOLS.instanceHypernym);
}

function isAbbreviation(lemma: string): boolean {
  const isUnlistedShortWord =
    lemma.length <= 3 && (getWordListSize(lemma) ?? Infinity) > MAX_SHORT_WORD_LIST_SIZE;
  const lacksVowels = !/[aeiouy]/.test(lemma);
  return lemma.length === 1 || isUnlistedShortWord || lacksVowels || ROMAN_NUMERAL.test(lemma);
}

function capitalize(word: string): string {
  return word[0].toUpperCase() + word.slice(1);
}

/** Returns the spelling under which `lemma` enters the vocabulary, or null to omit it. */
function chooseSpelling(lemma: string, senses: WordSense[], zipf: number): string | null {
  if (senses.some(({ synset }) => synset.members.includes(lemma))) {
    return lemma;
  }
  const isCapitalizedWord =
    !isName(senses[0]) && senses[0].synset.members.includes(capitalize(lemma));
  return isCapitalizedWord && zipf >= MIN_CAPITALIZED_ZIPF && !isListedWord(lemma)
    ? capitalize(lemma)
    : null;
}

/** Lower is preferred among the spellings of one term. */
function getSpellingPenalty(lemma: string, senses: WordSense[]): number {
  const tagCount = computeSum(senses.map((sense) => sense.tagCount));
  const dialectPenalty = convertToAmerican(lemma) === lemma ? 0 : 100;
  return dialectPenalty + (isListedWord(lemma) ? 0 : 2) - Math.log1p(tagCount + senses.length);
}

function addSenses(
  vocabulary: Vocabulary,
  wordNet: WordNet,
  spelling: string,
  pos: WordClass,
  senses: WordSense[]
): void {
  const lemma = spelling.toLowerCase();
  const synsets = new Set(senses.map((sense) => sense.synset));
  // "re-sign" is not a spelling of "resign": variants must share a synset.
  const variant = vocabulary
    .findVariantEntries(lemma, pos)
    .find((entry) => entry.senses.some((sense) => synsets.has(sense.synset)));
  if (variant) {
    const knownSynsets = new Set(variant.senses.map((sense) => sense.synset));
    variant.senses.push(...senses.filter((sense) => !knownSynsets.has(sense.synset)));
    vocabulary.addSpelling(lemma, variant);
    return;
  }
  const entry = vocabulary.addEntry(lemma, pos);
  const americanSpelling = convertToAmerican(lemma);
  const lacksAmericanSpelling = !wordNet.sensesByLemma.has(americanSpelling);
  entry.displayText = lacksAmericanSpelling ? americanSpelling : spelling;
  if (lacksAmericanSpelling) {
    vocabulary.addSpelling(americanSpelling, entry);
  }
  entry.senses = senses;
  entry.isSuggestible = !isAbbreviation(lemma);
}

/** Adds WordNet's lemmas to `vocabulary`, without names, and pools their variant spellings. */
export function addWordNetEntries(
  vocabulary: Vocabulary,
  wordNet: WordNet,
  frequencies: WordFrequencies
): void {
  const lemmas = [...wordNet.sensesByLemma]
    .filter(([lemma]) => getQueryError(lemma) === null)
    .map(([lemma, senses]) => ({ lemma, senses, penalty: getSpellingPenalty(lemma, senses) }))
    .sort((first, second) => first.penalty - second.penalty);
  for (const { lemma, senses } of lemmas) {
    const spelling = chooseSpelling(lemma, senses, convertToZipf(getFrequency(frequencies, lemma)));
    if (spelling === null) {
      continue;
    }
    for (const pos of WORD_CLASSES) {
      const classSenses = senses.filter(
        ({ synset }) => synset.pos === pos && synset.members.includes(spelling)
      );
      if (classSenses.length > 0) {
        addSenses(vocabulary, wordNet, spelling, pos, classSenses);
      }
    }
  }
}
