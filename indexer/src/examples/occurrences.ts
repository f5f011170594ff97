import { isStopWord } from "../lexicon/stop-words";
import { getCommonSenses, type Synset, type WordNet } from "../lexicon/wordnet";
import { findMaximum } from "../utils/collections";
import type { PhraseMatch } from "./phrase-matcher";
import { isReliablePhrase } from "./phrase-reliability";
import { findCertainLemma, getProbability, type AnalyzedToken } from "./word-readings";

/** A term in a sentence, from token `firstIndex` to token `lastIndex`, inclusive. */
export interface Occurrence {
  term: string;
  firstIndex: number;
  lastIndex: number;
  /** True if the sentence was written to illustrate this term, so that its sense is known. */
  isIllustrated: boolean;
}

interface AnalyzedSentence {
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
  // Of several matching tokens, as in "light the light", the likeliest in this word class is used.
  return findMaximum(candidates, ({ firstIndex }) =>
    getProbability(tokens[firstIndex], ({ pos }) => pos === synset.pos)
  );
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
  const isOutsideIllustrated = (firstIndex: number, lastIndex: number): boolean =>
    !illustrated || lastIndex < illustrated.firstIndex || firstIndex > illustrated.lastIndex;

  for (const match of phrases) {
    const { phrase, firstIndex, lastIndex } = match;
    const isCompound = wordNet.sensesByLemma.get(phrase)?.[0].synset.pos === "noun";
    if (
      (isOutsideIllustrated(firstIndex, lastIndex) || isCompound) &&
      isReliablePhrase(match, tokens, wordNet)
    ) {
      occurrences.push({ term: phrase, firstIndex, lastIndex, isIllustrated: false });
    }
  }
  tokens.forEach((token, index) => {
    const term = isOutsideIllustrated(index, index)
      ? findWordTerm(token, index, wordNet)
      : undefined;
    if (term !== undefined) {
      occurrences.push({ term, firstIndex: index, lastIndex: index, isIllustrated: false });
    }
  });
  return occurrences;
}
