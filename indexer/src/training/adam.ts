const MEAN_DECAY = 0.9;
const VARIANCE_DECAY = 0.999;
const EPSILON = 1e-8;

/** The AdamW optimizer for one array of weights. */
export class AdamOptimizer {
  /** Callers add to this; `applyGradients` consumes and clears it. */
  readonly gradients: Float64Array;
  private readonly means: Float64Array;
  private readonly variances: Float64Array;
  private stepCount = 0;

  constructor(private readonly weights: Float64Array) {
    this.gradients = new Float64Array(weights.length);
    this.means = new Float64Array(weights.length);
    this.variances = new Float64Array(weights.length);
  }

  applyGradients(learningRate: number, weightDecay: number): void {
    const { weights, gradients, means, variances } = this;
    this.stepCount++;
    const meanCorrection = 1 - MEAN_DECAY ** this.stepCount;
    const varianceCorrection = 1 - VARIANCE_DECAY ** this.stepCount;
    gradients.forEach((gradient, index) => {
      means[index] = MEAN_DECAY * means[index] + (1 - MEAN_DECAY) * gradient;
      variances[index] = VARIANCE_DECAY * variances[index] + (1 - VARIANCE_DECAY) * gradient ** 2;
      const deviation = Math.sqrt(variances[index] / varianceCorrection) + EPSILON;
      const step = means[index] / meanCorrection / deviation + weightDecay * weights[index];
      weights[index] -= learningRate * step;
    });
    gradients.fill(0);
  }
}
