import { foldTerm } from "@akin/contract";

import { getInflectedForms, isIrregularForm } from "../lexicon/inflections";
import type { Candidate } from "../ranking/candidates";
import { raiseToMaximum } from "../utils/collections";
import { memoize } from "../utils/memoize";
import type { Entry } from "../vocabulary/vocabulary";

const TRAILING_PREPOSITION = / (?:of|with|from|to|on|upon|for|into|at|against)$/;

/** Sounds that English spells in more than one way. */
const SPELLING_ALTERNATIONS: [RegExp, string][] = [
  [/ph/g, "f"],
  [/ough|ow/g, "o"],
  [/ck|que|ch|[kq]/g, "c"],
  [/z/g, "s"],
  [/re$/, "er"],
  [/(?<=.)e$/, ""],
  [/h/g, ""],
  [/[aeiouy]+/g, "a"],
  [/(.)\1/g, "$1"],
];

function reduceSpelling(term: string): string {
  return SPELLING_ALTERNATIONS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    foldTerm(term)
  );
}

const getReducedSpelling = memoize((entry: Entry) => reduceSpelling(entry.term));

function countSharedSenses(first: Entry, second: Entry): number {
  return first.senses.filter(({ synset }) => second.senses.some((sense) => sense.synset === synset))
    .length;
}

/**
 * True for two spellings of one word that the vocabulary keeps apart: "adviser" and "advisor",
 * "enquire" and "inquire". They sound alike, and the rarer one has few senses of its own.
 */
export function areSpellingVariants(first: Entry, second: Entry): boolean {
  if (getReducedSpelling(first) !== getReducedSpelling(second)) {
    return false;
  }
  const senseCount = Math.min(first.senses.length, second.senses.length);
  return senseCount === 0 || countSharedSenses(first, second) > senseCount / 2;
}

const getEntryInflections = memoize((entry: Entry) => getInflectedForms(entry.term, entry.pos));

function isInflectionOf(form: Entry, lemma: Entry): boolean {
  const isPossible =
    form.term.startsWith(lemma.term.slice(0, 2)) || isIrregularForm(form.words[0], form.pos);
  return isPossible && getEntryInflections(lemma).includes(form.term);
}

export function areInflections(first: Entry, second: Entry): boolean {
  return isInflectionOf(first, second) || isInflectionOf(second, first);
}

/** True if the words of `part` occur in `whole`, in order and adjacent. */
export function isPartOf(part: Entry, whole: Entry): boolean {
  return (
    part.words.length < whole.words.length &&
    whole.words.some((_, start) =>
      part.words.every((word, index) => word === whole.words[start + index])
    )
  );
}

/**
 * Returns the verbs that match the headword only together with a preposition: "dispose" when
 * "dispose of" is the more strongly linked candidate.
 */
export function findTruncatedVerbs(candidates: Candidate[]): Set<Entry> {
  const phraseStrengths = new Map<string, number>();
  for (const { entry, directStrength } of candidates) {
    if (entry.pos === "verb" && TRAILING_PREPOSITION.test(entry.term)) {
      const verb = entry.term.replace(TRAILING_PREPOSITION, "");
      raiseToMaximum(phraseStrengths, verb, directStrength);
    }
  }
  const truncated = candidates.filter(
    ({ entry, directStrength }) => directStrength < (phraseStrengths.get(entry.term) ?? 0)
  );
  return new Set(truncated.map(({ entry }) => entry));
}

/** Keeps the first of each set of spelling variants in `items`. */
export function removeSecondSpellings<Item extends { candidate: Candidate }>(
  items: Item[]
): Item[] {
  const entriesBySpelling = new Map<string, Entry>();
  return items.filter(({ candidate: { entry } }) => {
    const spelling = getReducedSpelling(entry);
    const earlierEntry = entriesBySpelling.get(spelling);
    entriesBySpelling.set(spelling, earlierEntry ?? entry);
    return !earlierEntry || !areSpellingVariants(earlierEntry, entry);
  });
}
