import type { Reading } from "../lexicon/lemmatizer";
import { WORD_CLASSES, type WordClass } from "../lexicon/wordnet";
import { ALIGNMENT_LANGUAGES, readAlignments } from "../tables/alignment-table";
import { DICTIONARIES, type DictionarySense, readDictionary } from "../tables/dictionary-table";
import { addToTotal, appendToList, findMaximum } from "../utils/collections";
import { getOrderWeight } from "../utils/order-weight";
import { countLabels, type SourceTerm, SourceTerms } from "./source-terms";

export interface PivotMember {
  term: SourceTerm;
  pos: WordClass | null;
  weight: number;
}

/** The English terms that translate one foreign word, or that one dictionary sense lists. */
export type PivotWord = PivotMember[];

/** Each source has one list of pivot words a language. */
export interface PivotSources {
  terms: SourceTerms;
  dictionaryWords: PivotWord[][];
  dictionarySenses: PivotWord[][];
  alignedWords: PivotWord[][];
}

const SENSE_ORDER_DECAY = 0.25;
const TERM_ORDER_DECAY = 0.2;

/** Gives each member without a word class the class that the whole group most likely has. */
function inferWordClasses(members: PivotWord): PivotWord {
  if (members.every((member) => member.pos !== null)) {
    return members;
  }
  const votes = new Map<WordClass, number>();
  for (const { term, pos, weight } of members) {
    const readings = pos === null ? term.readings : [{ pos, tagCount: 0 }];
    const total = readings.reduce((sum, reading) => sum + Math.sqrt(reading.tagCount + 1), 0);
    for (const reading of readings) {
      addToTotal(votes, reading.pos, (weight * Math.sqrt(reading.tagCount + 1)) / total);
    }
  }
  const likeliestClass = findMaximum(votes, ([, vote]) => vote)?.[0] ?? null;
  for (const member of members) {
    member.pos ??= likeliestClass;
  }
  return members;
}

/** Returns the lowercase English terms of `sense`, and counts their labels. */
function collectEnglishMembers(sense: DictionarySense, terms: SourceTerms): PivotMember[] {
  const pos = WORD_CLASSES.find((wordClass) => wordClass === sense.pos) ?? null;
  const senseWeight = getOrderWeight(sense.senseIndex, SENSE_ORDER_DECAY);
  return sense.english
    .filter(({ text }) => text === text.toLowerCase())
    .map(({ text, labels }, index) => {
      const term = terms.findOrAddTerm(text);
      term.senseCount++;
      countLabels(term.directLabelCounts, labels);
      countLabels(term.foreignLabelCounts, sense.foreign[0].labels);
      return { term, pos, weight: senseWeight * getOrderWeight(index, TERM_ORDER_DECAY) };
    });
}

function addDictionaryLanguage(sources: PivotSources, language: string): void {
  const membersByForeignWord = new Map<string, PivotMember[]>();
  const senseLists: PivotWord[] = [];
  for (const { name } of DICTIONARIES.filter((dictionary) => dictionary.language === language)) {
    for (const sense of readDictionary(name)) {
      const members = sense.pos === "other" ? [] : collectEnglishMembers(sense, sources.terms);
      sense.foreign.forEach(({ text }, index) => {
        for (const { term, pos, weight } of members) {
          const member = { term, pos, weight: weight * getOrderWeight(index, TERM_ORDER_DECAY) };
          appendToList(membersByForeignWord, text, member);
        }
      });
      if (members.length > 1) {
        senseLists.push(inferWordClasses(members));
      }
    }
  }
  sources.dictionarySenses.push(senseLists);
  sources.dictionaryWords.push(Array.from(membersByForeignWord.values(), inferWordClasses));
}

function readAlignedWords(language: string, terms: SourceTerms): PivotWord[] {
  const membersByForeignWord = new Map<string, PivotMember[]>();
  for (const { english, foreign, linkCount } of readAlignments(language)) {
    const member = { term: terms.findOrAddTerm(english), pos: null, weight: Math.sqrt(linkCount) };
    appendToList(membersByForeignWord, foreign, member);
  }
  return Array.from(membersByForeignWord.values(), inferWordClasses);
}

export function readPivotSources(readingsByForm: Map<string, Reading[]>): PivotSources {
  const terms = new SourceTerms(readingsByForm);
  const sources: PivotSources = {
    terms,
    dictionaryWords: [],
    dictionarySenses: [],
    alignedWords: ALIGNMENT_LANGUAGES.map((language) => readAlignedWords(language, terms)),
  };
  for (const language of new Set(DICTIONARIES.map((dictionary) => dictionary.language))) {
    addDictionaryLanguage(sources, language);
  }
  return sources;
}
