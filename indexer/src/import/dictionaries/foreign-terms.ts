import { cleanQueryText } from "@akin/contract";

import { countWords } from "../../utils/count-words";
import { collapseSpaces, expandAlternatives, removeAnnotations } from "./term-text";

const MAX_WORD_COUNT = 7;
const MAX_LENGTH = 60;
const VALID_TERM = /^[\p{L}'][\p{L}\p{M} '・-]*(?<!-)$/u;
const WIKI_LINK = /\[\[(?:[^\]|]*\|)?([^\]]*)\]\]/g;

const GERMAN_PLACEHOLDER = String.raw`(?:etw|jdn|jdm|jds|jd)\.`;
const GERMAN_PREPOSITION =
  "(?:an|auf|aus|bei|durch|für|gegen|gegenüber|in|mit|nach|ohne|über|um|unter|von|vor|zu)";
const GERMAN_OBJECT = new RegExp(
  String.raw`(?<=^| )(?:${GERMAN_PREPOSITION}[ /])*${GERMAN_PLACEHOLDER}(?:/(?:${GERMAN_PREPOSITION} )?(?:${GERMAN_PLACEHOLDER}|sich|einer Sache))*`,
  "g"
);

function removeStressMarks(text: string): string {
  return text.replace(/[\u0300\u0301]/g, "");
}

/** Repairs of the sources' spelling conventions, by ISO 639-1 code. */
const SPELLING_REPAIRS: Record<string, (text: string) => string> = {
  ar: (text) => text.replace(/[\u064B-\u0652]/g, ""),
  bg: removeStressMarks,
  de: (text) => text.replace(/ \/[^/ ][^/]*\/(?= |$)/g, "").replace(GERMAN_OBJECT, ""),
  hi: (text) => text.replace(/[~_]/g, " "),
  hu: (text) => text.replaceAll("ô", "ő").replaceAll("û", "ű"),
  nl: (text) => text.replaceAll("ĳ", "ij").replaceAll("Ĳ", "IJ"),
  ru: removeStressMarks,
};

/** Returns the markup-free terms that `rawTerm` stands for in `language`, an ISO 639-1 code. */
export function cleanForeignTerm(rawTerm: string, language: string): string[] {
  const text = removeAnnotations(cleanQueryText(rawTerm).replace(WIKI_LINK, "$1"));
  const repairedText = SPELLING_REPAIRS[language]?.(text) ?? text;
  return expandAlternatives(collapseSpaces(repairedText.replace(/^[¡¿]|[!?]$/g, ""))).filter(
    (term) =>
      VALID_TERM.test(term) && countWords(term) <= MAX_WORD_COUNT && term.length <= MAX_LENGTH
  );
}
