import { removeDiacritics } from "@akin/contract";

import { convertToAmerican } from "../lexicon/american-spelling";
import { isStopWord } from "../lexicon/stop-words";
import { isListedWord } from "../lexicon/word-list";
import { WORD_CLASSES, type WordClass } from "../lexicon/wordnet";
import type { PivotSources } from "./pivot-words";
import type { SourceTerm } from "./source-terms";
import type { Entry, Vocabulary } from "./vocabulary";

const MAX_WORD_COUNT = 7;
const VERB_FORM_SUFFIXES: Partial<Record<WordClass, RegExp>> = { noun: /ing$/, adj: /(?:ed|ing)$/ };
const MIN_VERB_FORM_LANGUAGE_COUNT = 4;

type Admission = "suggestible" | "lookup_only" | "rejected";

/** What the sources say about one dictionary term in one word class. */
export interface Attestation {
  term: Pick<SourceTerm, "text" | "readings">;
  pos: WordClass;
  languageCount: number;
  isInThesaurus: boolean;
}

/** Returns the number of languages that list each term in the word class `pos`, by term id. */
function countLanguages(sources: PivotSources, pos: WordClass): Uint8Array {
  const counts = new Uint8Array(sources.terms.termsByText.size);
  const lastLanguages = new Int8Array(counts.length).fill(-1);
  sources.dictionaryWords.forEach((pivotWords, language) => {
    for (const members of pivotWords) {
      for (const member of members) {
        if (member.pos === pos && lastLanguages[member.term.id] !== language) {
          lastLanguages[member.term.id] = language;
          counts[member.term.id]++;
        }
      }
    }
  });
  return counts;
}

/** True for a verb form that is also a word of its own: "restructuring", "tinted". */
function isLexicalizedVerbForm({ term, pos, languageCount }: Attestation): boolean {
  const hasSuffix = VERB_FORM_SUFFIXES[pos]?.test(term.text) ?? false;
  return (
    hasSuffix &&
    languageCount >= MIN_VERB_FORM_LANGUAGE_COUNT &&
    term.readings.every((reading) => reading.pos === "verb" && reading.lemma !== term.text)
  );
}

function admitWord(attestation: Attestation): Admission {
  const { term, languageCount, isInThesaurus } = attestation;
  if (isLexicalizedVerbForm(attestation)) {
    return "suggestible";
  }
  // WordNet covers the word classes of its words, so another class is an inflection or a
  // dictionary's mistake.
  if (term.readings.length > 0 || isStopWord(term.text) || term.text.length < 3) {
    return "rejected";
  }
  return languageCount >= 2 || isInThesaurus ? "suggestible" : "lookup_only";
}

function admitPhrase({ term, pos, languageCount, isInThesaurus }: Attestation): Admission {
  if (term.readings.some((reading) => reading.pos === pos || reading.lemma === term.text)) {
    return "rejected";
  }
  if (languageCount >= 3 || isInThesaurus) {
    return "suggestible";
  }
  // Noun phrases from a single dictionary are mostly technical compounds.
  return languageCount >= 2 || pos !== "noun" ? "lookup_only" : "rejected";
}

/** Decides whether a dictionary term that WordNet lacks becomes an entry. */
export function admitTerm(attestation: Attestation): Admission {
  const words = attestation.term.text.split(/[ -]/);
  const isSpelledCorrectly = words.every((word) => isListedWord(word) || isStopWord(word));
  if (!isSpelledCorrectly || words.length > MAX_WORD_COUNT) {
    return "rejected";
  }
  return words.length === 1 ? admitWord(attestation) : admitPhrase(attestation);
}

/** Returns the entry that `term` spells, and records `term` as one of its spellings. */
export function resolveSpelling(
  vocabulary: Vocabulary,
  term: string,
  pos: WordClass
): Entry | undefined {
  const entry = vocabulary.findEntry(term, pos);
  if (entry) {
    return entry;
  }
  const variant = vocabulary.findVariantEntries(term, pos).at(0);
  // "rosé" is no spelling of "rose", nor "be long" of "belong", nor "can't" of "cant".
  const isAccented = removeDiacritics(term) !== term;
  const isDistinct = isAccented
    ? isListedWord(removeDiacritics(term))
    : /^(?:be|a|to) |'/.test(term) && variant?.words.length === 1;
  if (!variant || isDistinct) {
    return undefined;
  }
  vocabulary.addSpelling(term, variant);
  if (isAccented && isListedWord(term)) {
    variant.displayText = term;
  }
  return variant;
}

function addAdmittedEntry(vocabulary: Vocabulary, attestation: Attestation): Entry | undefined {
  const { term, pos } = attestation;
  const admission = admitTerm(attestation);
  const americanTerm = convertToAmerican(term.text);
  if (admission === "rejected" || vocabulary.findEntry(americanTerm, pos)) {
    return undefined;
  }
  vocabulary.addEntry(americanTerm, pos).isSuggestible = admission === "suggestible";
  return resolveSpelling(vocabulary, term.text, pos);
}

/** Adds the well-attested dictionary terms to `vocabulary`, and counts each entry's languages. */
export function addDictionaryEntries(
  vocabulary: Vocabulary,
  sources: PivotSources,
  thesaurusTerms: Set<string>
): void {
  for (const pos of WORD_CLASSES) {
    const languageCounts = countLanguages(sources, pos);
    // The best-attested spelling of a term comes first and becomes its headword.
    const terms = [...sources.terms.termsByText.values()]
      .filter((term) => languageCounts[term.id] > 0)
      .sort((first, second) => languageCounts[second.id] - languageCounts[first.id]);
    for (const term of terms) {
      const languageCount = languageCounts[term.id];
      const isInThesaurus = thesaurusTerms.has(term.text);
      const entry =
        resolveSpelling(vocabulary, term.text, pos) ??
        addAdmittedEntry(vocabulary, { term, pos, languageCount, isInThesaurus });
      if (entry) {
        entry.languageCount = Math.max(entry.languageCount, languageCount);
      }
    }
  }
}
