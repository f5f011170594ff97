/** The two probabilities that the ranker predicts for a candidate in a sense. */
export const OUTPUTS = {
  /** That a person who replaces the headword in this sense thinks of the candidate. */
  recall: 0,
  /** That a person who is shown the candidate accepts it as a replacement. */
  acceptance: 1,
} as const;

export const OUTPUT_COUNT = Object.keys(OUTPUTS).length;

/** A feed-forward network with one hidden layer of rectified linear units. */
export interface Network {
  inputCount: number;
  /** A multiple of 4. */
  hiddenCount: number;
  /** For each hidden unit, `inputCount` weights and then a bias. */
  hiddenWeights: Float64Array;
  /** For each output, `hiddenCount` weights and then a bias. */
  outputWeights: Float64Array;
}

/** Writes to `hidden` the activations for the input that starts at `inputs[start]`. */
export function computeHiddenLayer(
  network: Network,
  inputs: Float32Array,
  start: number,
  hidden: Float64Array
): void {
  const { inputCount, hiddenCount, hiddenWeights } = network;
  const stride = inputCount + 1;
  // Four units a pass share each input load, and most inputs are zero. This is the build's hottest loop.
  for (let unit = 0; unit < hiddenCount; unit += 4) {
    const weightsStart = unit * stride;
    let first = hiddenWeights[weightsStart + inputCount];
    let second = hiddenWeights[weightsStart + stride + inputCount];
    let third = hiddenWeights[weightsStart + 2 * stride + inputCount];
    let fourth = hiddenWeights[weightsStart + 3 * stride + inputCount];
    for (let index = 0; index < inputCount; index++) {
      const input = inputs[start + index];
      if (input !== 0) {
        first += hiddenWeights[weightsStart + index] * input;
        second += hiddenWeights[weightsStart + stride + index] * input;
        third += hiddenWeights[weightsStart + 2 * stride + index] * input;
        fourth += hiddenWeights[weightsStart + 3 * stride + index] * input;
      }
    }
    hidden[unit] = Math.max(0, first);
    hidden[unit + 1] = Math.max(0, second);
    hidden[unit + 2] = Math.max(0, third);
    hidden[unit + 3] = Math.max(0, fourth);
  }
}

function computeOutput(network: Network, hidden: Float64Array, output: number): number {
  const { hiddenCount, outputWeights } = network;
  const weightsStart = output * (hiddenCount + 1);
  let sum = outputWeights[weightsStart + hiddenCount];
  for (let unit = 0; unit < hiddenCount; unit++) {
    sum += outputWeights[weightsStart + unit] * hidden[unit];
  }
  return 1 / (1 + Math.exp(-sum));
}

/** Returns `OUTPUT_COUNT` probabilities for each row of `inputs`. */
export function predictRows(network: Network, inputs: Float32Array): Float32Array {
  const rowCount = inputs.length / network.inputCount;
  const predictions = new Float32Array(rowCount * OUTPUT_COUNT);
  const hidden = new Float64Array(network.hiddenCount);
  for (let row = 0; row < rowCount; row++) {
    computeHiddenLayer(network, inputs, row * network.inputCount, hidden);
    for (let output = 0; output < OUTPUT_COUNT; output++) {
      predictions[row * OUTPUT_COUNT + output] = computeOutput(network, hidden, output);
    }
  }
  return predictions;
}
