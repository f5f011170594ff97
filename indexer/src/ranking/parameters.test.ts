import { expect, test } from "vitest";

import { FEATURES } from "./features";
import { readNetwork } from "./parameters";

test("the committed parameters have a weight for each feature", () => {
  const { hiddenWeights, hiddenCount } = readNetwork();

  expect(hiddenWeights.length).toBe(hiddenCount * (FEATURES.length + 1));
});
