import type { ExampleRecord } from "@akin/contract/index-files";

import { COVERAGE_LEMMA_COUNT } from "../translations/translation-coverage";

export const EXAMPLE_COVERAGE_TARGET = 0.8;

/**
 * Returns the share, from 0 to 1, of the first `COVERAGE_LEMMA_COUNT` of `rankedLemmas` (the result
 * of `rankContentLemmas`) that have at least one example.
 */
export function measureExampleCoverage(records: ExampleRecord[], rankedLemmas: string[]): number {
  const lemmas = new Set(rankedLemmas.slice(0, COVERAGE_LEMMA_COUNT));
  return records.filter(({ headword }) => lemmas.has(headword)).length / lemmas.size;
}
