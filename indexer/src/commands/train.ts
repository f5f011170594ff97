import path from "node:path";

import { program } from "commander";

import { readJudgments, readSubstitutes } from "../evaluation/gold";
import { buildLexicalGraph } from "../evidence/lexical-graph";
import { writeNetwork } from "../ranking/parameters";
import { measureAblations } from "../training/ablation";
import { trainRanker } from "../training/train-ranker";
import { buildTrainingSet } from "../training/training-set";
import { buildVocabulary } from "../vocabulary/build-vocabulary";

const { gold, ablate } = program
  .name("npm run index:train --")
  .description("Trains the ranker and writes its parameters to indexer/data/ranker.json.")
  .requiredOption(
    "--gold <directory>",
    "holds coinco-train.gold, swords-train.tsv and coinco-dev.gold"
  )
  .option("--ablate", "write nothing; print the dev scores without each feature family instead")
  .parse()
  .opts<{ gold: string; ablate?: true }>();

const labels = {
  substitutes: readSubstitutes(path.join(gold, "coinco-train.gold")),
  judgments: readJudgments(path.join(gold, "swords-train.tsv")),
};
const { lexicon, linkSources } = buildVocabulary();
const graph = buildLexicalGraph(lexicon, linkSources);
const examples = buildTrainingSet(lexicon.vocabulary, graph, labels);

if (ablate) {
  const devGold = readSubstitutes(path.join(gold, "coinco-dev.gold"));
  console.log("Withheld family\tnDCG@10\tGroup nDCG@5");
  for (const { family, metrics } of measureAblations(
    lexicon.vocabulary,
    graph,
    examples,
    devGold
  )) {
    console.log(
      `${family ?? "none"}\t${metrics.ndcgAt10.toFixed(3)}\t${metrics.groupNdcgAt5.toFixed(3)}`
    );
  }
} else {
  writeNetwork(trainRanker(examples));
  console.log(`Trained on ${examples.length} examples and wrote indexer/data/ranker.json`);
}
