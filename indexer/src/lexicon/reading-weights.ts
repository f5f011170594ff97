import type { Reading } from "./lemmatizer";
import type { WordClass } from "./wordnet";

export type Inflection = "base" | "plural" | "present" | "gerund" | "past" | "comparative";

const BASE_FORM_SHARES: Record<WordClass, number> = { noun: 0.75, verb: 0.35, adj: 0.95, adv: 1 };
/** The approximate share of a lemma's occurrences that each inflected form accounts for. */
const INFLECTED_FORM_SHARES = {
  plural: 0.25,
  present: 0.1,
  gerund: 0.15,
  past: 0.35,
  comparative: 0.03,
};
/** Added to every tag count, because most lemmas do not occur in the sense-tagged corpus. */
const TAG_COUNT_SMOOTHING = 1;

/** Returns which inflection of `reading.lemma` the word or phrase `form` is. */
export function getInflection(form: string, reading: Pick<Reading, "lemma" | "pos">): Inflection {
  if (form === reading.lemma) {
    return "base";
  }
  if (reading.pos !== "verb") {
    return reading.pos === "noun" ? "plural" : "comparative";
  }
  const [verb] = form.split(" ", 1);
  if (verb.endsWith("ing")) {
    return "gerund";
  }
  return verb.endsWith("s") ? "present" : "past";
}

/** Estimates how often `form` occurs with `reading`, comparably across the readings of `form`. */
export function getReadingWeight(form: string, reading: Reading): number {
  const inflection = getInflection(form, reading);
  const share =
    inflection === "base" ? BASE_FORM_SHARES[reading.pos] : INFLECTED_FORM_SHARES[inflection];
  return (reading.tagCount + TAG_COUNT_SMOOTHING) * share;
}
