import { findBestSpellings } from "../best-spellings";

const MIN_WORD_ATTESTATION_COUNT = 4;

/** Returns the repaired `term`, or null if no other source has it in any spacing. */
export type SpaceRestorer = (term: string) => string | null;

/**
 * Creates the restorer for sources with missing spaces: "takeintoaccount" gives "take into
 * account". It selects the spacing with the highest of `attestationCounts`, unless
 * the joined form is a well-attested word itself ("setup" beside "set up").
 */
export function createSpaceRestorer(attestationCounts: Map<string, number>): SpaceRestorer {
  const bestSpacings = findBestSpellings(attestationCounts, (term) => term.replaceAll(" ", ""));
  return (term) => {
    const isWord = (attestationCounts.get(term) ?? 0) >= MIN_WORD_ATTESTATION_COUNT;
    return isWord || term.includes(" ") ? term : (bestSpacings.get(term)?.text ?? null);
  };
}
