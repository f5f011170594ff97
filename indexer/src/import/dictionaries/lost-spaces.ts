const MIN_WORD_ATTESTATION_COUNT = 4;

/** Returns the repaired `term`, or null if no other source has it in any spacing. */
export type SpaceRestorer = (term: string) => string | null;

/**
 * Creates the repair for sources that have lost spaces: "takeintoaccount" gives "take into
 * account". Of the spacings in `attestationCounts`, the one with the highest count wins, unless
 * the joined form is a well-attested word itself ("setup" beside "set up").
 */
export function createSpaceRestorer(attestationCounts: Map<string, number>): SpaceRestorer {
  const bestSpacings = new Map<string, { term: string; count: number }>();
  for (const [term, count] of attestationCounts) {
    const joinedForm = term.replaceAll(" ", "");
    if (count > (bestSpacings.get(joinedForm)?.count ?? 0)) {
      bestSpacings.set(joinedForm, { term, count });
    }
  }
  return (term) => {
    const isWord = (attestationCounts.get(term) ?? 0) >= MIN_WORD_ATTESTATION_COUNT;
    return isWord || term.includes(" ") ? term : (bestSpacings.get(term)?.term ?? null);
  };
}
