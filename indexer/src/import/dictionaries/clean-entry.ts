import type {
  Dictionary,
  DictionarySense,
  LabelledTerm,
  UsageLabel,
} from "../../tables/dictionary-table";
import { extractLabels, mergeLabels } from "../usage-labels";
import { cleanEnglishTerm, getCopulaComplement } from "./english-terms";
import { cleanForeignTerm } from "./foreign-terms";
import type { RawSense } from "./raw-sense";

function labelTerms(rawTerms: string[], sharedLabels: UsageLabel[]): LabelledTerm[] {
  return rawTerms.map((text) => ({ text, labels: mergeLabels(sharedLabels, extractLabels(text)) }));
}

function removeDuplicates(terms: LabelledTerm[]): LabelledTerm[] {
  return terms
    .filter((term, index) => terms.findIndex(({ text }) => text === term.text) === index)
    .map(({ text, labels }) => ({ text, labels }));
}

function cleanSense(sense: RawSense, senseIndex: number, dictionary: Dictionary): DictionarySense {
  const headwords = labelTerms(sense.headwords, sense.labels);
  const translations = labelTerms(sense.translations, []);
  const [rawEnglish, rawForeign] =
    dictionary.direction === "from-english" ? [headwords, translations] : [translations, headwords];
  const english = rawEnglish.flatMap(({ text, labels }) =>
    cleanEnglishTerm(text, sense.pos).map((term) => ({ ...term, labels }))
  );
  const foreign = rawForeign.flatMap(({ text, labels }) =>
    cleanForeignTerm(text, dictionary.language).map((term) => ({ text: term, labels }))
  );
  return {
    pos: english[0]?.isInfinitive ? "verb" : sense.pos,
    senseIndex,
    english: removeDuplicates(english),
    foreign: removeDuplicates(foreign),
  };
}

/** Returns the sense of the idioms that follow "be" in `sense`, which are not verbs themselves. */
function getComplementSense(sense: DictionarySense): DictionarySense {
  const complements = sense.english.flatMap(({ text, labels }) => {
    const complement = getCopulaComplement(text);
    return complement === null ? [] : [{ text: complement, labels }];
  });
  return { ...sense, pos: null, english: removeDuplicates(complements) };
}

/** Converts the senses of one entry of `dictionary`, dropping those that lack a valid term pair. */
export function cleanEntry(rawSenses: RawSense[], dictionary: Dictionary): DictionarySense[] {
  return rawSenses
    .map((rawSense, senseIndex) => cleanSense(rawSense, senseIndex, dictionary))
    .flatMap((sense) => [sense, getComplementSense(sense)])
    .filter(({ english, foreign }) => english.length > 0 && foreign.length > 0);
}
