import type { Reading } from "../lexicon/lemmatizer";
import { isStopWord } from "../lexicon/stop-words";
import type { Synset } from "../lexicon/wordnet";
import { raiseToMaximum } from "../utils/collections";
import type { Entry, Vocabulary } from "../vocabulary/vocabulary";

/** How a definition mentions a term of its own word class. */
export const GLOSS_WEIGHTS = {
  /** A whole clause: "keep away from" in "stay clear of; keep away from". */
  clause: 1,
  /** The first such term of a clause, usually the genus. */
  genus: 0.5,
  other: 0.2,
} as const;

const MAX_PHRASE_LENGTH = 3;
/** Later words of a clause describe circumstances, not the term. */
const MAX_WORD_INDEX = 7;
const CLAUSE_PREFIX = /^(?:(?:an?|the|to|very|extremely|completely|highly) )+/;
/** What follows a negation describes the opposite of the term. */
const NEGATED_TEXT =
  /\b(?:not|no|without|lack|lacking|lacks|never|opposite|opposed|rather than|instead of|free (?:of|from)|devoid|absence|fail to|cease|neither|nor|less)\b.*/;

/** Such a clause names a topic or a usage, and no similar term. */
const RELATIONAL_CLAUSE =
  /^(?:of or|of and|(?:relating|related|pertaining|belonging) to|(?:often )?used) /;

/** Returns the lowercase clauses of `definition`, without negated text and relational clauses. */
export function splitDefinition(definition: string): string[] {
  return definition
    .toLowerCase()
    .replace(/\([^)]*\)/g, " ")
    .split(/[;:]/)
    .map((clause) => clause.replace(NEGATED_TEXT, "").replace(/\s+/g, " ").trim())
    .filter((clause) => clause !== "" && !RELATIONAL_CLAUSE.test(clause));
}

/** Returns the coordinated parts of `clause`: "evade" and "shun" for "to evade or shun". */
export function splitAlternatives(clause: string): string[] {
  return clause.split(/,? (?:or|and) |, /).map((text) => text.replace(CLAUSE_PREFIX, ""));
}

function findEntryAt(
  words: string[],
  start: number,
  synset: Synset,
  vocabulary: Vocabulary
): Entry | undefined {
  if (isStopWord(words[start]) && synset.pos === "noun") {
    return undefined;
  }
  for (let end = Math.min(start + MAX_PHRASE_LENGTH, words.length); end > start; end--) {
    const entry = vocabulary.findEntry(words.slice(start, end).join(" "), synset.pos);
    if (entry) {
      return entry;
    }
  }
  return undefined;
}

function isDominantClass(
  word: string,
  synset: Synset,
  readingsByForm: Map<string, Reading[]>
): boolean {
  return readingsByForm.get(word)?.[0].pos === synset.pos;
}

/** Returns the entries of the synset's word class that its definition mentions, with weights. */
export function findGlossLinks(
  synset: Synset,
  vocabulary: Vocabulary,
  readingsByForm: Map<string, Reading[]>
): Map<number, number> {
  const weights = new Map<number, number>();
  for (const clause of splitDefinition(synset.definition)) {
    const wholeEntries = splitAlternatives(clause).map((text) =>
      vocabulary.findEntry(text, synset.pos)
    );
    const isTermList = wholeEntries.every((entry) => entry !== undefined);
    if (isTermList) {
      wholeEntries.forEach((entry) => raiseToMaximum(weights, entry.id, GLOSS_WEIGHTS.clause));
      continue;
    }
    const words = clause.match(/[a-z'-]+/g) ?? [];
    let weight: number = GLOSS_WEIGHTS.genus;
    for (let index = 0; index < Math.min(words.length, MAX_WORD_INDEX); index++) {
      const entry = findEntryAt(words, index, synset, vocabulary);
      const isContent =
        entry !== undefined &&
        (entry.words.length > 1 ||
          (!isStopWord(entry.term) &&
            (index === 0 || isDominantClass(entry.term, synset, readingsByForm))));
      if (isContent) {
        raiseToMaximum(weights, entry.id, weight);
        index += entry.term.split(" ").length - 1;
        // Coordinated terms share the position of the first.
        if (words[index + 1] !== "or" && words[index + 1] !== "and") {
          weight = GLOSS_WEIGHTS.other;
        }
      }
    }
  }
  return weights;
}
