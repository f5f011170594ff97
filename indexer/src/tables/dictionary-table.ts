import path from "node:path";

import type { PartOfSpeech } from "@akin/contract";

import { DATA_DIRECTORY, readCompressedTable, type TableRow } from "./table-file";

export type UsageLabel =
  | "colloquial"
  | "slang"
  | "vulgar"
  | "pejorative"
  | "formal"
  | "literary"
  | "archaic"
  | "rare"
  | "technical"
  | "figurative"
  | "british"
  | "american"
  | "regional";

export interface LabelledTerm {
  text: string;
  labels: UsageLabel[];
}

/** One sense of one dictionary entry. Both term lists are non-empty and in the source's order. */
export interface DictionarySense {
  pos: PartOfSpeech | null;
  /** The order within the entry, from 0. */
  senseIndex: number;
  english: LabelledTerm[];
  foreign: LabelledTerm[];
}

export interface Dictionary {
  name: string;
  /** ISO 639-1 code of the language that is not English. */
  language: string;
  direction: "from-english" | "to-english" | "both";
}

export const DICTIONARIES: Dictionary[] = [
  { name: "ding", language: "de", direction: "both" },
  { name: "eng-ara", language: "ar", direction: "from-english" },
  { name: "eng-bul", language: "bg", direction: "from-english" },
  { name: "eng-ces", language: "cs", direction: "from-english" },
  { name: "eng-ell", language: "el", direction: "from-english" },
  { name: "eng-fin", language: "fi", direction: "from-english" },
  { name: "eng-fra", language: "fr", direction: "from-english" },
  { name: "eng-hin", language: "hi", direction: "from-english" },
  { name: "eng-hrv", language: "hr", direction: "from-english" },
  { name: "eng-hun", language: "hu", direction: "from-english" },
  { name: "eng-ind", language: "id", direction: "from-english" },
  { name: "eng-ita", language: "it", direction: "from-english" },
  { name: "eng-jpn", language: "ja", direction: "from-english" },
  { name: "eng-lit", language: "lt", direction: "from-english" },
  { name: "eng-nld", language: "nl", direction: "from-english" },
  { name: "eng-nor", language: "no", direction: "from-english" },
  { name: "eng-pol", language: "pl", direction: "from-english" },
  { name: "eng-por", language: "pt", direction: "from-english" },
  { name: "eng-rus", language: "ru", direction: "from-english" },
  { name: "eng-spa", language: "es", direction: "from-english" },
  { name: "eng-swe", language: "sv", direction: "from-english" },
  { name: "eng-tur", language: "tr", direction: "from-english" },
  { name: "ell-eng", language: "el", direction: "to-english" },
  { name: "epo-eng", language: "eo", direction: "to-english" },
  { name: "fin-eng", language: "fi", direction: "to-english" },
  { name: "fra-eng", language: "fr", direction: "to-english" },
  { name: "ita-eng", language: "it", direction: "to-english" },
  { name: "jpn-eng", language: "ja", direction: "to-english" },
  { name: "nld-eng", language: "nl", direction: "to-english" },
  { name: "pol-eng", language: "pl", direction: "to-english" },
  { name: "por-eng", language: "pt", direction: "to-english" },
  { name: "spa-eng", language: "es", direction: "to-english" },
  { name: "swe-eng", language: "sv", direction: "to-english" },
];

const TERM_SEPARATOR = "|";
const LABEL_SEPARATOR = ";";
// Most terms have no label; sharing one array saves an allocation for each of them.
const NO_LABELS: UsageLabel[] = [];
Object.freeze(NO_LABELS);

function encodeTerms(terms: LabelledTerm[]): string {
  return terms
    .map(({ text, labels }) => [text, ...labels].join(LABEL_SEPARATOR))
    .join(TERM_SEPARATOR);
}

function decodeTerm(encodedTerm: string): LabelledTerm {
  if (!encodedTerm.includes(LABEL_SEPARATOR)) {
    return { text: encodedTerm, labels: NO_LABELS };
  }
  const [text, ...labels] = encodedTerm.split(LABEL_SEPARATOR);
  return { text, labels: labels as UsageLabel[] };
}

export function encodeSense({ english, pos, senseIndex, foreign }: DictionarySense): TableRow {
  return [encodeTerms(english), pos ?? "", String(senseIndex), encodeTerms(foreign)];
}

export function decodeSense([english, pos, senseIndex, foreign]: TableRow): DictionarySense {
  return {
    pos: pos === "" ? null : (pos as PartOfSpeech),
    senseIndex: Number(senseIndex),
    english: english.split(TERM_SEPARATOR).map(decodeTerm),
    foreign: foreign.split(TERM_SEPARATOR).map(decodeTerm),
  };
}

export function getDictionaryPath(name: string): string {
  return path.join(DATA_DIRECTORY, "dictionaries", `${name}.tsv.br`);
}

/** Returns the senses of the dictionary `name` of `DICTIONARIES`, sorted by English terms. */
export function readDictionary(name: string): DictionarySense[] {
  return readCompressedTable(getDictionaryPath(name)).map(decodeSense);
}
