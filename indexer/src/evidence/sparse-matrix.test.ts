import { expect, test } from "vitest";

import {
  computeRowDotProduct,
  SparseAccumulator,
  SparseMatrixBuilder,
  transposeMatrix,
  visitRow,
} from "./sparse-matrix";

function buildMatrix() {
  const builder = new SparseMatrixBuilder();
  builder.addRow([
    [0, 1],
    [2, 2],
  ]);
  builder.addRow([[2, 3]]);
  return builder.build();
}

test("a column of a matrix is a row of its transpose", () => {
  const row = [];

  visitRow(transposeMatrix(buildMatrix(), 3), 2, (column, value) => row.push([column, value]));

  expect(row).toEqual([
    [0, 2],
    [1, 3],
  ]);
});

test("the dot product multiplies a row with a dense vector", () => {
  expect(computeRowDotProduct(buildMatrix(), 0, Float32Array.of(5, 6, 7))).toBe(19);
});

test("a cleared accumulator is zero", () => {
  const accumulator = new SparseAccumulator(3);
  accumulator.addRow(buildMatrix(), 0, 2);

  accumulator.clear();

  expect([...accumulator.values]).toEqual([0, 0, 0]);
});
