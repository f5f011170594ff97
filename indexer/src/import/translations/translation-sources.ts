import { LANGUAGE_CODES } from "@akin/contract";

import { readDictdEntries } from "../dictd-file";
import { isCommonJmdictEntry, parseJmdictEntry } from "../dictionaries/jmdict-entry";
import { type BridgeDictionary, readBridgeDictionaries } from "./bridge-dictionaries";
import { type DirectLinks, readDirectLinks } from "./direct-links";

export interface TranslationSources {
  bridgeDictionaries: BridgeDictionary[];
  /** For the offered and the intermediate languages. */
  directLinksByLanguage: Map<string, DirectLinks>;
  /** The headwords of the entries that JMdict marks as common. */
  commonJapaneseWords: Set<string>;
}

function readCommonJapaneseWords(packageDirectory: string): Set<string> {
  const entries = readDictdEntries(packageDirectory, "freedict-jpn-eng").filter(
    isCommonJmdictEntry
  );
  return new Set(entries.flatMap(parseJmdictEntry).flatMap((sense) => sense.headwords));
}

export function readTranslationSources(packageDirectory: string): TranslationSources {
  const bridgeDictionaries = readBridgeDictionaries(packageDirectory);
  const languages = new Set([
    ...LANGUAGE_CODES,
    ...bridgeDictionaries.flatMap(({ sourceLanguage, targetLanguage }) => [
      sourceLanguage,
      targetLanguage,
    ]),
  ]);
  return {
    bridgeDictionaries,
    directLinksByLanguage: new Map(
      [...languages].map((language) => [language, readDirectLinks(language)])
    ),
    commonJapaneseWords: readCommonJapaneseWords(packageDirectory),
  };
}
