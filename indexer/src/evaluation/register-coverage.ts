import type { Register } from "@akin/contract";

import type { Lookup } from "./index-reader";

const LEMMA_COUNT = 1000;

/** Returns the share of the most frequent of `rankedLemmas` with a suggestion in one of `registers`. */
export function measureRegisterCoverage(
  lookup: Lookup,
  rankedLemmas: string[],
  registers: Register[]
): number {
  const lemmas = rankedLemmas.slice(0, LEMMA_COUNT);
  const coveredLemmas = lemmas.filter((lemma) =>
    lookup(lemma).some(({ suggestions }) =>
      suggestions.some(([, , , register]) => registers.includes(register))
    )
  );
  return coveredLemmas.length / lemmas.length;
}
