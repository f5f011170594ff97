import { createSharedFloats, createSharedIntegers } from "./shared-arrays";

/** A matrix in compressed sparse row form. Row r is at `rowStarts[r]` to `rowStarts[r + 1]`. */
export interface SparseMatrix {
  rowStarts: Int32Array;
  columns: Int32Array;
  values: Float32Array;
}

function createMatrix(rowCount: number, valueCount: number): SparseMatrix {
  return {
    rowStarts: createSharedIntegers(rowCount + 1),
    columns: createSharedIntegers(valueCount),
    values: createSharedFloats(valueCount),
  };
}

export class SparseMatrixBuilder {
  private readonly rowStarts = [0];
  private readonly columns: number[] = [];
  private readonly values: number[] = [];

  addValue(column: number, value: number): void {
    this.columns.push(column);
    this.values.push(value);
  }

  endRow(): void {
    this.rowStarts.push(this.columns.length);
  }

  addRow(row: Iterable<[column: number, value: number]>): void {
    for (const [column, value] of row) {
      this.addValue(column, value);
    }
    this.endRow();
  }

  build(): SparseMatrix {
    const matrix = createMatrix(this.rowStarts.length - 1, this.values.length);
    matrix.rowStarts.set(this.rowStarts);
    matrix.columns.set(this.columns);
    matrix.values.set(this.values);
    return matrix;
  }
}

export function getRowLength(matrix: SparseMatrix, row: number): number {
  return matrix.rowStarts[row + 1] - matrix.rowStarts[row];
}

export function visitRow(
  matrix: SparseMatrix,
  row: number,
  visit: (column: number, value: number) => void
): void {
  for (let index = matrix.rowStarts[row]; index < matrix.rowStarts[row + 1]; index++) {
    visit(matrix.columns[index], matrix.values[index]);
  }
}

export function computeRowDotProduct(
  matrix: SparseMatrix,
  row: number,
  vector: Float32Array
): number {
  const { rowStarts, columns, values } = matrix;
  let sum = 0;
  for (let index = rowStarts[row], end = rowStarts[row + 1]; index < end; index++) {
    sum += values[index] * vector[columns[index]];
  }
  return sum;
}

/** Each row of the result lists its columns in ascending order. */
export function transposeMatrix(matrix: SparseMatrix, columnCount: number): SparseMatrix {
  const { rowStarts, columns, values } = createMatrix(columnCount, matrix.values.length);
  for (const column of matrix.columns) {
    rowStarts[column + 1]++;
  }
  for (let row = 0; row < columnCount; row++) {
    rowStarts[row + 1] += rowStarts[row];
  }
  const nextIndexes = rowStarts.slice();
  for (let row = 0; row < matrix.rowStarts.length - 1; row++) {
    visitRow(matrix, row, (column, value) => {
      const index = nextIndexes[column]++;
      columns[index] = row;
      values[index] = value;
    });
  }
  return { rowStarts, columns, values };
}

/** A dense vector that is cleared in time proportional to its non-zero values. */
export class SparseAccumulator {
  readonly values: Float32Array;
  readonly indexes: number[] = [];

  constructor(length: number) {
    this.values = new Float32Array(length);
  }

  /** `amount` must be positive. */
  add(index: number, amount: number): void {
    if (this.values[index] === 0) {
      this.indexes.push(index);
    }
    this.values[index] += amount;
  }

  addRow(matrix: SparseMatrix, row: number, weight: number): void {
    for (let index = matrix.rowStarts[row]; index < matrix.rowStarts[row + 1]; index++) {
      this.add(matrix.columns[index], weight * matrix.values[index]);
    }
  }

  computeNorm(): number {
    let squaredNorm = 0;
    for (const index of this.indexes) {
      squaredNorm += this.values[index] ** 2;
    }
    return Math.sqrt(squaredNorm);
  }

  clear(): void {
    for (const index of this.indexes) {
      this.values[index] = 0;
    }
    this.indexes.length = 0;
  }
}
