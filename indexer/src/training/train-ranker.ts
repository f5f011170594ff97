import { type FeatureFamily, FEATURES } from "../ranking/features";
import type { Network } from "../ranking/network";
import { trainNetwork } from "./train-network";
import type { TrainingExample } from "./training-set";

/** These say how readily a term comes to mind, and not how well it fits. */
const POPULARITY_FAMILIES: FeatureFamily[] = ["frequency", "form", "priority"];

function findFeatureIndexes(families: FeatureFamily[]): number[] {
  return FEATURES.flatMap(({ family }, index) => (families.includes(family) ? [index] : []));
}

export function trainRanker(
  examples: TrainingExample[],
  withheldFamilies: FeatureFamily[] = []
): Network {
  return trainNetwork(examples, {
    inputCount: FEATURES.length,
    popularityFeatures: findFeatureIndexes(POPULARITY_FAMILIES),
    excludedFeatures: findFeatureIndexes(withheldFamilies),
  });
}
