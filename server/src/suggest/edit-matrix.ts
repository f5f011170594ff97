import {
  EDIT_COSTS,
  getInsertionCost,
  getOmissionCost,
  getOmittableLetters,
  getSubstitutionCost,
  UNREACHABLE_COST,
} from "./edit-costs";
import { ALL_LETTERS_MASK, getLetterBit } from "./letter-mask";

/**
 * The dynamic-programming matrix of a weighted Damerau-Levenshtein distance. Row `depth` holds the
 * cost of turning the first `depth` characters of a term into each prefix of the query, so terms
 * with a common prefix share their rows.
 */
export class EditMatrix {
  /** 1-based, like the columns. */
  private readonly queryCodes: number[];
  private readonly insertionCosts: number[];
  private readonly rows: number[][];
  /** By depth. */
  private readonly termCodes = [0];

  constructor(query: string) {
    const padded = `\0${query}`;
    this.queryCodes = padded.split("").map((character) => character.charCodeAt(0));
    this.insertionCosts = this.queryCodes.map((_, column) =>
      column === 0 ? 0 : getInsertionCost(padded[column], padded[column - 1])
    );
    const firstRow = [...this.insertionCosts];
    for (let column = 1; column < firstRow.length; column++) {
      firstRow[column] =
        firstRow[column - 1] +
        this.insertionCosts[column] +
        (column === 1 ? EDIT_COSTS.firstLetter : 0);
    }
    this.rows = [firstRow];
  }

  /**
   * Sets the term's character at `depth`, counted from 1, after all smaller depths were set.
   * Returns a lower bound on the cost of every term that starts with these characters, given that
   * they stand for at least `minColumn` characters of the query.
   */
  fillRow(depth: number, code: number, minColumn = 0): number {
    const { queryCodes, insertionCosts, rows, termCodes } = this;
    const row = (rows[depth] ??= [...rows[0]]);
    const previousRow = rows[depth - 1];
    const previousCode = termCodes[depth - 1];
    const firstLetterCost = depth === 1 ? EDIT_COSTS.firstLetter : 0;
    const omissionCost = getOmissionCost(code, previousCode) + firstLetterCost;
    termCodes[depth] = code;
    let cost = previousRow[0] + omissionCost;
    let lowerBound = minColumn === 0 ? cost : UNREACHABLE_COST;
    row[0] = cost;
    for (let column = 1; column < row.length; column++) {
      cost = Math.min(cost + insertionCosts[column], previousRow[column] + omissionCost);
      if (queryCodes[column] === code) {
        cost = Math.min(cost, previousRow[column - 1]);
        if (column > 1) {
          // A transposition that the next character completes bypasses this row.
          lowerBound = Math.min(lowerBound, previousRow[column - 2] + EDIT_COSTS.transposition);
        }
      } else {
        cost = Math.min(
          cost,
          previousRow[column - 1] + getSubstitutionCost(queryCodes[column], code) + firstLetterCost
        );
        if (column > 1 && queryCodes[column - 1] === code && queryCodes[column] === previousCode) {
          cost = Math.min(cost, rows[depth - 2][column - 2] + EDIT_COSTS.transposition);
        }
      }
      row[column] = cost;
      if (column >= minColumn) {
        lowerBound = Math.min(lowerBound, cost);
      }
    }
    return lowerBound;
  }

  /** Returns the cost of turning the term's first `depth` characters into the query's first `length`. */
  getCost(depth: number, length: number): number {
    return this.rows[depth][length];
  }

  /** Returns the cost of turning the whole of `termKey` into the whole query. */
  computeTermCost(termKey: string): number {
    for (let depth = 1; depth <= termKey.length; depth++) {
      this.fillRow(depth, termKey.charCodeAt(depth - 1));
    }
    return this.getCost(termKey.length, this.queryCodes.length - 1);
  }

  /**
   * Returns a mask with every letter for which the next row's lower bound can be `costLimit` or
   * less. `lowerBound` is that of the row at `depth`.
   */
  getViableLetters(depth: number, lowerBound: number, costLimit: number): number {
    const { queryCodes, rows } = this;
    const code = this.termCodes[depth];
    // A substitution costs more than any omission, so it makes no further letter viable.
    let mask = getOmittableLetters(code, costLimit - lowerBound);
    for (let column = 1; column < queryCodes.length && mask !== ALL_LETTERS_MASK; column++) {
      if (rows[depth][column - 1] <= costLimit) {
        mask |= getLetterBit(queryCodes[column]);
      }
      const startsTransposition = column > 1 && queryCodes[column] === code;
      if (
        startsTransposition &&
        rows[depth - 1][column - 2] + EDIT_COSTS.transposition <= costLimit
      ) {
        mask |= getLetterBit(queryCodes[column - 1]);
      }
    }
    return mask;
  }
}
