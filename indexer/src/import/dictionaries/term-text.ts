const INNERMOST_ANNOTATION = /\([^()]*\)|\[[^[\]]*\]|\{[^{}]*\}|<[^<>]*>/g;
const OPENING_BRACKETS = "([{";
const CLOSING_BRACKETS = ")]}";
const MAX_ALTERNATIVE_COUNT = 8;

export function collapseSpaces(text: string): string {
  return text.replace(/\s+/g, " ").trim();
}

/** Removes everything in parentheses, brackets, braces and angle brackets, nested or not. */
export function removeAnnotations(text: string): string {
  const remainder = text.replace(INNERMOST_ANNOTATION, "");
  return remainder === text ? collapseSpaces(text) : removeAnnotations(remainder);
}

/** Splits `text` at each character of `separators` that is outside all brackets. */
export function splitTerms(text: string, separators = ",;"): string[] {
  const terms = [""];
  let depth = 0;
  for (const character of text) {
    if (OPENING_BRACKETS.includes(character)) {
      depth += 1;
    } else if (CLOSING_BRACKETS.includes(character)) {
      depth = Math.max(0, depth - 1);
    }
    if (depth === 0 && separators.includes(character)) {
      terms.push("");
    } else {
      terms[terms.length - 1] += character;
    }
  }
  return terms.map((term) => term.trim()).filter((term) => term !== "");
}

/**
 * Expands slashes between words: "put/throw off" gives "put off" and "throw off". Returns []
 * for a spaced slash, whose alternatives have an unknown extent, or for more than
 * `MAX_ALTERNATIVE_COUNT` combinations.
 */
export function expandAlternatives(text: string): string[] {
  if (!text.includes("/")) {
    return [text];
  }
  let phrases = [""];
  for (const word of text.split(" ")) {
    const alternatives = word.split("/");
    if (alternatives.includes("") || phrases.length * alternatives.length > MAX_ALTERNATIVE_COUNT) {
      return [];
    }
    phrases = phrases.flatMap((phrase) => alternatives.map((option) => `${phrase} ${option}`));
  }
  return phrases.map((phrase) => phrase.trim());
}

/** Removes the leading "1. " of a numbered `line`. */
export function removeSenseNumber(line: string): string {
  return line.replace(/^\d+\. /, "");
}
