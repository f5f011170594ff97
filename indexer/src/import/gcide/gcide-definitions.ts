import type { DefinedTerm } from "../definitions/defined-term";
import { getFirstParagraph, parseGcideEntry, SENSE_NUMBER } from "./gcide-entry";

// Syllables, pronunciation and grammar tag; the tag can have a second part, as in "v. t.".
const HEADER_TEXT = /^.*\\.*?\b(?:n|v|a|adj|adv)\.(?:,? ?(?:&|(?:[tina]|pl|adv|sing)\.))*[;,]?/;
const INNERMOST_BRACKETS = /\[[^[\]]*\]/g;
/** The start of an example, a quotation, a remark or a cross-reference. */
const TRAILING_TEXT = /(?:\bas,|"|--|\b(?:See|Cf|Called also|Also called|Opposite|Contrasted)\b).*/;
const CLAUSE_QUALIFIER =
  /\b(?:hence|also|especially|esp\.|specifically|specif\.|figuratively|fig\.)[,:]? /gi;
const SYNONYM_PARAGRAPH = /^ {3}Syn: ((?:.+\n?)+)/gm;

function removeBrackets(text: string): string {
  const reducedText = text.replace(INNERMOST_BRACKETS, "");
  return reducedText === text ? text : removeBrackets(reducedText);
}

function normalizeParagraph(paragraph: string): string {
  return removeBrackets(paragraph).replace(/[{}]/g, "").replace(/\s+/g, " ").trim();
}

/** Returns the first sentence of the definition in `paragraph`. */
function extractDefinition(paragraph: string): string {
  return normalizeParagraph(paragraph)
    .replace(HEADER_TEXT, "")
    .replace(/\([^)]*\)/g, "")
    .replace(TRAILING_TEXT, "")
    .replace(CLAUSE_QUALIFIER, "")
    .replace(/\..*/, "")
    .replace(/^[ ;,]+|[ ;,]+$/g, "");
}

function extractSynonyms(entry: string): string[] {
  return [...entry.matchAll(SYNONYM_PARAGRAPH)]
    .flatMap((match) => extractDefinition(match[1]).toLowerCase().split(/[;,] /))
    .map((synonym) => synonym.replace(/^to /, ""))
    .filter((synonym) => synonym !== "");
}

/** Returns the senses of `entry` that are not archaic, or null if `parseGcideEntry` rejects it. */
export function parseGcideDefinitions(entry: string): DefinedTerm | null {
  const parsedEntry = parseGcideEntry(entry);
  if (parsedEntry === null) {
    return null;
  }
  const { term, pos, senseLabels } = parsedEntry;
  const [introduction, ...senses] = entry.split(SENSE_NUMBER).map(getFirstParagraph);
  const definitions = (senses.length > 0 ? senses : [introduction])
    .filter((_, senseIndex) => !senseLabels[senseIndex].includes("archaic"))
    .map(extractDefinition);
  return { term, pos, definitions, synonyms: definitions.length > 0 ? extractSynonyms(entry) : [] };
}
