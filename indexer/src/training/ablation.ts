import type { GoldLemma, Votes } from "../evaluation/gold";
import { createIndexThesaurus } from "../evaluation/index-reader";
import { measureRanking, type RankingMetrics } from "../evaluation/metrics";
import type { LexicalGraph } from "../evidence/lexical-graph";
import { readOffensiveTerms } from "../lexicon/offensive-terms";
import { EntryRanker } from "../pipeline/entry-ranker";
import { FEATURE_FAMILIES, type FeatureFamily } from "../ranking/features";
import { selectGroups } from "../selection/select-groups";
import { buildSenseRecords } from "../senses/sense-records";
import type { Vocabulary } from "../vocabulary/vocabulary";
import { trainRanker } from "./train-ranker";
import type { TrainingExample } from "./training-set";

export interface Ablation {
  /** Null for the ranker with all features. */
  family: FeatureFamily | null;
  metrics: RankingMetrics;
}

/** Retrains the ranker without each feature family in turn, and scores it on `devGold`. */
export function* measureAblations(
  vocabulary: Vocabulary,
  graph: LexicalGraph,
  examples: TrainingExample[],
  devGold: GoldLemma<Votes>[]
): Generator<Ablation> {
  const offensiveTerms = readOffensiveTerms();
  for (const family of [null, ...FEATURE_FAMILIES]) {
    const ranker = new EntryRanker(
      graph,
      trainRanker(examples, family ? [family] : []),
      offensiveTerms
    );
    const thesaurus = createIndexThesaurus((lemma) => {
      const groups = vocabulary.findEntries(lemma).flatMap((entry) => ranker.rankEntry(entry));
      return buildSenseRecords(selectGroups(groups));
    });
    yield { family, metrics: measureRanking(thesaurus, devGold) };
  }
}
