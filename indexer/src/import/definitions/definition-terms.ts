import { splitAlternatives, splitDefinition } from "../../evidence/gloss-links";
import type { Reading } from "../../lexicon/lemmatizer";
import { isParticle, isStopWord } from "../../lexicon/stop-words";
import type { WordClass } from "../../lexicon/wordnet";

export type ReadingsByForm = Map<string, Reading[]>;

export interface DefinitionTerms {
  /** The terms of the clauses that consist only of terms: "to evade or shun". */
  paraphrases: string[];
  /** The head of each other clause: "tent" in "a large tent". */
  genera: string[];
}

const CLAUSE_PREFIX = /^(?:an?|the|any|some|to) /;
/** A topic or a usage, not a paraphrase: "aviation: a fin". */
const TOPIC_LABEL = /^[^:;]*:/;

/** Negations that `splitDefinition` keeps, most of them in GCIDE's older wording. */
const PRIVATIVE_TEXT =
  /\b(?:(?:destitute|void|want|incapable|deprived?) of|(?:wanting|deficient|defective) in|unable to)\b[^;]*/gi;

export function isLemma(text: string, pos: WordClass, readingsByForm: ReadingsByForm): boolean {
  const readings = readingsByForm.get(text) ?? [];
  return readings.some((reading) => reading.lemma === text && reading.pos === pos);
}

/** Returns the last word of the noun phrase that starts `words`, if that word is a noun. */
function findNounHead(words: string[], readingsByForm: ReadingsByForm): string | undefined {
  let head: string | undefined;
  for (const word of words) {
    const readings = readingsByForm.get(word) ?? [];
    const isNounDominant = readings[0]?.pos === "noun";
    // A word of another class after the noun starts a modifier: "a tent raised on posts".
    if (isStopWord(word) || (head !== undefined && !isNounDominant)) {
      break;
    }
    if (isNounDominant) {
      head = readings[0].lemma;
    }
  }
  return head;
}

/** Returns the term of class `pos` that starts `words`, with its particle if it has one. */
function findLeadingHead(
  words: string[],
  pos: WordClass,
  readingsByForm: ReadingsByForm
): string | undefined {
  const [firstWord, secondWord] = words;
  const phrase = `${firstWord} ${secondWord}`;
  if (isParticle(secondWord) && isLemma(phrase, pos, readingsByForm)) {
    return phrase;
  }
  // An adjective or an adverb is no head as a participle ("covered with hair") or a modifier.
  const isModifier = secondWord !== undefined && !isStopWord(secondWord);
  const isHead = pos === "verb" || (readingsByForm.get(firstWord)?.[0].pos === pos && !isModifier);
  return isHead && isLemma(firstWord, pos, readingsByForm) ? firstWord : undefined;
}

function findGenus(
  clause: string,
  pos: WordClass,
  readingsByForm: ReadingsByForm
): string | undefined {
  const words = clause.replace(CLAUSE_PREFIX, "").match(/[a-z'-]{2,}|\ba\b/g) ?? [];
  return pos === "noun"
    ? findNounHead(words, readingsByForm)
    : findLeadingHead(words, pos, readingsByForm);
}

/** Returns the lemmas of class `pos` that `definition` uses in place of the term that it defines. */
export function findDefinitionTerms(
  definition: string,
  pos: WordClass,
  readingsByForm: ReadingsByForm
): DefinitionTerms {
  const terms: DefinitionTerms = { paraphrases: [], genera: [] };
  const affirmedText = definition.replace(TOPIC_LABEL, "").replace(PRIVATIVE_TEXT, "");
  for (const clause of splitDefinition(affirmedText)) {
    const alternatives = splitAlternatives(clause);
    if (alternatives.every((text) => isLemma(text, pos, readingsByForm))) {
      terms.paraphrases.push(...alternatives.filter((text) => !isStopWord(text)));
      continue;
    }
    const genus = findGenus(clause, pos, readingsByForm);
    if (genus !== undefined && !isStopWord(genus)) {
      terms.genera.push(genus);
    }
  }
  return terms;
}
