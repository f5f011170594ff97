export const MAX_QUERY_LENGTH = 60;

export type QueryErrorCode = "empty" | "too_long" | "invalid_characters";

const APOSTROPHE_VARIANTS = /[\u2018\u2019\u201B\u02BC\u2032\u00B4`]/g;
const HYPHEN_VARIANTS = /[\u2010-\u2015\u2212]/g;
// Soft hyphens, zero-width spaces and direction marks arrive invisibly with pasted text.
const FORMAT_CHARACTERS = /\p{Cf}/gu;
const ALLOWED_CHARACTERS = /^[\p{L}\p{M} '-]+$/u;

/** Folds typographic variants and white space in `input`, and keeps its letter case. */
export function cleanQueryText(input: string): string {
  return input
    .replace(FORMAT_CHARACTERS, "")
    .replace(APOSTROPHE_VARIANTS, "'")
    .replace(HYPHEN_VARIANTS, "-")
    .replace(/\s+/g, " ")
    .trim()
    .normalize("NFC");
}

/** Returns the canonical form of `input`: cleaned and lowercased. */
export function normalizeQuery(input: string): string {
  return cleanQueryText(input).toLowerCase().normalize("NFC");
}

/** Returns the rule that `input` violates after cleaning, or null if it is a valid query. */
export function getQueryError(input: string): QueryErrorCode | null {
  const text = cleanQueryText(input);
  if (text === "") {
    return "empty";
  }
  if (Array.from(text).length > MAX_QUERY_LENGTH) {
    return "too_long";
  }
  return ALLOWED_CHARACTERS.test(text) ? null : "invalid_characters";
}
