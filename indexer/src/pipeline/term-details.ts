import type { ExampleRecord, TranslationRecord } from "@akin/contract/index-files";

import { buildExamples } from "../examples/build-examples";
import { buildReadingsByForm } from "../lexicon/lemmatizer";
import { readOffensiveTerms } from "../lexicon/offensive-terms";
import { readWordNet } from "../lexicon/wordnet";
import type { SenseGroups } from "../senses/sense-group";
import { getSenseId } from "../senses/sense-records";
import { buildTranslations } from "../translations/build-translations";

export interface TermDetails {
  translations: TranslationRecord[];
  /** The groups do not exist yet, so `senseId` holds the id of a WordNet synset. */
  examples: ExampleRecord[];
}

/** Builds what needs no ranking, so that a second thread can do it while the first links terms. */
export function buildTermDetails(headwords: string[]): TermDetails {
  const wordNet = readWordNet();
  const offensiveTerms = readOffensiveTerms();
  const examples = buildExamples({
    wordNet,
    readingsByForm: buildReadingsByForm(wordNet),
    headwords,
    getSenseId: (_, synsetId) => String(synsetId),
    isOffensive: (term) => offensiveTerms.isOffensive(term),
  });
  return { translations: buildTranslations(headwords), examples };
}

/** Replaces the synset id of each example with the id of the group that covers it, or with null. */
export function resolveExampleSenses(
  records: ExampleRecord[],
  groups: SenseGroups
): ExampleRecord[] {
  return records.map(({ headword, examples }) => ({
    headword,
    examples: examples.map((example) => {
      const group = groups
        .get(headword)
        ?.find(({ synsetIds }) => synsetIds.some((id) => String(id) === example.senseId));
      return { ...example, senseId: group ? getSenseId(group) : null };
    }),
  }));
}
