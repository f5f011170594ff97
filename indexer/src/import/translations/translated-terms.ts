import type { Reading } from "../../lexicon/lemmatizer";
import { isStopWord } from "../../lexicon/stop-words";
import { isListedWord } from "../../lexicon/word-list";
import { getTranslationKey } from "../../translations/translation-key";
import { addToTotal } from "../../utils/collections";
import type { DirectLinks } from "./direct-links";

const MIN_LANGUAGE_COUNT = 2;

/**
 * Returns the English terms to translate: `lemmas`, and the keys of the dictionary terms that can
 * become headwords. Names, inflections, misspellings and what only one language has as a noun cannot.
 */
export function collectTranslatedTerms(
  lemmas: string[],
  allDirectLinks: DirectLinks[],
  readingsByForm: Map<string, Reading[]>
): string[] {
  const lemmaKeys = new Set(lemmas.map(getTranslationKey));
  const languageCounts = new Map<string, number>();
  const nonNounKeys = new Set<string>();
  for (const [key, links] of allDirectLinks.flatMap((directLinks) => [...directLinks])) {
    const termClasses = links
      .map((link) => link.termClass)
      .filter((termClass) => termClass !== "name");
    if (termClasses.length > 0 && !lemmaKeys.has(key) && !readingsByForm.has(key)) {
      addToTotal(languageCounts, key, 1);
    }
    if (termClasses.some((termClass) => termClass !== null && termClass !== "noun")) {
      nonNounKeys.add(key);
    }
  }
  const keys = [...languageCounts]
    .filter(([key, languageCount]) => languageCount >= MIN_LANGUAGE_COUNT || nonNounKeys.has(key))
    .map(([key]) => key)
    .filter((key) => key.split(" ").every((word) => isListedWord(word) || isStopWord(word)));
  return [...lemmas, ...keys];
}
