import type { DefinedTerm } from "../definitions/defined-term";
import { extractLabels } from "../usage-labels";
import { parseEntryHeader } from "./entry-header";
import type { RawSense } from "./raw-sense";
import { removeSenseNumber, splitTerms } from "./term-text";

// A translation line ends in " 2." when a second definition shares its translations.
const SECOND_DEFINITION_NUMBER = / 2\.$/;
const DEFINITION_NUMBER_LINE = /^ \d+\.$/;
const LEADING_PARENTHESES = /^(?:\([^)]*\) ?)*/;

function findTranslationLineIndexes(lines: string[]): number[] {
  if (!lines[0].startsWith("1. ")) {
    return [0];
  }
  const lineIndexes: number[] = [];
  for (const [lineIndex, line] of lines.entries()) {
    if (line.startsWith(`${lineIndexes.length + 1}. `)) {
      lineIndexes.push(lineIndex);
    }
  }
  return lineIndexes;
}

/** Parses a WikDict entry, in which definitions follow each line of translations. */
export function parseWikdictEntry(entry: string): RawSense[] {
  const [headerLine, ...lines] = entry.split("\n");
  const header = parseEntryHeader(headerLine);
  // A comma in a WikDict headword is part of a proverb, not a separator.
  if (header.headwords.length !== 1 || lines.length === 0) {
    return [];
  }
  return findTranslationLineIndexes(lines).map((lineIndex) => {
    const text = removeSenseNumber(lines[lineIndex]).replace(SECOND_DEFINITION_NUMBER, "");
    const definition = lines[lineIndex + 1] ?? "";
    const labels = extractLabels(LEADING_PARENTHESES.exec(definition)?.[0] ?? "");
    return { ...header, labels, translations: splitTerms(text) };
  });
}

/** Returns the definitions of a WikDict entry, or null unless it has one headword and a tag. */
export function parseWikdictDefinitions(entry: string): DefinedTerm | null {
  const [headerLine, ...lines] = entry.trimEnd().split("\n");
  const { headwords, pos } = parseEntryHeader(headerLine);
  if (headwords.length !== 1 || pos === null || lines.length === 0) {
    return null;
  }
  const translationLineIndexes = findTranslationLineIndexes(lines);
  const definitions = lines.filter(
    (line, lineIndex) =>
      !translationLineIndexes.includes(lineIndex) && !DEFINITION_NUMBER_LINE.test(line)
  );
  return { term: headwords[0], pos, definitions, synonyms: [] };
}
