function createWordSet(words: string): Set<string> {
  return new Set(words.split(/\s+/));
}

export const DETERMINERS = createWordSet("a an the my your his its our their every no another");
export const SUBJECT_PRONOUNS = createWordSet("i he she we they");
export const OBJECT_PRONOUNS = createWordSet("me you him her it us them");
export const MODALS = createWordSet(`can could may might must shall should will would can't cannot
  couldn't shouldn't won't wouldn't don't doesn't didn't`);
export const FINITE_AUXILIARIES = createWordSet(`am is are was were has have had do does did isn't
  aren't wasn't weren't hasn't haven't hadn't`);
/** Particles that rarely act as prepositions, so that after a verb they form a phrasal verb. */
export const ADVERBIAL_PARTICLES = createWordSet(
  "up out off away back down apart aside together forth"
);
