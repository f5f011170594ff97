import { generalizePronouns } from "@akin/contract";

import { isParticle } from "../lexicon/stop-words";
import type { AnalyzedToken } from "./word-readings";

/** The most words that an object between a verb and its particle may have. */
const MAX_OBJECT_WORD_COUNT = 3;

/** An occurrence of `phrase` from token `firstIndex` to token `lastIndex`, inclusive. */
export interface PhraseMatch {
  phrase: string;
  firstIndex: number;
  lastIndex: number;
  /** True if an object stands between the verb and the particle: "take the skirt in". */
  isSplit: boolean;
}

function getLemmas(token: AnalyzedToken, pos: "noun" | "verb"): string[] {
  return token.readings.filter((reading) => reading.pos === pos).map(({ lemma }) => lemma);
}

/** Returns the phrase words that `token` matches. A verb lemma counts only if `isFirst`. */
function getWordVariants(token: AnalyzedToken, isFirst: boolean): string[] {
  const verbs = isFirst ? getLemmas(token, "verb") : [];
  // `generalizePronouns` replaces a possessive only before a space.
  const placeholder = generalizePronouns(`${token.word} `).trimEnd();
  return [...new Set([token.word, placeholder, ...verbs, ...getLemmas(token, "noun")])];
}

/** Finds the multi-word terms of a fixed list in sentences, in any inflection. */
export class PhraseMatcher {
  private readonly phrases: Set<string>;
  private readonly prefixes = new Set<string>();
  private readonly firstWordVariants = new Map<string, string[]>();
  private readonly laterWordVariants = new Map<string, string[]>();

  constructor(phrases: string[]) {
    this.phrases = new Set(phrases);
    for (const phrase of phrases) {
      for (let end = phrase.indexOf(" "); end !== -1; end = phrase.indexOf(" ", end + 1)) {
        this.prefixes.add(phrase.slice(0, end));
      }
    }
  }

  findPhrases(tokens: AnalyzedToken[]): PhraseMatch[] {
    const matches: PhraseMatch[] = [];
    for (let firstIndex = 0; firstIndex + 1 < tokens.length; firstIndex++) {
      matches.push(
        ...this.findContiguous(tokens, firstIndex),
        ...this.findSplit(tokens, firstIndex)
      );
    }
    return matches;
  }

  private getVariants(token: AnalyzedToken, isFirst: boolean): string[] {
    if (token.hasClitic) {
      return [token.word, `${token.word}'s`];
    }
    const cache = isFirst ? this.firstWordVariants : this.laterWordVariants;
    if (!cache.has(token.word)) {
      cache.set(token.word, getWordVariants(token, isFirst));
    }
    return cache.get(token.word)!;
  }

  private findContiguous(tokens: AnalyzedToken[], firstIndex: number): PhraseMatch[] {
    const matches: PhraseMatch[] = [];
    let texts = this.getVariants(tokens[firstIndex], true);
    for (let lastIndex = firstIndex + 1; tokens[lastIndex]?.followsSpace; lastIndex++) {
      const prefixes = texts.filter((text) => this.prefixes.has(text));
      if (prefixes.length === 0) {
        break;
      }
      const words = this.getVariants(tokens[lastIndex], false);
      texts = [];
      for (const prefix of prefixes) {
        texts.push(...words.map((word) => `${prefix} ${word}`));
      }
      for (const phrase of texts.filter((text) => this.phrases.has(text))) {
        matches.push({ phrase, firstIndex, lastIndex, isSplit: false });
      }
    }
    return matches;
  }

  private findSplit(tokens: AnalyzedToken[], firstIndex: number): PhraseMatch[] {
    const maxIndex = firstIndex + MAX_OBJECT_WORD_COUNT + 1;
    for (
      let lastIndex = firstIndex + 1;
      lastIndex <= maxIndex && tokens[lastIndex]?.followsSpace;
      lastIndex++
    ) {
      if (isParticle(tokens[lastIndex].word)) {
        return getLemmas(tokens[firstIndex], "verb")
          .map((verb) => `${verb} ${tokens[lastIndex].word}`)
          .filter((phrase) => lastIndex > firstIndex + 1 && this.phrases.has(phrase))
          .map((phrase) => ({ phrase, firstIndex, lastIndex, isSplit: true }));
      }
    }
    return [];
  }
}
