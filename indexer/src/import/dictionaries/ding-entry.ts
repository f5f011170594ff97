import type { PartOfSpeech } from "@akin/contract";

import { extractLabels } from "../usage-labels";
import { parsePosTag } from "./entry-header";
import type { RawSense } from "./raw-sense";
import { removeAnnotations, splitTerms } from "./term-text";

/** The German and English text at the same index between "|" separators. */
interface Segment {
  german: string;
  english: string;
}

const SENTENCE = /^["“‘']?[A-Z].*(?:[!?]|(?<!\b(?:sb|sth|etc))\.)["”’']?$/;
const PRONOUN_SUBJECT = /^(?:I|you|he|she|it|we|they|there)[ /’']/;
const SINGULAR_NOUN_TAG = /\{[mfn][,}]/;

function findPos({ german, english }: Segment): PartOfSpeech | null {
  const tags = [...`${german} ${english}`.matchAll(/\{([^}]*)\}/g)];
  return tags.map((match) => parsePosTag(match[1])).find((pos) => pos !== null) ?? null;
}

function getFirstTerm(text: string): string {
  return splitTerms(removeAnnotations(text), ";")[0] ?? "";
}

function isPlural(segment: Segment, previous: Segment): boolean {
  const singular = getFirstTerm(previous.english);
  const term = getFirstTerm(segment.english);
  const isTaggedPlural = segment.german.includes("{pl}") && !SINGULAR_NOUN_TAG.test(segment.german);
  return isTaggedPlural || term === `${singular}s` || term === `${singular}es`;
}

function isSuperlative(segment: Segment | undefined): boolean {
  return segment !== undefined && /^am \S+[sß]ten$/.test(getFirstTerm(segment.german));
}

/** Whether the segment at `index` is a plural, comparative, superlative or conjugated form. */
function isInflectedForm(segments: Segment[], index: number): boolean {
  if (index === 0) {
    return false;
  }
  const segment = segments[index];
  const isComparison = isSuperlative(segment) || isSuperlative(segments[index + 1]);
  if (isComparison || isPlural(segment, segments[index - 1])) {
    return true;
  }
  const firstTerm = getFirstTerm(segment.english);
  if (firstTerm.startsWith("to ") || findPos(segment) !== null) {
    return false;
  }
  const followsVerb =
    getFirstTerm(segments[0].english).startsWith("to ") ||
    segments.slice(0, index).some((previous) => findPos(previous) === "verb");
  return followsVerb || PRONOUN_SUBJECT.test(firstTerm);
}

function parseSegment(segment: Segment): RawSense {
  const headwords = splitTerms(segment.german, ";");
  // A subject field is written once, after the last synonym.
  const labels = extractLabels(headwords.at(-1) ?? "").filter((label) => label === "technical");
  const translations = splitTerms(segment.english, ";").filter(
    (term) => !SENTENCE.test(removeAnnotations(term))
  );
  return { pos: findPos(segment), headwords, labels, translations };
}

/** Parses a line of Ding's de-en file. The headwords are German. */
export function parseDingEntry(line: string): RawSense[] {
  const [germanTexts, englishTexts] = line.split(" :: ").map((side) => side.split(" | "));
  if (line.startsWith("#") || germanTexts.length !== englishTexts?.length) {
    return [];
  }
  const segments = germanTexts.map((german, index) => ({ german, english: englishTexts[index] }));
  return segments
    .filter((_, index) => !isInflectedForm(segments, index))
    .map(parseSegment)
    .filter((sense) => sense.translations.length > 0);
}
