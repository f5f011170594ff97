import type { PartOfSpeech } from "@akin/contract";

import { splitTerms } from "./term-text";

export interface EntryHeader {
  headwords: string[];
  pos: PartOfSpeech | null;
}

const TAG_PATTERNS: [RegExp, PartOfSpeech][] = [
  [/^(?:n|s|pn|m|f|pl|n comp)$/, "noun"],
  [/^(?:v|vt|vi|vr|vti|v phras|phrv[ti]?)$/, "verb"],
  [/^(?:a|adj)$/, "adj"],
  [/^adv$/, "adv"],
  [/^(?:idm|idiom|phraseologicalunit|proverb)$/, "phrase"],
  [/^(?:conj|prep|prp|postp|pron|ppron|det|art|inter|particle)|pron(?:oun)?$/, "other"],
];

// Pronunciations are written /a/, //a// or /[a]/, after a space.
const PRONUNCIATION = / \/{1,2}[^/]+\/{1,2}(?=[ ,]|$)/g;

/** Maps a grammar tag such as "n, masc" or "V Phras" to its part of speech. */
export function parsePosTag(tag: string): PartOfSpeech | null {
  const category = tag.split(/[,;]/)[0].trim().toLowerCase();
  return TAG_PATTERNS.find(([pattern]) => pattern.test(category))?.[1] ?? null;
}

export function removePronunciations(text: string): string {
  return text.replace(PRONUNCIATION, "");
}

/** Parses the first line of a FreeDict entry: "colour, color /ˈkʌlə/ <n>". */
export function parseEntryHeader(line: string): EntryHeader {
  const tag = /<([^<>]*)>\s*$/.exec(line);
  const headwordText = removePronunciations(line.slice(0, tag?.index));
  return { headwords: splitTerms(headwordText, ","), pos: tag ? parsePosTag(tag[1]) : null };
}
