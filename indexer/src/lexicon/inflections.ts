import lexicon from "wink-lexicon";

import { appendToList } from "../utils/collections";
import { isListedWord } from "./word-list";
import type { WordClass } from "./wordnet";

const IRREGULAR_LEMMAS: Record<WordClass, Record<string, string | undefined>> = {
  noun: lexicon.wnNounExceptions,
  verb: lexicon.wnVerbExceptions,
  adj: lexicon.wnAdjectiveExceptions,
  adv: {},
};

/** Shorter lemmas inflect irregularly or not at all: "us" is not the plural of "u". */
const MIN_REGULAR_LEMMA_LENGTH = 3;
const SHORT_VERB_FORMS: Record<string, string[] | undefined> = {
  be: ["being"],
  do: ["does", "doing"],
  go: ["goes", "going"],
};

const NOUN_MODIFIER_START = /^(?:of|in|on|at|for|to|with)$/;

function invertTable(lemmasByForm: Record<string, string | undefined>): Map<string, string[]> {
  const formsByLemma = new Map<string, string[]>();
  for (const [form, lemma] of Object.entries(lemmasByForm)) {
    if (lemma !== undefined && form !== lemma) {
      appendToList(formsByLemma, lemma, form);
    }
  }
  return formsByLemma;
}

const IRREGULAR_FORMS: Record<WordClass, Map<string, string[]>> = {
  noun: invertTable(IRREGULAR_LEMMAS.noun),
  verb: invertTable(IRREGULAR_LEMMAS.verb),
  adj: invertTable(IRREGULAR_LEMMAS.adj),
  adv: new Map(),
};

export function isIrregularForm(word: string, pos: WordClass): boolean {
  return IRREGULAR_LEMMAS[pos][word] !== undefined;
}

function appendS(word: string): string[] {
  if (/[^aeiou]y$/.test(word)) {
    return [`${word.slice(0, -1)}ies`];
  }
  if (/(?:[ho])$/.test(word)) {
    return [`${word}s`, `${word}es`];
  }
  return [/[sxz]$/.test(word) ? `${word}es` : `${word}s`];
}

function appendVowelSuffix(word: string, suffix: string): string[] {
  if (word.endsWith("e")) {
    const keepsFinalE = suffix === "ing" && /[eoy]e$/.test(word);
    return [keepsFinalE ? word + suffix : word.slice(0, -1) + suffix];
  }
  if (/[^aeiou]y$/.test(word) && suffix !== "ing") {
    return [`${word.slice(0, -1)}i${suffix}`];
  }
  const doubled = word + word.at(-1) + suffix;
  if (/^[^aeiou]*[aeiou][^aeiouwxy]$/.test(word)) {
    return [doubled];
  }
  return /[^aeiou][aeiou][^aeiouwxy]$/.test(word) ? [word + suffix, doubled] : [word + suffix];
}

function getRegularForms(word: string, pos: WordClass): string[] {
  if (word.length < MIN_REGULAR_LEMMA_LENGTH) {
    return (pos === "verb" && SHORT_VERB_FORMS[word]) || [];
  }
  switch (pos) {
    case "noun":
      return word.endsWith("man") ? [`${word.slice(0, -2)}en`, `${word}s`] : appendS(word);
    case "verb":
      return [
        ...appendS(word),
        ...appendVowelSuffix(word, "ed"),
        ...appendVowelSuffix(word, "ing"),
      ];
    case "adj":
      return [...appendVowelSuffix(word, "er"), ...appendVowelSuffix(word, "est")];
    case "adv":
      return [];
  }
}

function inflectWord(word: string, pos: WordClass): string[] {
  // The exception tables map false inflections ("seed", "number") to themselves.
  const regularForms = getRegularForms(word, pos).filter(
    (form) => isListedWord(form) && IRREGULAR_LEMMAS[pos][form] !== form
  );
  return [...new Set([...regularForms, ...(IRREGULAR_FORMS[pos].get(word) ?? [])])];
}

/** Returns the index of the word that inflects: "look" in "look into", "piece" in "piece of cake". */
function findHeadIndex(words: string[], pos: WordClass): number {
  if (pos === "verb") {
    return 0;
  }
  const modifierIndex = words.findIndex((word) => NOUN_MODIFIER_START.test(word));
  return modifierIndex > 0 ? modifierIndex - 1 : words.length - 1;
}

/** Returns the attested inflected forms of `lemma`, which may be a phrase, without `lemma`. */
export function getInflectedForms(lemma: string, pos: WordClass): string[] {
  const words = lemma.split(" ");
  if (words.length > 1 && pos !== "noun" && pos !== "verb") {
    return [];
  }
  const headIndex = findHeadIndex(words, pos);
  const prefixLength = words[headIndex].lastIndexOf("-") + 1;
  const prefix = words[headIndex].slice(0, prefixLength);
  return inflectWord(words[headIndex].slice(prefixLength), pos).map((form) =>
    words.with(headIndex, prefix + form).join(" ")
  );
}
