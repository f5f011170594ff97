import { LANGUAGE_CODES, type LanguageCode } from "@akin/contract";
import type { TranslationRecord } from "@akin/contract/index-files";

export interface TranslationCoverage {
  language: LanguageCode;
  /** The share of the lemmas that have a translation, from 0 to 1. */
  coverage: number;
  target: number;
}

/** The targets apply to this many of the most frequent lemmas. */
export const COVERAGE_LEMMA_COUNT = 10_000;

const DEFAULT_TARGET = 0.6;
const TARGETS: Partial<Record<LanguageCode, number>> = {
  fr: 0.8,
  de: 0.8,
  it: 0.8,
  es: 0.75,
  pt: 0.75,
};

/**
 * Measures each language's coverage of the first `COVERAGE_LEMMA_COUNT` of `rankedLemmas`, the
 * result of `rankContentLemmas`.
 */
export function measureTranslationCoverage(
  records: TranslationRecord[],
  rankedLemmas: string[]
): TranslationCoverage[] {
  const lemmas = new Set(rankedLemmas.slice(0, COVERAGE_LEMMA_COUNT));
  const lemmaRecords = records.filter((record) => lemmas.has(record.headword));
  return LANGUAGE_CODES.map((language) => ({
    language,
    coverage:
      lemmaRecords.filter(({ translations }) => language in translations).length / lemmas.size,
    target: TARGETS[language] ?? DEFAULT_TARGET,
  }));
}
