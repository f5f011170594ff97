import type { ExampleRecord, Manifest } from "@akin/contract/index-files";

import { buildLexicalGraph, type LexicalGraph } from "./evidence/lexical-graph";
import { buildExamples } from "./examples/build-examples";
import { buildFormRecords } from "./forms/build-forms";
import { writeIndex } from "./index-writer";
import { readFunctionWordSets } from "./lexicon/function-words";
import { type OffensiveTerms, readOffensiveTerms } from "./lexicon/offensive-terms";
import { readNetwork } from "./ranking/parameters";
import { rankAllEntries } from "./pipeline/rank-entries";
import { finalizeGroups } from "./selection/select-groups";
import type { SenseGroups } from "./senses/sense-group";
import { buildSenseRecords, getSenseId } from "./senses/sense-records";
import { computeSourceFingerprint } from "./source-fingerprint";
import { buildTranslations } from "./translations/build-translations";
import { buildVocabulary, type Lexicon } from "./vocabulary/build-vocabulary";

/** `fraction` is the share of the whole build that is done, from 0 to 1. */
export type ProgressListener = (stage: string, fraction: number) => void;

/** The dictionaries take most of the build's memory, and are unreachable once this returns. */
function readSources(reportProgress: ProgressListener): { lexicon: Lexicon; graph: LexicalGraph } {
  reportProgress("Reading the sources", 0);
  const { lexicon, linkSources } = buildVocabulary();
  reportProgress("Linking terms", 0.2);
  return { lexicon, graph: buildLexicalGraph(lexicon, linkSources) };
}

function buildExampleRecords(
  lexicon: Lexicon,
  headwords: string[],
  groups: SenseGroups,
  offensiveTerms: OffensiveTerms
): ExampleRecord[] {
  return buildExamples({
    wordNet: lexicon.wordNet,
    readingsByForm: lexicon.readingsByForm,
    headwords,
    getSenseId: (headword, synsetId) => {
      const group = groups.get(headword)?.find(({ synsetIds }) => synsetIds.includes(synsetId));
      return group ? getSenseId(group) : null;
    },
    isOffensive: (term) => offensiveTerms.isOffensive(term),
  });
}

export async function buildIndex(
  outputDirectory: string,
  reportProgress: ProgressListener
): Promise<Manifest> {
  const sourceFingerprint = computeSourceFingerprint();
  const offensiveTerms = readOffensiveTerms();
  const { lexicon, graph } = readSources(reportProgress);

  const groups = await rankAllEntries(graph, readNetwork(), (fraction) =>
    reportProgress("Ranking suggestions", 0.35 + 0.5 * fraction)
  );
  finalizeGroups(groups, readFunctionWordSets(), offensiveTerms);

  reportProgress("Collecting forms and examples", 0.85);
  const forms = buildFormRecords({ lexicon, groups, offensiveTerms });
  const headwords = [...new Set(forms.flatMap((form) => form.headwords))];
  const records = {
    forms,
    senses: [...groups.values()].flatMap(buildSenseRecords),
    translations: buildTranslations(headwords),
    examples: buildExampleRecords(lexicon, headwords, groups, offensiveTerms),
  };
  reportProgress("Writing the index", 0.95);
  return writeIndex(outputDirectory, records, sourceFingerprint);
}
