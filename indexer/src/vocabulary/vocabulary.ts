import { foldTerm, type Register } from "@akin/contract";

import { convertToAmerican } from "../lexicon/american-spelling";
import type { LexiconMeaning } from "../lexicon/register-lexicon";
import type { WordClass, WordSense } from "../lexicon/wordnet";
import { appendToList } from "../utils/collections";

/** A meaning that the register lexicon gives for an entry. */
export interface EntryMeaning extends Pick<LexiconMeaning, "register" | "scope"> {
  /** The entry ids of the plain equivalents, best first. */
  equivalentIds: readonly number[];
}

/** A term in one word class, under which all of its spellings pool their evidence. */
export interface Entry {
  id: number;
  /** The preferred spelling in lowercase: the headword. */
  term: string;
  /** The spelling shown in suggestion lists: "cliché", "Christmas". */
  displayText: string;
  pos: WordClass;
  words: string[];
  /** Empty for a term outside WordNet. */
  senses: WordSense[];
  /** The opposites of the term, in any word class. */
  antonyms: string[];
  meanings: EntryMeaning[];
  /** The register in the senses for which no source gives another. */
  register: Register;
  /** False for a term too weakly attested to suggest; it can still be looked up. */
  isSuggestible: boolean;
  /** The number of languages whose dictionaries list the term. */
  languageCount: number;
  /** Zipf frequencies of the lemma in this word class, with its inflections. */
  spokenZipf: number;
  writtenZipf: number;
  /** The share of the term's uses that are in this word class. */
  classShare: number;
}

/** The key that all spellings of `term` share, whatever their dialect, hyphens and accents. */
function getSpellingKey(term: string): string {
  return foldTerm(convertToAmerican(term));
}

export class Vocabulary {
  readonly entries: Entry[] = [];
  /** Every known spelling, preferred or not. */
  readonly entriesBySpelling = new Map<string, Entry[]>();
  private readonly entriesBySpellingKey = new Map<string, Entry[]>();

  addEntry(term: string, pos: WordClass): Entry {
    const entry: Entry = {
      id: this.entries.length,
      term,
      displayText: term,
      pos,
      words: term.split(/[ -]/),
      senses: [],
      antonyms: [],
      meanings: [],
      register: "neutral",
      isSuggestible: true,
      languageCount: 0,
      spokenZipf: 0,
      writtenZipf: 0,
      classShare: 1,
    };
    this.entries.push(entry);
    this.addSpelling(term, entry);
    appendToList(this.entriesBySpellingKey, getSpellingKey(term), entry);
    return entry;
  }

  addSpelling(spelling: string, entry: Entry): void {
    appendToList(this.entriesBySpelling, spelling, entry);
  }

  findEntries(spelling: string): Entry[] {
    return this.entriesBySpelling.get(spelling) ?? [];
  }

  findEntry(spelling: string, pos: WordClass): Entry | undefined {
    return this.entriesBySpelling.get(spelling)?.find((entry) => entry.pos === pos);
  }

  /** Returns the entries that differ from `spelling` only in dialect, separators or accents. */
  findVariantEntries(spelling: string, pos: WordClass): Entry[] {
    const entries = this.entriesBySpellingKey.get(getSpellingKey(spelling)) ?? [];
    return entries.filter((entry) => entry.pos === pos);
  }
}
