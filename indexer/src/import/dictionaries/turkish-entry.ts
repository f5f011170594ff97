import { extractLabels } from "../usage-labels";
import { parseEntryHeader } from "./entry-header";
import type { RawSense } from "./raw-sense";
import { removeAnnotations, removeSenseNumber, splitTerms } from "./term-text";

const BARE_MARKER =
  /(?<=^|[ ,])(?:(?:A\.B\.D|[İiI]ng|k\. ?dili|argo)\.?|(?:anat|ask|astr|bak|biyol|bot|coğr|çoğ|den|elek|fels|fiz|gen|geom|gram|huk|jeol|kıs|kim|leh|mak|mat|matb|mec|mim|müz|psik|tar|tıb|tic|zool)\.)(?=[ ,]|$)/g;
// "bak." (see) and "kıs." (abbreviation of) are followed by English words.
const CROSS_REFERENCE = /\((?:bak|kıs)\b/;
const SCIENTIFIC_NAME = /\((?:bot|zool)\.?\) *[A-Z][a-z]+(?: [a-z]+)?/g;
const INFINITIVE_SUFFIX = /m[ae]k$/;

/** Returns the index in `text` at which a derived word or phrase starts, or -1. */
function findRunOnIndex(text: string, headword: string): number {
  const fullStopIndex = text.search(/[.!?] *\S/);
  const headwordIndex = text.search(new RegExp(`(?<=[^,] )${headword.replace(/\W/g, ".")}`));
  const indexes = [fullStopIndex, headwordIndex].filter((index) => index >= 0);
  return indexes.length > 0 ? Math.min(...indexes) : -1;
}

/**
 * Parses an entry of FreeDict eng-tur. Derived words and phrases run on after the headword's last
 * sense and continue its numbering, so parsing stops at the first of them.
 */
export function parseTurkishEntry(entry: string): RawSense[] {
  const [headerLine, ...lines] = entry.trimEnd().split("\n");
  const { headwords } = parseEntryHeader(headerLine);
  const senses: RawSense[] = [];
  for (const line of lines) {
    const annotatedText = removeSenseNumber(line).replace(BARE_MARKER, "($&)");
    const text = removeAnnotations(annotatedText.replace(SCIENTIFIC_NAME, ""));
    const runOnIndex = findRunOnIndex(text, headwords[0] ?? "");
    const ownText = runOnIndex < 0 ? text.replace(/\.$/, "") : text.slice(0, runOnIndex);
    const translations = splitTerms(ownText);
    const prefix = /^(?:[ ,]*\([^)]*\))*/.exec(annotatedText)?.[0] ?? "";
    if (!CROSS_REFERENCE.test(prefix) && translations.length > 0) {
      const isVerb = translations.every((translation) => INFINITIVE_SUFFIX.test(translation));
      const labels = extractLabels(prefix);
      senses.push({ pos: isVerb ? "verb" : null, headwords, labels, translations });
    }
    if (runOnIndex >= 0) {
      break;
    }
  }
  return senses;
}
