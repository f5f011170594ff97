import { isParticle, isStopWord } from "../lexicon/stop-words";
import { getCommonSenses, type WordNet } from "../lexicon/wordnet";
import { ADVERBIAL_PARTICLES, OBJECT_PRONOUNS } from "./closed-class-words";
import type { PhraseMatch } from "./phrase-matcher";
import { getProbability, type AnalyzedToken } from "./word-readings";

/** A verb with more senses combines freely with prepositions: "go on a trip" is not "go on". */
const MAX_PREPOSITIONAL_VERB_SENSE_COUNT = 4;
const MIN_LIKELY_PROBABILITY = 0.5;

function isLikelyVerb(token: AnalyzedToken, verb: string): boolean {
  const probability = getProbability(token, ({ lemma, pos }) => lemma === verb && pos === "verb");
  return probability > MIN_LIKELY_PROBABILITY;
}

function hasPronounObject(match: PhraseMatch, tokens: AnalyzedToken[]): boolean {
  return (
    match.lastIndex === match.firstIndex + 2 &&
    OBJECT_PRONOUNS.has(tokens[match.firstIndex + 1].word) &&
    ADVERBIAL_PARTICLES.has(tokens[match.lastIndex].word)
  );
}

/** `match` is a verb and a particle. */
function isReliablePhrasalVerb(
  match: PhraseMatch,
  tokens: AnalyzedToken[],
  wordNet: WordNet
): boolean {
  const [verb, particle] = match.phrase.split(" ");
  if (!isLikelyVerb(tokens[match.firstIndex], verb) || isStopWord(verb)) {
    return false;
  }
  if (match.isSplit) {
    return hasPronounObject(match, tokens);
  }
  if (ADVERBIAL_PARTICLES.has(particle)) {
    return tokens[match.lastIndex + 1]?.word !== "of";
  }
  const verbSenses = getCommonSenses(wordNet, verb).filter(({ synset }) => synset.pos === "verb");
  return verbSenses.length <= MAX_PREPOSITIONAL_VERB_SENSE_COUNT;
}

/** `match` is two words other than a phrasal verb. The first may inflect only if `isVerbPhrase`. */
function isReliableCompound(
  match: PhraseMatch,
  tokens: AnalyzedToken[],
  isVerbPhrase: boolean
): boolean {
  const [firstWord, lastWord] = match.phrase.split(" ");
  const hasValidInflection = isVerbPhrase || tokens[match.firstIndex].word === firstWord;
  // "there are still a few" does not contain "be still".
  const endsInAdverb =
    firstWord === "be" &&
    getProbability(tokens[match.lastIndex], ({ pos }) => pos === "adv") > MIN_LIKELY_PROBABILITY;
  return hasValidInflection && !endsInAdverb && !isStopWord(lastWord) && !match.isSplit;
}

/** False for a coincidental match, such as "run in" in "it runs in the family". */
export function isReliablePhrase(
  match: PhraseMatch,
  tokens: AnalyzedToken[],
  wordNet: WordNet
): boolean {
  const words = match.phrase.split(" ");
  const matchedTokens = tokens.slice(match.firstIndex, match.lastIndex + 1);
  if (words[0] === "the" || matchedTokens.some((token) => token.isCapitalized)) {
    return false;
  }
  if (words.length > 2) {
    return true;
  }
  if (isParticle(words[1])) {
    return isReliablePhrasalVerb(match, tokens, wordNet);
  }
  const isVerbPhrase =
    wordNet.sensesByLemma.get(match.phrase)?.some(({ synset }) => synset.pos === "verb") ??
    isLikelyVerb(matchedTokens[0], words[0]);
  return isReliableCompound(match, tokens, isVerbPhrase);
}
