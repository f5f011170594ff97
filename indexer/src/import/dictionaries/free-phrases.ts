import type { DictionarySense, LabelledTerm } from "../../tables/dictionary-table";

/** Whether a second source has `term`, which makes it a set phrase and not a description. */
export type AttestationTest = (term: string) => boolean;

function isFreePhrase({ text }: LabelledTerm, isAttested: AttestationTest): boolean {
  return text.includes(" ") && !isAttested(text);
}

/** Removes the English phrases that only explain the foreign term: "shrine listed in a book". */
export function removeFreePhrases(
  sense: DictionarySense,
  isAttested: AttestationTest
): DictionarySense {
  return { ...sense, english: sense.english.filter((term) => !isFreePhrase(term, isAttested)) };
}

/**
 * Whether a Ding sense is only an example or a compound. Many idioms are in Ding alone, so this is
 * false for a phrase that has a usage label, or that heads an entry and is not a noun.
 */
export function isDingCollocation(sense: DictionarySense, isAttested: AttestationTest): boolean {
  const labels = [...sense.english, ...sense.foreign].flatMap((term) => term.labels);
  const hasUsageLabel = labels.some(
    (label) => !["technical", "british", "american"].includes(label)
  );
  const isExpression = sense.senseIndex === 0 && sense.pos !== "noun";
  const hasOnlyFreePhrases = sense.english.every((term) => isFreePhrase(term, isAttested));
  return hasOnlyFreePhrases && !hasUsageLabel && !isExpression;
}
