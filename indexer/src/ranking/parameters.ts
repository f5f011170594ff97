import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import { z } from "zod";

import { DATA_DIRECTORY } from "../tables/table-file";
import { FEATURES } from "./features";
import { type Network, OUTPUT_COUNT } from "./network";

const PARAMETERS_PATH = path.join(DATA_DIRECTORY, "ranker.json");
const SIGNIFICANT_DIGITS = 5;

const parametersSchema = z.object({
  featureNames: z.array(z.string()),
  hiddenWeights: z.array(z.number()),
  outputWeights: z.array(z.number()),
});

function roundWeights(weights: Float64Array): number[] {
  return Array.from(weights, (weight) => Number(weight.toPrecision(SIGNIFICANT_DIGITS)));
}

export function writeNetwork(network: Network): void {
  const parameters: z.infer<typeof parametersSchema> = {
    featureNames: FEATURES.map((feature) => feature.name),
    hiddenWeights: roundWeights(network.hiddenWeights),
    outputWeights: roundWeights(network.outputWeights),
  };
  writeFileSync(PARAMETERS_PATH, `${JSON.stringify(parameters)}\n`);
}

export function readNetwork(): Network {
  const parameters = parametersSchema.parse(JSON.parse(readFileSync(PARAMETERS_PATH, "utf8")));
  if (parameters.featureNames.join() !== FEATURES.map((feature) => feature.name).join()) {
    throw new Error(
      `featureNames in ${PARAMETERS_PATH} differ from FEATURES; run "npm run index:train"`
    );
  }
  return {
    inputCount: FEATURES.length,
    hiddenCount: parameters.outputWeights.length / OUTPUT_COUNT - 1,
    hiddenWeights: Float64Array.from(parameters.hiddenWeights),
    outputWeights: Float64Array.from(parameters.outputWeights),
  };
}
