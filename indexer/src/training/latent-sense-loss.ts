import { OUTPUT_COUNT, OUTPUTS } from "../ranking/network";
import { computeSum } from "../utils/collections";
import type { LabelledContext, TrainingExample } from "./training-set";

/** The probability assumed for a candidate in a sense for which it is not scored. */
const UNSCORED_PROBABILITY = 0.003;
/** People's answers are correlated, so their likelihood is raised to this power. */
const LIKELIHOOD_EXPONENT = 0.6;
/** The share of the recall loss that is listwise. The binomial rest calibrates the probabilities. */
const LISTWISE_SHARE = 0.6;

function computeLogLikelihood(
  probability: number,
  successCount: number,
  trialCount: number
): number {
  const failureTerm = (trialCount - successCount) * Math.log1p(-Math.min(probability, 0.999));
  return successCount === 0
    ? failureTerm
    : failureTerm + successCount * Math.log(probability + 1e-9);
}

/** Returns P(sense | the labels of `context`), for each sense of the example. */
export function inferSensePosterior(
  example: TrainingExample,
  context: LabelledContext,
  predictions: Float32Array
): number[] {
  const logScores = example.senseProbabilities.map(Math.log);
  example.rows.forEach(({ senseIndex, candidateIndex }, row) => {
    const successCount = context.successCounts[candidateIndex];
    const trialCount = context.trialCounts[candidateIndex];
    const probability = predictions[row * OUTPUT_COUNT + context.output];
    logScores[senseIndex] +=
      LIKELIHOOD_EXPONENT *
      (computeLogLikelihood(probability, successCount, trialCount) -
        computeLogLikelihood(UNSCORED_PROBABILITY, successCount, trialCount));
  });
  const bestLogScore = Math.max(...logScores);
  const scores = logScores.map((logScore) => Math.exp(logScore - bestLogScore));
  const total = computeSum(scores);
  return scores.map((score) => score / total);
}

/**
 * Returns, for each sense, the factor that scales its predictions toward the number of votes in
 * `context`. A fully scaled gradient is that of a listwise softmax loss, which only trains the order.
 */
function computeListScales(
  example: TrainingExample,
  context: LabelledContext,
  predictions: Float32Array
): number[] {
  const totals = example.senseProbabilities.map(() => ({ observed: 0, expected: 0 }));
  example.rows.forEach(({ senseIndex, candidateIndex }, row) => {
    totals[senseIndex].observed += context.successCounts[candidateIndex];
    totals[senseIndex].expected +=
      context.trialCounts[candidateIndex] * predictions[row * OUTPUT_COUNT + context.output];
  });
  const listwiseShare = context.output === OUTPUTS.recall ? LISTWISE_SHARE : 0;
  return totals.map(
    ({ observed, expected }) => 1 - listwiseShare + (listwiseShare * observed) / (expected || 1)
  );
}

/**
 * Returns the gradient of the loss for each output logit. No sentence says which sense it
 * uses, so each trains the senses in proportion to their posterior (expectation maximization).
 */
export function computeLogitGradients(
  example: TrainingExample,
  predictions: Float32Array
): Float32Array {
  const gradients = new Float32Array(predictions.length);
  for (const context of example.contexts) {
    const posterior = inferSensePosterior(example, context, predictions);
    const listScales = computeListScales(example, context, predictions);
    example.rows.forEach(({ senseIndex, candidateIndex }, row) => {
      const index = row * OUTPUT_COUNT + context.output;
      const expectedCount = context.trialCounts[candidateIndex] * predictions[index];
      const error = listScales[senseIndex] * expectedCount - context.successCounts[candidateIndex];
      gradients[index] += context.weight * posterior[senseIndex] * error;
    });
  }
  return gradients;
}
