import { readWordNet } from "../../lexicon/wordnet";
import {
  DICTIONARIES,
  type Dictionary,
  type DictionarySense,
  encodeSense,
  getDictionaryPath,
} from "../../tables/dictionary-table";
import { writeCompressedTable } from "../../tables/table-file";
import { addToTotal } from "../../utils/collections";
import { cleanEntry } from "./clean-entry";
import { type AttestationTest, isDingCollocation, removeFreePhrases } from "./free-phrases";
import { readRawEntries } from "./source-formats";
import { createSpaceRestorer, type SpaceRestorer } from "./space-restorer";

interface ParsedDictionary extends Dictionary {
  senses: DictionarySense[];
}

const DICTIONARIES_WITH_MISSING_SPACES = ["eng-spa", "nld-eng", "spa-eng"];
/** Dictionaries with English headwords that were collected from translated text or inverted. */
const UNEDITED_DICTIONARIES = ["eng-ara", "eng-ces", "eng-hrv", "eng-hun"];

function parseDictionary(packageDirectory: string, dictionary: Dictionary): ParsedDictionary {
  const entries = readRawEntries(packageDirectory, dictionary.name);
  return { ...dictionary, senses: entries.flatMap((entry) => cleanEntry(entry, dictionary)) };
}

/** Returns the number of languages whose dictionaries have each English term. */
function countLanguagesByTerm(dictionaries: ParsedDictionary[]): Map<string, number> {
  const languageCounts = new Map<string, number>();
  for (const language of new Set(dictionaries.map((dictionary) => dictionary.language))) {
    const terms = dictionaries
      .filter((dictionary) => dictionary.language === language)
      .flatMap(({ senses }) => senses.flatMap(({ english }) => english.map(({ text }) => text)));
    for (const term of new Set(terms)) {
      addToTotal(languageCounts, term, 1);
    }
  }
  return languageCounts;
}

function restoreEnglishSpaces(
  sense: DictionarySense,
  restoreSpaces: SpaceRestorer
): DictionarySense {
  const english = sense.english.flatMap(({ text, labels }) => {
    const restoredText = restoreSpaces(text);
    return restoredText === null ? [] : [{ text: restoredText, labels }];
  });
  return { ...sense, english };
}

function refineSenses(
  { name, direction, senses }: ParsedDictionary,
  isAttested: AttestationTest,
  restoreSpaces: SpaceRestorer
): DictionarySense[] {
  if (name === "ding") {
    return senses.filter((sense) => !isDingCollocation(sense, isAttested));
  }
  if (DICTIONARIES_WITH_MISSING_SPACES.includes(name)) {
    return senses.map((sense) => restoreEnglishSpaces(sense, restoreSpaces));
  }
  if (direction === "to-english" || UNEDITED_DICTIONARIES.includes(name)) {
    return senses.map((sense) => removeFreePhrases(sense, isAttested));
  }
  return senses;
}

function writeDictionary(name: string, senses: DictionarySense[]): void {
  const rows = senses.filter((sense) => sense.english.length > 0).map(encodeSense);
  const uniqueRows = [...new Map(rows.map((row) => [row.join("\t"), row])).values()];
  writeCompressedTable(getDictionaryPath(name), uniqueRows);
  console.log(`  ${name}: ${uniqueRows.length} senses`);
}

/** Writes one table for each dictionary of `DICTIONARIES`. */
export function importDictionaries(packageDirectory: string): void {
  const { sensesByLemma } = readWordNet();
  const dictionaries = DICTIONARIES.map((dictionary) =>
    parseDictionary(packageDirectory, dictionary)
  );
  const languageCounts = countLanguagesByTerm(
    dictionaries.filter(({ name }) => !DICTIONARIES_WITH_MISSING_SPACES.includes(name))
  );
  const restoreSpaces = createSpaceRestorer(languageCounts);
  const isAttested: AttestationTest = (term) =>
    (languageCounts.get(term) ?? 0) > 1 || sensesByLemma.has(term.toLowerCase());
  for (const dictionary of dictionaries) {
    writeDictionary(dictionary.name, refineSenses(dictionary, isAttested, restoreSpaces));
  }
}
