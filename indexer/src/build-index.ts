import type { Manifest } from "@akin/contract/index-files";

import { buildLexicalGraph, type LexicalGraph } from "./evidence/lexical-graph";
import { buildFormRecords } from "./forms/build-forms";
import { writeIndex } from "./index-writer";
import { type FunctionWordSet, readFunctionWordSets } from "./lexicon/function-words";
import { readOffensiveTerms } from "./lexicon/offensive-terms";
import { rankAllEntries } from "./pipeline/rank-entries";
import { runWorker } from "./pipeline/run-worker";
import { resolveExampleSenses, type TermDetails } from "./pipeline/term-details";
import { readNetwork } from "./ranking/parameters";
import { finalizeGroups } from "./selection/select-groups";
import { buildSenseRecords } from "./senses/sense-records";
import { computeSourceFingerprint } from "./source-fingerprint";
import { buildVocabulary, type Lexicon } from "./vocabulary/build-vocabulary";

/** `fraction` is the share of the whole build that is done, from 0 to 1. */
export type ProgressListener = (stage: string, fraction: number) => void;

interface Sources {
  lexicon: Lexicon;
  graph: LexicalGraph;
  termDetails: Promise<TermDetails>;
}

const TERM_DETAIL_WORKER_URL = new URL("./pipeline/term-detail-worker.ts", import.meta.url);

/** The dictionaries take most of the build's memory, and are unreachable once this returns. */
function readSources(
  functionWordSets: FunctionWordSet[],
  reportProgress: ProgressListener
): Sources {
  reportProgress("Reading the sources", 0);
  const { lexicon, linkSources } = buildVocabulary();
  const terms = [...lexicon.vocabulary.entries, ...functionWordSets.flatMap((set) => set.members)];
  const headwords = [...new Set(terms.map(({ term }) => term.toLowerCase()))];
  const termDetails = runWorker<TermDetails>(TERM_DETAIL_WORKER_URL, headwords);
  reportProgress("Linking terms", 0.2);
  return { lexicon, graph: buildLexicalGraph(lexicon, linkSources), termDetails };
}

export async function buildIndex(
  outputDirectory: string,
  reportProgress: ProgressListener
): Promise<Manifest> {
  const sourceFingerprint = computeSourceFingerprint();
  const offensiveTerms = readOffensiveTerms();
  const functionWordSets = readFunctionWordSets();
  const { lexicon, graph, termDetails } = readSources(functionWordSets, reportProgress);

  const groups = await rankAllEntries(graph, readNetwork(), (fraction) =>
    reportProgress("Ranking suggestions", 0.35 + 0.5 * fraction)
  );
  finalizeGroups(groups, functionWordSets, offensiveTerms);

  reportProgress("Collecting word forms", 0.85);
  const forms = buildFormRecords({ lexicon, groups, offensiveTerms });
  const headwords = new Set(forms.flatMap((form) => form.headwords));
  const { translations, examples } = await termDetails;
  const records = {
    forms,
    senses: [...groups.values()].flatMap(buildSenseRecords),
    translations: translations.filter(({ headword }) => headwords.has(headword)),
    examples: resolveExampleSenses(
      examples.filter(({ headword }) => headwords.has(headword)),
      groups
    ),
  };
  reportProgress("Writing the index", 0.95);
  return writeIndex(outputDirectory, records, sourceFingerprint);
}
