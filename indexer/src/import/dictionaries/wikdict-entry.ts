import { extractLabels } from "../usage-labels";
import { parseEntryHeader } from "./entry-header";
import type { RawSense } from "./raw-sense";
import { removeSenseNumber, splitTerms } from "./term-text";

// A translation line ends in " 2." when a second definition shares its translations.
const SECOND_DEFINITION_NUMBER = / 2\.$/;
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
