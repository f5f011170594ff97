import { isParticle, isStopWord } from "../lexicon/stop-words";
import { getCommonSenses, type Synset, type WordNet } from "../lexicon/wordnet";
import { findMaximum } from "../utils/collections";
import { hasPronounObject, type PhraseMatch } from "./phrase-matcher";
import { ADVERBIAL_PARTICLES } from "./word-classes";
import { findCertainLemma, getProbability, type AnalyzedToken } from "./word-readings";

/** A verb with more senses combines freely with prepositions: "go on a trip" is not "go on". */
const MAX_PREPOSITIONAL_VERB_SENSE_COUNT = 4;

/** A term in a sentence, from token `firstIndex` to token `lastIndex`, inclusive. */
export interface Occurrence {
  term: string;
  firstIndex: number;
  lastIndex: number;
  /** True if the sentence was written to illustrate this term, so that its sense is known. */
  isIllustrated: boolean;
}

export interface AnalyzedSentence {
  synset: Synset;
  tokens: AnalyzedToken[];
  phrases: PhraseMatch[];
}

/** Returns the occurrence of the synset member that the sentence illustrates, if it has one. */
function findIllustratedTerm({
  synset,
  tokens,
  phrases,
}: AnalyzedSentence): Occurrence | undefined {
  const members = synset.members.map((member) => member.toLowerCase());
  const memberPhrases = phrases.filter(
    ({ phrase, isSplit }) => members.includes(phrase) && (!isSplit || synset.pos === "verb")
  );
  const match = findMaximum(memberPhrases, ({ phrase, isSplit }) => (isSplit ? 0 : phrase.length));
  if (match) {
    const { phrase, firstIndex, lastIndex } = match;
    return { term: phrase, firstIndex, lastIndex, isIllustrated: true };
  }
  const candidates = tokens.flatMap((token, index) => {
    const term =
      token.readings.find(({ lemma, pos }) => pos === synset.pos && members.includes(lemma))
        ?.lemma ?? members.find((member) => member === token.word);
    return term === undefined
      ? []
      : { term, firstIndex: index, lastIndex: index, isIllustrated: true };
  });
  // Where several tokens qualify, as in "light the light", the likeliest in this word class wins.
  return findMaximum(candidates, ({ firstIndex }) =>
    getProbability(tokens[firstIndex], ({ pos }) => pos === synset.pos)
  );
}

/** Rejects words that spell a phrase by chance, such as "run in" in "it runs in the family". */
function isReliablePhrase(match: PhraseMatch, tokens: AnalyzedToken[], wordNet: WordNet): boolean {
  const words = match.phrase.split(" ");
  const matchedTokens = tokens.slice(match.firstIndex, match.lastIndex + 1);
  if (words[0] === "the" || matchedTokens.some((token) => token.isCapitalized)) {
    return false;
  }
  if (words.length > 2) {
    return true;
  }
  const [firstWord, lastWord] = words;
  const firstToken = matchedTokens[0];
  const isVerbPhrase = wordNet.sensesByLemma
    .get(match.phrase)
    ?.some(({ synset }) => synset.pos === "verb");
  const verbProbability = getProbability(
    firstToken,
    ({ lemma, pos }) => lemma === firstWord && pos === "verb"
  );
  if (!isParticle(lastWord) || !(isVerbPhrase || verbProbability > 0.5)) {
    // In a compound, only the last word inflects, and two stop words meet by chance.
    const hasValidInflection =
      firstToken.word === firstWord || (isVerbPhrase ?? verbProbability > 0.5);
    // "there are still a few" does not contain "be still".
    const endsInAdverb =
      firstWord === "be" && getProbability(matchedTokens[1], ({ pos }) => pos === "adv") > 0.5;
    return hasValidInflection && !endsInAdverb && !isStopWord(lastWord) && !match.isSplit;
  }
  if (verbProbability <= 0.5 || isStopWord(firstWord)) {
    return false;
  }
  if (match.isSplit) {
    return hasPronounObject(match, tokens);
  }
  const verbSenses = getCommonSenses(wordNet, firstWord).filter(
    ({ synset }) => synset.pos === "verb"
  );
  return ADVERBIAL_PARTICLES.has(lastWord)
    ? tokens[match.lastIndex + 1]?.word !== "of"
    : verbSenses.length <= MAX_PREPOSITIONAL_VERB_SENSE_COUNT;
}

function findWordTerm(token: AnalyzedToken, index: number, wordNet: WordNet): string | undefined {
  if (isStopWord(token.word) || token.readings.length === 0) {
    return token.word;
  }
  // A capitalized word may be a name ("Bill", "Sue"), and a sentence's first word may be one too.
  const mayBeName =
    token.isCapitalized ||
    (index === 0 &&
      getCommonSenses(wordNet, token.word).length <
        (wordNet.sensesByLemma.get(token.word)?.length ?? 0));
  return mayBeName ? undefined : findCertainLemma(token);
}

/** Returns the terms that occur in `sentence`. The illustrated term comes first. */
export function findOccurrences(sentence: AnalyzedSentence, wordNet: WordNet): Occurrence[] {
  const { tokens, phrases } = sentence;
  const illustrated = findIllustratedTerm(sentence);
  const occurrences = illustrated ? [illustrated] : [];
  const isFree = (firstIndex: number, lastIndex: number): boolean =>
    !illustrated || lastIndex < illustrated.firstIndex || firstIndex > illustrated.lastIndex;

  for (const match of phrases) {
    const { phrase, firstIndex, lastIndex } = match;
    const isCompound = wordNet.sensesByLemma.get(phrase)?.[0].synset.pos === "noun";
    if ((isFree(firstIndex, lastIndex) || isCompound) && isReliablePhrase(match, tokens, wordNet)) {
      occurrences.push({ term: phrase, firstIndex, lastIndex, isIllustrated: false });
    }
  }
  tokens.forEach((token, index) => {
    const term = isFree(index, index) ? findWordTerm(token, index, wordNet) : undefined;
    if (term !== undefined) {
      occurrences.push({ term, firstIndex: index, lastIndex: index, isIllustrated: false });
    }
  });
  return occurrences;
}
