import { getFrequency, readWordFrequencies, type WordFrequencies } from "../../lexicon/frequencies";
import { buildReadingsByForm } from "../../lexicon/lemmatizer";
import { readWordNet } from "../../lexicon/wordnet";
import { writeDefinitionLinks } from "../../tables/definition-link-table";
import { readDictdEntries } from "../dictd-file";
import { parseWikdictDefinitions } from "../dictionaries/wikdict-entry";
import { parseGcideDefinitions } from "../gcide/gcide-definitions";
import { linkDefinitions } from "./link-definitions";

const WIKTIONARY_DICTIONARIES = ["eng-bul", "eng-fin", "eng-ind", "eng-jpn", "eng-nor"];
/** In occurrences per billion words. Rarer headwords are omitted to limit the table's size. */
const MIN_WORD_FREQUENCY = 12;

function isCommonHeadword(headword: string, frequencies: WordFrequencies): boolean {
  const words = headword.split(/[ -]/);
  return words.every((word) => getFrequency(frequencies, word) >= MIN_WORD_FREQUENCY);
}

export function importDefinitionLinks(packageDirectory: string): void {
  const frequencies = readWordFrequencies();
  const readingsByForm = buildReadingsByForm(readWordNet());
  const gcideEntries = readDictdEntries(packageDirectory, "gcide")
    .map(parseGcideDefinitions)
    .filter((entry) => entry !== null);
  const wiktionaryEntries = WIKTIONARY_DICTIONARIES.flatMap((name) =>
    readDictdEntries(packageDirectory, `freedict-${name}`)
  )
    .map(parseWikdictDefinitions)
    .filter((entry) => entry !== null);
  const links = [
    ...linkDefinitions(gcideEntries, "gcide", readingsByForm),
    ...linkDefinitions(wiktionaryEntries, "wiktionary", readingsByForm),
  ].filter(({ headword }) => isCommonHeadword(headword, frequencies));
  writeDefinitionLinks(links);
  console.log(`  definition-links: ${links.length} rows`);
}
