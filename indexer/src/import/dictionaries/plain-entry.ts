import { extractLabels } from "../usage-labels";
import { parseEntryHeader } from "./entry-header";
import type { RawSense } from "./raw-sense";
import { removeSenseNumber, splitTerms } from "./term-text";

// Examples, notes and cross-references are indented by at least two spaces.
const SENSE_LINE = /^ ?\S/;
const LEADING_ANNOTATIONS = /^(?:\s*(?:\[[^\]]*\]|\([^)]*\)))*/;

/** Parses a FreeDict entry that has one line of translations for each sense. */
export function parsePlainEntry(entry: string): RawSense[] {
  const [headerLine, ...lines] = entry.split("\n");
  const header = parseEntryHeader(headerLine);
  return lines
    .filter((line) => SENSE_LINE.test(line))
    .map((line) => {
      const text = removeSenseNumber(line);
      const translationText = text.replace(LEADING_ANNOTATIONS, "");
      const labels = extractLabels(text.slice(0, text.length - translationText.length));
      return { ...header, labels, translations: splitTerms(translationText) };
    });
}

/** Parses a plain entry whose numbered lines are single translations and not senses. */
export function parseTranslationListEntry(entry: string): RawSense[] {
  const senses = parsePlainEntry(entry);
  const translations = senses.flatMap((sense) => sense.translations);
  return senses.slice(0, 1).map((sense) => ({ ...sense, translations }));
}
