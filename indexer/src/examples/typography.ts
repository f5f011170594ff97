/** WordNet lists other members of the synset in parentheses: "a faraway (or distant) look". */
const ALTERNATIVES = / ?\(or [^()]*\)/g;
/** WordNet quotes as `this'. The closing mark is not followed by a letter, unlike an apostrophe. */
const QUOTATION = /`([^`]*?)'(?![a-z])/g;
const TERMINAL_PUNCTUATION = /[.?!…]”?$/;

/**
 * Converts a WordNet example to modern typography and capitalizes it. Returns null for one that
 * shows no usage: a single word, an excerpt with omissions, or the residue of a malformed gloss.
 */
export function normalizeTypography(example: string): string | null {
  const text = example
    .replace(ALTERNATIVES, "")
    .replace(QUOTATION, "“$1”")
    .replace(/ ?-- ?/g, "—")
    .replace(/\s+/g, " ")
    .replace(/ (?=[,;:?!])/g, "")
    .replace(/[,;: ]+$/, "");
  const isUsable = /^[“$\w].* /.test(text) && !/\.\.|[`^=]|\w\(/.test(text);
  return isUsable ? text.replace(/^“?[a-z](?![A-Z])/, (start) => start.toUpperCase()) : null;
}

/** Gives `text` typographic apostrophes, and a final period if `isComplete`. Keeps all offsets. */
export function punctuateText(text: string, isComplete: boolean): string {
  const result = text.replaceAll("'", "’");
  return isComplete && !TERMINAL_PUNCTUATION.test(result) ? `${result}.` : result;
}
