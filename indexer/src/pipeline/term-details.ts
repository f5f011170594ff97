import type { ExampleRecord, TranslationRecord } from "@akin/contract/index-files";

import { buildExamples, type HeadwordExamples } from "../examples/build-examples";
import { buildReadingsByForm } from "../lexicon/lemmatizer";
import { readOffensiveTerms } from "../lexicon/offensive-terms";
import { readWordNet } from "../lexicon/wordnet";
import type { SenseGroups } from "../senses/sense-group";
import { getSenseId } from "../senses/sense-records";
import { buildTranslations } from "../translations/build-translations";

export interface TermDetails {
  translations: TranslationRecord[];
  examples: HeadwordExamples[];
}

/** Builds the translations and examples. They need no ranking, so a worker thread can run this. */
export function buildTermDetails(headwords: string[]): TermDetails {
  const wordNet = readWordNet();
  const offensiveTerms = readOffensiveTerms();
  const examples = buildExamples({
    wordNet,
    readingsByForm: buildReadingsByForm(wordNet),
    headwords,
    isOffensive: (term) => offensiveTerms.isOffensive(term),
  });
  return { translations: buildTranslations(headwords), examples };
}

/** Replaces the synset id of each example with the id of the group that covers it, or with null. */
export function resolveExampleSenses(
  records: HeadwordExamples[],
  groups: SenseGroups
): ExampleRecord[] {
  return records.map(({ headword, examples }) => ({
    headword,
    examples: examples.map(({ sentence, highlight, synsetId }) => {
      const group = groups
        .get(headword)
        ?.find(({ synsetIds }) => synsetId !== null && synsetIds.includes(synsetId));
      return { sentence, senseId: group ? getSenseId(group) : null, highlight };
    }),
  }));
}
