import type { PartOfSpeech } from "@akin/contract";

import { readDictdEntries } from "../dictd-file";
import { cleanForeignTerm } from "../dictionaries/foreign-terms";
import { parseJmdictEntry } from "../dictionaries/jmdict-entry";
import { parsePlainEntry } from "../dictionaries/plain-entry";
import type { EntryParser } from "../dictionaries/raw-sense";
import { parseWikdictEntry } from "../dictionaries/wikdict-entry";

/** A FreeDict dictionary between two languages other than English. */
export interface BridgeDictionary {
  sourceLanguage: string;
  targetLanguage: string;
  pairs: BridgePair[];
}

export interface BridgePair {
  source: string;
  target: string;
  pos: PartOfSpeech | null;
  senseIndex: number;
}

const TARGETS_BY_SOURCE = {
  deu: "bul ell fin fra ind ita nld pol por rus spa swe tur",
  ell: "bul fin fra ind ita jpn lit nld nor pol por rus spa swe",
  fin: "bul deu ell fra ind ita jpn lit nld nor pol por swe",
  fra: "bul deu ell fin ita jpn lit nld pol por rus spa swe tur",
  ita: "bul deu ell fin ind jpn lit nor pol por rus spa swe tur",
  jpn: "deu fra rus",
  nld: "bul deu ell fin fra ind ita lit pol por rus spa swe",
  pol: "bul deu ell fin fra ind ita jpn nld nor por rus spa swe tur",
  por: "deu fra spa",
  spa: "deu",
  swe: "deu ell fin fra ita jpn nld pol por spa tur",
};

const ISO_639_1_CODES: Record<string, string> = {
  bul: "bg",
  deu: "de",
  ell: "el",
  fin: "fi",
  fra: "fr",
  ind: "id",
  ita: "it",
  jpn: "ja",
  lit: "lt",
  nld: "nl",
  nor: "no",
  pol: "pl",
  por: "pt",
  rus: "ru",
  spa: "es",
  swe: "sv",
  tur: "tr",
};

const PLAIN_DICTIONARIES = [
  "deu-ita",
  "deu-nld",
  "deu-por",
  "deu-tur",
  "fra-nld",
  "ita-deu",
  "nld-deu",
  "nld-fra",
  "por-deu",
  "spa-deu",
];

function getEntryParser(name: string): EntryParser {
  if (name.startsWith("jpn-")) {
    return parseJmdictEntry;
  }
  return PLAIN_DICTIONARIES.includes(name) ? parsePlainEntry : parseWikdictEntry;
}

function readBridgeDictionary(packageDirectory: string, name: string): BridgeDictionary {
  const [sourceLanguage, targetLanguage] = name.split("-").map((code) => ISO_639_1_CODES[code]);
  const entries = readDictdEntries(packageDirectory, `freedict-${name}`).map(getEntryParser(name));
  const pairs = entries.flatMap((senses) =>
    senses.flatMap(({ headwords, translations, pos }, senseIndex) => {
      const sources = headwords.flatMap((term) => cleanForeignTerm(term, sourceLanguage));
      const targets = translations.flatMap((term) => cleanForeignTerm(term, targetLanguage));
      return sources.flatMap((source) =>
        targets.map((target) => ({ source, target, pos, senseIndex }))
      );
    })
  );
  return { sourceLanguage, targetLanguage, pairs };
}

export function readBridgeDictionaries(packageDirectory: string): BridgeDictionary[] {
  return Object.entries(TARGETS_BY_SOURCE).flatMap(([source, targets]) =>
    targets
      .split(" ")
      .map((target) => readBridgeDictionary(packageDirectory, `${source}-${target}`))
  );
}
