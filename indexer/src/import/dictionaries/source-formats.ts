import { readDictdEntries } from "../dictd-file";
import { readPackageFile } from "../package-file";
import { parseDingEntry } from "./ding-entry";
import { parseJmdictEntry } from "./jmdict-entry";
import { parsePlainEntry, parseTranslationListEntry } from "./plain-entry";
import { parsePolishEntry } from "./polish-entry";
import type { EntryParser, RawSense } from "./raw-sense";
import { parseTurkishEntry } from "./turkish-entry";
import { parseWikdictEntry } from "./wikdict-entry";

const WIKDICT_DICTIONARIES = [
  "eng-bul",
  "eng-fin",
  "eng-ind",
  "eng-jpn",
  "eng-nor",
  "ell-eng",
  "fin-eng",
  "pol-eng",
];

/** eng-ara capitalizes every headword. */
function parseArabicEntry(entry: string): RawSense[] {
  return parsePlainEntry(entry.toLowerCase());
}

const SPECIAL_PARSERS: Record<string, EntryParser> = {
  "eng-ara": parseArabicEntry,
  "eng-hun": parseTranslationListEntry,
  "eng-pol": parsePolishEntry,
  "eng-tur": parseTurkishEntry,
  "jpn-eng": parseJmdictEntry,
};

/** Returns the senses of each entry of the dictionary `name` of `DICTIONARIES`. */
export function readRawEntries(packageDirectory: string, name: string): RawSense[][] {
  if (name === "ding") {
    const content = readPackageFile(packageDirectory, "trans-de-en", "usr/share/trans/de-en");
    return content.toString("utf8").split("\n").map(parseDingEntry);
  }
  const defaultParser = WIKDICT_DICTIONARIES.includes(name) ? parseWikdictEntry : parsePlainEntry;
  return readDictdEntries(packageDirectory, `freedict-${name}`).map(
    SPECIAL_PARSERS[name] ?? defaultParser
  );
}
