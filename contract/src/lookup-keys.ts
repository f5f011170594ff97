const POSSESSIVE_PRONOUNS = /\b(?:my|your|his|her|its|our|their|someone's|somebody's)(?= )/g;
const REFLEXIVE_PRONOUNS = /\b(?:my|your|him|her|it)self\b|\b(?:our|your|them)selves\b/g;
const LEADING_PARTICLE = /^(?:to|a|an|the) /;

export function removeDiacritics(text: string): string {
  return text.normalize("NFD").replace(/\p{M}/gu, "").normalize("NFC");
}

/** Removes diacritics and separators: "stove-pipe" and "stove pipe" both give "stovepipe". */
export function foldTerm(term: string): string {
  return removeDiacritics(term).replace(/[ '-]/g, "");
}

/** Replaces pronouns with the dictionary placeholders "one's" and "oneself". */
export function generalizePronouns(term: string): string {
  return term.replace(POSSESSIVE_PRONOUNS, "one's").replace(REFLEXIVE_PRONOUNS, "oneself");
}

/**
 * Returns the index forms to try for `normalizedQuery`, most exact first. The first form that
 * exists in the index answers the query.
 */
export function getLookupKeys(normalizedQuery: string): string[] {
  const generalized = generalizePronouns(normalizedQuery);
  const variants = [normalizedQuery, generalized, generalized.replace(LEADING_PARTICLE, "")];
  return [...new Set(variants.flatMap((variant) => [variant, foldTerm(variant)]))];
}
