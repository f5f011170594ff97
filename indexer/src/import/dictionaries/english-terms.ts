import { cleanQueryText, getQueryError, type PartOfSpeech } from "@akin/contract";

import { countWords } from "../../utils/count-words";
import { collapseSpaces, expandAlternatives, removeAnnotations } from "./term-text";

export interface EnglishTerm {
  text: string;
  /** Whether the source wrote the term with the infinitive marker "to". */
  isInfinitive: boolean;
}

const MAX_WORD_COUNT = 7;
// Ding writes abbreviations between slashes: "as soon as possible /ASAP/".
const SLASHED_ABBREVIATION = /(?<= )\/[^/ ][^/]*\/(?= |$)/g;
const PLACEHOLDER = String.raw`(?:(?:sb|sth|sy|sg|swh|smb|smth)\b\.?|so\.|s\.o\.)`;
const POSSESSIVE_PLACEHOLDER = new RegExp(
  String.raw`\b(?:${PLACEHOLDER}|someone|somebody|a person)'s`,
  "g"
);
const OBJECT_PLACEHOLDERS = new RegExp(
  String.raw`(?:(?<= )(?:to do|to be|doing) )?\b${PLACEHOLDER}(?: ?/ ?(?:doing |to do )?(?:${PLACEHOLDER}|oneself))*`,
  "g"
);
const SPELLED_OUT_OBJECT = / (?:(?:to do|doing) )?(?:someone|somebody|something|a person)(?= |$)/g;
const PREPOSITIONAL_TO =
  /^to (?:the|a|an|and|one's|my|your|his|her|its|our|their|this|that|these|some|all|no|any|what|which|whom|me|you|him|us|them)\b/;
const DETACHED_PUNCTUATION = /(?:^| )[-']|-(?: |$)/;
const RESIDUAL_MARKUP = /\b(?:etc|esp)\b|[^\p{Script=Latin} '-]/u;

function isInfinitive(text: string, pos: PartOfSpeech | null): boolean {
  const canBeVerb = pos !== "adj" && pos !== "adv" && pos !== "other";
  return canBeVerb && text.startsWith("to ") && !PREPOSITIONAL_TO.test(text);
}

/** An article is not part of a noun's dictionary form, but it is part of "a lot" or "the same". */
function removeArticle(text: string, pos: PartOfSpeech | null): string {
  const isNounPhrase = (pos === "noun" && countWords(text) > 2) || /^an? \S+ of \S/.test(text);
  return isNounPhrase ? text.replace(/^(?:a|an|the) /, "") : text;
}

function convertToDictionaryForm(phrase: string, pos: PartOfSpeech | null): EnglishTerm {
  const hasMarker = isInfinitive(phrase, pos);
  const text = hasMarker ? phrase.slice("to ".length) : phrase;
  const isVerb = hasMarker || pos === "verb";
  return {
    text: isVerb ? text.replace(SPELLED_OUT_OBJECT, "") : removeArticle(text, pos),
    isInfinitive: hasMarker,
  };
}

function isValidTerm({ text }: EnglishTerm): boolean {
  return (
    getQueryError(text) === null &&
    countWords(text) <= MAX_WORD_COUNT &&
    !DETACHED_PUNCTUATION.test(text) &&
    !RESIDUAL_MARKUP.test(text)
  );
}

/** Returns the valid dictionary forms that `rawTerm` stands for in a sense of `pos`. */
export function cleanEnglishTerm(rawTerm: string, pos: PartOfSpeech | null): EnglishTerm[] {
  const text = removeAnnotations(cleanQueryText(rawTerm))
    .replace(SLASHED_ABBREVIATION, "")
    .replace(POSSESSIVE_PLACEHOLDER, "one's")
    .replace(/\bo\.s\./g, "oneself")
    .replace(OBJECT_PLACEHOLDERS, "")
    .replace(/(?:\.\.\.|…|[!?]) *$/, "");
  return collapseSpaces(text)
    .split(/ \/ (?=to )/)
    .flatMap(expandAlternatives)
    .map((phrase) => convertToDictionaryForm(phrase, pos))
    .filter(isValidTerm);
}

/**
 * Returns the idiom that follows "be" in `term`: "under the weather" for "be under the weather".
 * Returns null for a single word, which often means something else alone ("be over", "be into"),
 * and for a complement that ends in a preposition ("be afraid of").
 */
export function getCopulaComplement(term: string): string | null {
  if (!term.startsWith("be ")) {
    return null;
  }
  const complement = term.slice("be ".length).replace(/^an? /, "");
  const isIncomplete = / (?:of|to|with|for|at|in|on|by|from|about|as|that)$/.test(complement);
  return countWords(complement) > 1 && !isIncomplete ? complement : null;
}
