import type { GoldLemma, Judgment, Votes } from "../evaluation/gold";
import type { LexicalGraph } from "../evidence/lexical-graph";
import { type FeatureRow, HeadwordAnalyzer } from "../ranking/headword-analyzer";
import { OUTPUTS } from "../ranking/network";
import type { Vocabulary } from "../vocabulary/vocabulary";

/** Each CoInCo sentence was shown to this many people. */
const RECALL_TRIAL_COUNT = 6;
/**
 * SWORDS stops at 3 judgments when all reject and otherwise collects 10. Each candidate counts as
 * this many trials at its observed rate.
 */
const ACCEPTANCE_TRIAL_COUNT = 4;
/** SWORDS judges what people recalled and what a thesaurus lists; any other term is likely unfit. */
const UNJUDGED_TRIAL_COUNT = 1;

/** The labels of one sentence, in which the headword has one unknown sense. */
export interface LabelledContext {
  output: number;
  weight: number;
  /** Both by candidate index. */
  successCounts: Float32Array;
  trialCounts: Float32Array;
}

export interface TrainingExample {
  rows: FeatureRow[];
  features: Float32Array;
  senseProbabilities: number[];
  contexts: LabelledContext[];
}

export interface TrainingLabels {
  substitutes: GoldLemma<Votes>[];
  judgments: GoldLemma<Map<string, Judgment>>[];
}

function labelRecall(terms: string[], contexts: Votes[]): LabelledContext[] {
  return contexts.map((votes) => ({
    output: OUTPUTS.recall,
    // Quality is measured by lemma, so a lemma's weight grows slower than its sentence count.
    weight: contexts.length ** -0.7,
    successCounts: Float32Array.from(terms, (term) =>
      Math.min(RECALL_TRIAL_COUNT, votes.get(term) ?? 0)
    ),
    trialCounts: new Float32Array(terms.length).fill(RECALL_TRIAL_COUNT),
  }));
}

function labelAcceptance(terms: string[], contexts: Map<string, Judgment>[]): LabelledContext[] {
  return contexts.map((judgments) => ({
    output: OUTPUTS.acceptance,
    weight: 1,
    successCounts: Float32Array.from(terms, (term) => {
      const judgment = judgments.get(term);
      return judgment
        ? (ACCEPTANCE_TRIAL_COUNT * judgment.acceptedCount) / judgment.judgmentCount
        : 0;
    }),
    trialCounts: Float32Array.from(terms, (term) =>
      judgments.has(term) ? ACCEPTANCE_TRIAL_COUNT : UNJUDGED_TRIAL_COUNT
    ),
  }));
}

export function buildTrainingSet(
  vocabulary: Vocabulary,
  graph: LexicalGraph,
  labels: TrainingLabels
): TrainingExample[] {
  const analyzer = new HeadwordAnalyzer(graph);
  const examples: TrainingExample[] = [];

  function addExamples<Context>(
    lemmas: GoldLemma<Context>[],
    labelContexts: (terms: string[], contexts: Context[]) => LabelledContext[]
  ): void {
    for (const { lemma, pos, contexts } of lemmas) {
      const headword = vocabulary.findEntry(lemma, pos);
      const analysis = headword && analyzer.analyzeHeadword(headword);
      if (analysis && analysis.rows.length > 0) {
        examples.push({
          rows: analysis.rows,
          features: analysis.features,
          senseProbabilities: analysis.profiles.map((profile) => profile.probability),
          contexts: labelContexts(
            analysis.candidates.map(({ entry }) => entry.term),
            contexts
          ),
        });
      }
    }
  }

  addExamples(labels.substitutes, labelRecall);
  addExamples(labels.judgments, labelAcceptance);
  return examples;
}
