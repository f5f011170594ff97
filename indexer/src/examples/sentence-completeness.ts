import { getInflection } from "../lexicon/reading-weights";
import { isParticle } from "../lexicon/stop-words";
import type { WordClass } from "../lexicon/wordnet";
import {
  DETERMINERS,
  FINITE_AUXILIARIES,
  MODALS,
  OBJECT_PRONOUNS,
  SUBJECT_PRONOUNS,
} from "./closed-class-words";
import { getProbability, type AnalyzedToken } from "./word-readings";

const PRONOUN_SUBJECT = /^(?:I|you|he|she|it|we|they|there|let's|that's|what's)\b(?!-)/i;
/** A verb after one of these belongs to a subordinate clause: "a film that was banned". */
const SUBORDINATORS =
  /^(?:that|which|who|whom|whose|what|where|when|while|if|because|as|than|until)$/;
const PAST_AUXILIARY = /^(?:was|were|had)$/;

/** An example with more words than this is nearly always a clause. */
const MAX_PHRASE_WORD_COUNT = 9;
const MIN_CERTAIN_PROBABILITY = 0.9;
const MIN_FINITE_VERB_PROBABILITY = 0.5;
/** A following object is evidence of a verb, so a lower probability suffices. */
const MIN_TRANSITIVE_VERB_PROBABILITY = 0.2;

function getFiniteVerbProbability(token: AnalyzedToken): number {
  return getProbability(
    token,
    (reading) =>
      reading.pos === "verb" && ["past", "present"].includes(getInflection(token.word, reading))
  );
}

function canEndSubject(token: AnalyzedToken): boolean {
  const isFunctionWord =
    DETERMINERS.has(token.word) || isParticle(token.word) || token.word === "and";
  const isModifier =
    token.word !== "one" &&
    getProbability(token, ({ pos }) => pos === "adj" || pos === "adv") > MIN_CERTAIN_PROBABILITY;
  return !isFunctionWord && !isModifier && !token.hasClitic;
}

function isMainVerb(tokens: AnalyzedToken[], index: number, pos: WordClass): boolean {
  const [previous, token, next] = [tokens[index - 1], tokens[index], tokens.at(index + 1)];
  if (MODALS.has(token.word) || FINITE_AUXILIARIES.has(token.word)) {
    return previous.word !== "to" && !DETERMINERS.has(previous.word);
  }
  if (SUBJECT_PRONOUNS.has(token.word)) {
    return !token.followsSpace || index === 1;
  }
  if (!token.followsSpace || !canEndSubject(previous)) {
    return false;
  }
  const nextWord = next?.word ?? "";
  if (DETERMINERS.has(nextWord) || OBJECT_PRONOUNS.has(nextWord)) {
    return (
      !token.word.endsWith("ing") &&
      !isParticle(token.word) &&
      getProbability(token, (reading) => reading.pos === "verb") > MIN_TRANSITIVE_VERB_PROBABILITY
    );
  }
  // Without an object, a past form may be a participle: "women dressed in black". The examples of
  // adverbs are clauses as a rule, and those of adjectives are noun phrases.
  const minProbability = pos === "adv" ? 0 : MIN_FINITE_VERB_PROBABILITY;
  const isClauseLikely =
    pos !== "adj" || !isParticle(nextWord) || tokens.length > MAX_PHRASE_WORD_COUNT;
  return isClauseLikely && nextWord !== "by" && getFiniteVerbProbability(token) > minProbability;
}

/**
 * Estimates whether `example`, as WordNet writes it for a synset of class `pos`, is a complete
 * sentence rather than a phrase such as "a bald pate" or "drop a hint".
 */
export function isCompleteSentence(
  example: string,
  tokens: AnalyzedToken[],
  pos: WordClass
): boolean {
  if (PRONOUN_SUBJECT.test(example) || /[?!]$/.test(example)) {
    return true;
  }
  if (pos === "verb" && (/^[A-Z]/.test(example) || DETERMINERS.has(tokens[0].word))) {
    return true;
  }
  const startsWithVerb =
    PAST_AUXILIARY.test(tokens[0].word) ||
    tokens[0].word === "to" ||
    getProbability(tokens[0], (reading) => reading.pos === "verb") > MIN_CERTAIN_PROBABILITY;
  if (startsWithVerb && !tokens[0].word.endsWith("ing")) {
    return false;
  }
  const subordinatorIndex = tokens.findIndex(
    ({ word }, index) => index > 0 && SUBORDINATORS.test(word)
  );
  return tokens
    .slice(0, subordinatorIndex === -1 ? undefined : subordinatorIndex)
    .some((_, index) => index > 0 && isMainVerb(tokens, index, pos));
}
