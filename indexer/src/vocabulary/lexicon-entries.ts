import type { LexiconMeaning } from "../lexicon/register-lexicon";
import { resolveSpelling } from "./dictionary-entries";
import type { Vocabulary } from "./vocabulary";

/** Adds the register lexicon's terms to `vocabulary`, and attaches its meanings to their entries. */
export function addLexiconEntries(vocabulary: Vocabulary, meanings: LexiconMeaning[]): void {
  const entries = meanings.map(
    ({ term, pos }) => resolveSpelling(vocabulary, term, pos) ?? vocabulary.addEntry(term, pos)
  );
  meanings.forEach(({ pos, register, scope, equivalents }, index) => {
    const equivalentIds = equivalents.flatMap((term) => vocabulary.findEntry(term, pos)?.id ?? []);
    entries[index].meanings.push({ register, scope, equivalentIds });
  });
}
