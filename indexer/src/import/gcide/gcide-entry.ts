import { getQueryError, type PartOfSpeech } from "@akin/contract";

import type { UsageLabel } from "../../tables/dictionary-table";
import { mergeLabels, parseMarkers } from "../usage-labels";

export interface GcideEntry {
  term: string;
  pos: PartOfSpeech;
  /** The labels of each sense. */
  senseLabels: UsageLabel[][];
}

// "Comely \Come"ly\ (k[u^]m"l[y^]), a.": headword, syllables, pronunciation, grammar tag.
const HEADER = /^([^\\\n]+) \\[^]{1,200}?[\\),] ?\s*(n|v|a|adj|adv|p\. a|prep|conj|pron|interj)\./;
const POS_BY_TAG: Record<string, PartOfSpeech> = {
  n: "noun",
  v: "verb",
  a: "adj",
  adj: "adj",
  "p. a": "adj",
  adv: "adv",
};
export const SENSE_NUMBER = /^ {3}\d+\. /m;
// GCIDE's own abbreviation; in other sources "R." is an initial.
const RARE_MARKER = /\bR\./;

function extractBracketedLabels(text: string): UsageLabel[] {
  const annotations = text.replace(/\s+/g, " ").matchAll(/(?<=\s)\[([^[\]]{2,40})\]/g);
  return mergeLabels(
    ...[...annotations].map((match) => parseMarkers(match[1].replace(RARE_MARKER, "rare")))
  );
}

/** Quotations, notes and phrases follow the definition as paragraphs of their own. */
export function getFirstParagraph(text: string): string {
  return text.split("\n\n")[0];
}

/** Returns null if `entry` has no part of speech or its headword is not a valid query. */
export function parseGcideEntry(entry: string): GcideEntry | null {
  const header = HEADER.exec(entry);
  if (header === null || getQueryError(header[1]) !== null) {
    return null;
  }
  const [introduction, ...senses] = entry.split(SENSE_NUMBER).map(getFirstParagraph);
  const entryLabels = extractBracketedLabels(introduction);
  const senseLabels = senses.map((sense) =>
    mergeLabels(entryLabels, extractBracketedLabels(sense))
  );
  return {
    term: header[1].trim().toLowerCase(),
    pos: POS_BY_TAG[header[2]] ?? "other",
    senseLabels: senses.length > 0 ? senseLabels : [entryLabels],
  };
}
