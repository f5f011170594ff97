import { convertToAmerican } from "../lexicon/american-spelling";

/** Returns the key that all spellings of `term` share: "Off-colour" gives "off color". */
export function getTranslationKey(term: string): string {
  return convertToAmerican(term.toLowerCase()).replaceAll("-", " ");
}
