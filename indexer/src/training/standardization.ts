import type { Network } from "../ranking/network";

/** A standardized feature is `(value - mean) * scale`. */
export interface Scaling {
  means: Float64Array;
  scales: Float64Array;
}

export function computeScaling(featureMatrices: Float32Array[], inputCount: number): Scaling {
  const sums = new Float64Array(inputCount);
  const squaredSums = new Float64Array(inputCount);
  let rowCount = 0;
  for (const features of featureMatrices) {
    rowCount += features.length / inputCount;
    for (let index = 0; index < features.length; index++) {
      sums[index % inputCount] += features[index];
      squaredSums[index % inputCount] += features[index] ** 2;
    }
  }
  const means = sums.map((sum) => sum / rowCount);
  // The added variance keeps a rare binary feature from getting a very large scale.
  const scales = means.map(
    (mean, index) => 1 / Math.sqrt(squaredSums[index] / rowCount - mean ** 2 + 0.02)
  );
  return { means, scales };
}

export function standardizeFeatures(
  features: Float32Array,
  { means, scales }: Scaling
): Float32Array {
  return features.map((value, index) => {
    const feature = index % means.length;
    return (value - means[feature]) * scales[feature];
  });
}

/** Returns a network that gives for raw features what `network` gives for standardized ones. */
export function foldScaling(network: Network, { means, scales }: Scaling): Network {
  const { inputCount, hiddenCount } = network;
  const hiddenWeights = network.hiddenWeights.slice();
  for (let unit = 0; unit < hiddenCount; unit++) {
    const start = unit * (inputCount + 1);
    for (let feature = 0; feature < inputCount; feature++) {
      hiddenWeights[start + feature] *= scales[feature];
      hiddenWeights[start + inputCount] -= hiddenWeights[start + feature] * means[feature];
    }
  }
  return { ...network, hiddenWeights };
}
