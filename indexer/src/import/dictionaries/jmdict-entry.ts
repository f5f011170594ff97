import type { PartOfSpeech } from "@akin/contract";

import type { UsageLabel } from "../../tables/dictionary-table";
import { extractLabels, mergeLabels, parseMarkers } from "../usage-labels";
import { removePronunciations } from "./entry-header";
import type { RawSense } from "./raw-sense";
import { removeAnnotations, splitTerms } from "./term-text";

const KANA_NOTE = "word usually written using kana alone";
// The source has no separator between a note and the translations that follow it.
const NOTE_TEXTS = [
  KANA_NOTE,
  "yojijukugo",
  "abbreviation",
  "archaism",
  "obscure term",
  "obsolete term",
  "poetical term",
  "onomatopoeic or mimetic word",
  "colloquialism",
  "(?:manga )?slang",
  "idiomatic expression",
  String.raw`(?:honorific or respectful|polite|humble) \(\w+\) language`,
  "derogatory",
  "sensitive",
  "proverb",
  "vulgar expression or word",
  "jocular, humorous term",
  "(?:familiar|children's) language",
  "(?:fe)?male term or language",
  "male slang",
  "rare",
];
const NOTE = new RegExp(`Note: (${NOTE_TEXTS.join("|")})`, "g");

const POS_PATTERNS: [RegExp, PartOfSpeech][] = [
  [/^\((?:noun(?! or verb)|proper noun)/, "noun"],
  [/^\((?:adjectiv|`\w+' adjective|pre-noun|nouns which may|noun or verb)/, "adj"],
  [/^\(adverb/, "adv"],
  [/^\(\w+ verb/, "verb"],
  [/^\((?:interjection|conjunction|pronoun|particle)/, "other"],
];
const GRAMMAR_LINE = /^\(.*\)$/;
const COMMON_WORD_TAG = /\[(?:ichi|news|spec|gai)1\]/;
const KANA_WORD = /^[\p{Script=Hiragana}\p{Script=Katakana}ー・]+$/u;

/** Returns the part of speech on which all `grammarLines` agree, or null. */
function parseGrammarLines(grammarLines: string[]): PartOfSpeech | null {
  const [first, ...others] = grammarLines.map(
    (line) => POS_PATTERNS.find(([pattern]) => pattern.test(line))?.[1] ?? null
  );
  // Nouns that take the particle "no" are tagged as adjectives too, but are glossed as nouns.
  const isGenitiveNoun = first === "noun" && grammarLines.at(-1)?.startsWith("(nouns which may");
  return isGenitiveNoun || others.every((pos) => pos === first) ? first : null;
}

function extractSenseLabels(senseText: string): UsageLabel[] {
  const noteLabels = [...senseText.matchAll(NOTE)].map((match) => parseMarkers(match[1]));
  const fieldTags = senseText.match(/\[[^\]]*\]/g) ?? [];
  return mergeLabels(...noteLabels, ...fieldTags.map(extractLabels));
}

/** Whether JMdict marks a spelling of `entry` as a common word. */
export function isCommonJmdictEntry(entry: string): boolean {
  return COMMON_WORD_TAG.test(entry.split("\n", 1)[0]);
}

/** Parses an entry of a dictionary derived from JMdict. The headword is the usual spelling. */
export function parseJmdictEntry(entry: string): RawSense[] {
  const [headerLine, ...lines] = entry.trimEnd().split("\n");
  const spellings = splitTerms(removeAnnotations(removePronunciations(headerLine)), ",");
  const kanaSpelling = spellings.find((spelling) => KANA_WORD.test(spelling)) ?? spellings[0];
  const senseTexts = lines.join("\n").split(/^\d+\.(?: |$)/m);
  const senses: RawSense[] = [];
  // A sense without grammar lines has the part of speech of the sense before it.
  let pos: PartOfSpeech | null = null;
  for (const senseText of senseTexts.filter((text) => text !== "")) {
    const senseLines = senseText.trim().split(/\s*\n\s*/);
    const translationText = (senseLines.pop() ?? "").replace(NOTE, "");
    const grammarLines = senseLines.filter((line) => GRAMMAR_LINE.test(line) && /[a-z]/.test(line));
    if (grammarLines.length > 0) {
      pos = parseGrammarLines(grammarLines);
    }
    senses.push({
      pos,
      headwords: [senseText.includes(KANA_NOTE) ? kanaSpelling : spellings[0]],
      labels: extractSenseLabels(senseText),
      translations: splitTerms(translationText, ","),
    });
  }
  return senses;
}
