import type { UsageLabel } from "../../tables/dictionary-table";
import { extractLabels, mergeLabels } from "../usage-labels";
import {
  type EntryHeader,
  parseEntryHeader,
  parsePosTag,
  removePronunciations,
} from "./entry-header";
import type { RawSense } from "./raw-sense";
import { removeAnnotations, splitTerms } from "./term-text";

/** The part of an entry under one Roman numeral. */
interface Section extends EntryHeader {
  labels: UsageLabel[];
}

// "III.  <V Phras>bump into  [nieform]  1.  wpadać": numeral, tag, own headword, rest of the line.
const SECTION_START = /^(?:[IVX]+\.|(?= *<)) *(?:<([^>]*)>(\S.*?(?= {2}|$))?)?(.*)$/;
const SENSE_NUMBER = /(?:^| )\d+\.(?: |$)/;
const SUBSENSE_LETTER = /(?:^| )[a-h]\.(?: |$)/;
const PHRASE_TRANSLATION_PREFIX = " - ";
const EXAMPLE_LINE = /^ +"/;

function extractPolishLabels(text: string): UsageLabel[] {
  // "[lit]" means "literary" here and "literature" in other sources.
  return extractLabels(text.replace(/\blit\]/, "literary]"));
}

function parseSectionStart(match: RegExpExecArray, header: EntryHeader): Section {
  const [, tag, ownHeadwords, remainder] = match;
  const numberIndex = remainder.search(SENSE_NUMBER);
  return {
    pos: tag === undefined ? header.pos : parsePosTag(tag),
    headwords: ownHeadwords ? splitTerms(removePronunciations(ownHeadwords)) : header.headwords,
    labels: numberIndex < 0 ? [] : extractPolishLabels(remainder.slice(0, numberIndex)),
  };
}

function parseSense(section: Section, line: string, nextLine: string): RawSense {
  const labels = mergeLabels(section.labels, extractPolishLabels(line.replace(/\([^)]*\)/g, "")));
  const text = removeAnnotations(removePronunciations(line))
    .replace(SENSE_NUMBER, "")
    .replace(SUBSENSE_LETTER, "");
  if (!nextLine.startsWith(PHRASE_TRANSLATION_PREFIX)) {
    return { ...section, labels, translations: splitTerms(text) };
  }
  const translations = splitTerms(nextLine.slice(PHRASE_TRANSLATION_PREFIX.length));
  return { pos: null, headwords: splitTerms(text), labels, translations };
}

/** Parses an entry of FreeDict eng-pol, with its phrasal verbs, compounds and idioms. */
export function parsePolishEntry(entry: string): RawSense[] {
  const [headerLine, ...lines] = entry.trimEnd().split("\n");
  const header = parseEntryHeader(headerLine);
  let section: Section = { ...header, labels: [] };
  const senses: RawSense[] = [];
  for (const [lineIndex, line] of lines.entries()) {
    if (EXAMPLE_LINE.test(line) || line.startsWith(PHRASE_TRANSLATION_PREFIX)) {
      continue;
    }
    const sectionStart = SECTION_START.exec(line);
    if (sectionStart) {
      section = parseSectionStart(sectionStart, header);
    }
    senses.push(parseSense(section, sectionStart?.[3] ?? line, lines[lineIndex + 1] ?? ""));
  }
  return senses.filter((sense) => sense.translations.length > 0);
}
