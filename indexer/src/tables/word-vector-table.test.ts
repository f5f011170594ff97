import { expect, test } from "vitest";

import { decodeVector, encodeVector } from "./word-vector-table";

test("a decoded vector keeps the direction of the original", () => {
  const vector = Array.from({ length: 100 }, (_, index) => 7 * Math.sin(index * index));

  const decoded = decodeVector(encodeVector(vector));

  const dotProduct = vector.reduce((sum, value, index) => sum + value * decoded[index], 0);
  expect(dotProduct / Math.hypot(...vector)).toBeGreaterThan(0.99);
});
