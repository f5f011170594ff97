import { randomLcg, randomNormal } from "d3-random";
import { shuffler } from "d3-array";

import {
  computeHiddenLayer,
  type Network,
  OUTPUT_COUNT,
  OUTPUTS,
  predictRows,
} from "../ranking/network";
import { AdamOptimizer } from "./adam";
import { computeLogitGradients } from "./latent-sense-loss";
import { computeScaling, foldScaling, standardizeFeatures } from "./standardization";
import type { TrainingExample } from "./training-set";

export interface TrainingOptions {
  inputCount: number;
  /** The indexes of features that say how readily a term comes to mind, and not how well it fits. */
  popularityFeatures: number[];
  /** The indexes of features to withhold, for measuring what they add. */
  excludedFeatures?: number[];
}

const HIDDEN_COUNT = 24;
const SEMANTIC_UNIT_COUNT = HIDDEN_COUNT / 2;
const EPOCH_COUNT = 10;
const BATCH_SIZE = 8;
const LEARNING_RATE = 0.01;
const WEIGHT_DECAY = 0.05;
const INITIAL_OUTPUT_BIAS = -4;
const RANDOM_SEED = 0.5;
/** Rows with a smaller gradient, which are mostly those of improbable senses, are skipped. */
const MIN_GRADIENT = 1e-3;

function createNetwork(inputCount: number, random: () => number): Network {
  const sampleNormal = randomNormal.source(random)();
  const hiddenWeights = Float64Array.from(
    { length: HIDDEN_COUNT * (inputCount + 1) },
    () => (0.5 * sampleNormal()) / Math.sqrt(inputCount)
  );
  const outputWeights = Float64Array.from(
    { length: OUTPUT_COUNT * (HIDDEN_COUNT + 1) },
    (_, index) =>
      index % (HIDDEN_COUNT + 1) === HIDDEN_COUNT ? INITIAL_OUTPUT_BIAS : 0.1 * sampleNormal()
  );
  return { inputCount, hiddenCount: HIDDEN_COUNT, hiddenWeights, outputWeights };
}

/**
 * The first hidden units see no popularity feature, and only they feed the acceptance output, so
 * that it rates a rare synonym like a common one. The plentiful recall labels train them too.
 */
function separateAcceptance(network: Network, popularityFeatures: number[]): void {
  const { inputCount, hiddenCount } = network;
  for (let unit = 0; unit < hiddenCount; unit++) {
    if (unit >= SEMANTIC_UNIT_COUNT) {
      network.outputWeights[OUTPUTS.acceptance * (hiddenCount + 1) + unit] = 0;
      continue;
    }
    for (const feature of popularityFeatures) {
      network.hiddenWeights[unit * (inputCount + 1) + feature] = 0;
    }
  }
}

function addGradients(
  network: Network,
  example: TrainingExample,
  hiddenGradients: Float64Array,
  outputGradients: Float64Array
): void {
  const { inputCount, hiddenCount, outputWeights } = network;
  const { features } = example;
  const hidden = new Float64Array(hiddenCount);
  computeLogitGradients(example, predictRows(network, features)).forEach((gradient, index) => {
    if (Math.abs(gradient) < MIN_GRADIENT) {
      return;
    }
    const inputsStart = Math.floor(index / OUTPUT_COUNT) * inputCount;
    const outputStart = (index % OUTPUT_COUNT) * (hiddenCount + 1);
    computeHiddenLayer(network, features, inputsStart, hidden);
    outputGradients[outputStart + hiddenCount] += gradient;
    for (let unit = 0; unit < hiddenCount; unit++) {
      if (hidden[unit] === 0) {
        continue;
      }
      outputGradients[outputStart + unit] += gradient * hidden[unit];
      const unitGradient = gradient * outputWeights[outputStart + unit];
      const unitStart = unit * (inputCount + 1);
      for (let input = 0; input < inputCount; input++) {
        hiddenGradients[unitStart + input] += unitGradient * features[inputsStart + input];
      }
      hiddenGradients[unitStart + inputCount] += unitGradient;
    }
  });
}

/** Trains the ranker. The same `examples` always give the same network. */
export function trainNetwork(examples: TrainingExample[], options: TrainingOptions): Network {
  const random = randomLcg(RANDOM_SEED);
  const scaling = computeScaling(
    examples.map((example) => example.features),
    options.inputCount
  );
  for (const feature of options.excludedFeatures ?? []) {
    scaling.scales[feature] = 0;
  }
  const standardized = examples.map((example) => ({
    ...example,
    features: standardizeFeatures(example.features, scaling),
  }));

  const network = createNetwork(options.inputCount, random);
  const hiddenOptimizer = new AdamOptimizer(network.hiddenWeights);
  const outputOptimizer = new AdamOptimizer(network.outputWeights);
  for (let epoch = 0; epoch < EPOCH_COUNT; epoch++) {
    shuffler(random)(standardized);
    for (let start = 0; start < standardized.length; start += BATCH_SIZE) {
      for (const example of standardized.slice(start, start + BATCH_SIZE)) {
        addGradients(network, example, hiddenOptimizer.gradients, outputOptimizer.gradients);
      }
      const progress = (epoch + start / standardized.length) / EPOCH_COUNT;
      const learningRate = LEARNING_RATE * (1 - progress);
      hiddenOptimizer.applyGradients(learningRate, WEIGHT_DECAY);
      outputOptimizer.applyGradients(learningRate, 0);
      separateAcceptance(network, options.popularityFeatures);
    }
  }
  return foldScaling(network, scaling);
}
