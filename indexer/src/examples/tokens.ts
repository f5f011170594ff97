export interface Token {
  /** Lowercase, without a possessive ending. */
  word: string;
  /** The UTF-16 range of `word` in the sentence; `end` is exclusive. */
  start: number;
  end: number;
  /** True for a capital letter anywhere but at the start of the sentence. */
  isCapitalized: boolean;
  /** True if no punctuation separates the token from the previous one. */
  followsSpace: boolean;
  /** True if the token ends in "'s", which `word` omits. */
  hasClitic: boolean;
}

const WORD = /\w+(?:['-]\w+)*/g;

export function tokenizeSentence(sentence: string): Token[] {
  const tokens: Token[] = [];
  let previousEnd = -1;
  for (const { 0: text, index: start } of sentence.matchAll(WORD)) {
    const hasClitic = text.endsWith("'s");
    const word = (hasClitic ? text.slice(0, -2) : text).toLowerCase();
    tokens.push({
      word,
      start,
      end: start + word.length,
      isCapitalized: tokens.length > 0 && text[0] !== word[0],
      followsSpace: tokens.length > 0 && start === previousEnd + 1 && sentence[previousEnd] === " ",
      hasClitic,
    });
    previousEnd = start + text.length;
  }
  return tokens;
}
