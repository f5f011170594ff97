import { expect, test } from "vitest";

import { OUTPUT_COUNT, OUTPUTS, predictRows } from "../ranking/network";
import { computeLogitGradients, inferSensePosterior } from "./latent-sense-loss";
import { trainNetwork } from "./train-network";

/** One sense and two candidates. Only the first has feature 0 and votes; feature 1 is popularity. */
function buildExample(output) {
  return {
    rows: [0, 1].map((candidateIndex) => ({ senseIndex: 0, candidateIndex })),
    features: Float32Array.of(1, 1, 0, 0),
    senseProbabilities: [1],
    contexts: [
      {
        output,
        weight: 1,
        successCounts: Float32Array.of(3, 0),
        trialCounts: Float32Array.of(6, 6),
      },
    ],
  };
}

const EXAMPLES = Array.from({ length: 400 }, (_, index) => buildExample(index % OUTPUT_COUNT));
const OPTIONS = { inputCount: 2, popularityFeatures: [1] };

function predict(network, features, output) {
  return predictRows(network, Float32Array.from(features))[output];
}

test("the network learns the share of votes", () => {
  expect(predict(trainNetwork(EXAMPLES, OPTIONS), [1, 1], OUTPUTS.recall)).toBeCloseTo(0.5, 1);
});

test("acceptance does not depend on a popularity feature", () => {
  const network = trainNetwork(EXAMPLES, OPTIONS);

  expect(predict(network, [1, 0], OUTPUTS.acceptance)).toBe(
    predict(network, [1, 1], OUTPUTS.acceptance)
  );
});

test("the same examples give the same network", () => {
  expect(trainNetwork(EXAMPLES, OPTIONS)).toEqual(trainNetwork(EXAMPLES, OPTIONS));
});

test("a sentence is attributed to the sense that predicts its substitutes", () => {
  const example = {
    ...buildExample(OUTPUTS.recall),
    rows: [0, 1].map((index) => ({ senseIndex: index, candidateIndex: index })),
    senseProbabilities: [0.1, 0.9],
  };

  const [firstSense] = inferSensePosterior(
    example,
    example.contexts[0],
    new Float32Array(4).fill(0.4)
  );

  expect(firstSense).toBeGreaterThan(0.9);
});

test("a wrong order costs more recall gradient than a wrong scale", () => {
  const example = buildExample(OUTPUTS.recall);
  const computeGradient = (first, second) =>
    computeLogitGradients(example, Float32Array.of(first, 0, second, 0))[OUTPUTS.recall];

  expect(computeGradient(0.25, 0.25)).toBeLessThan(computeGradient(0.25, 0));
});
