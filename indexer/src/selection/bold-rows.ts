/** The app shows this many leading rows in bold. */
export const BOLD_ROW_COUNT = 5;

/** Keeps a demoted row's score below that of the last bold row after rounding. */
const DEMOTION_FACTOR = 0.9;

export function compareByFit(first: { fit: number }, second: { fit: number }): number {
  return second.fit - first.fit;
}

/**
 * Moves the rows that fail `mayBeBold` below the bold ones, or removes them if the other rows
 * cannot fill the bold ones. `rows` and the result are ordered by fit.
 */
export function demoteIneligibleRows<Row extends { fit: number }>(
  rows: Row[],
  mayBeBold: (row: Row) => boolean
): Row[] {
  const boldRows = rows.filter(mayBeBold).slice(0, BOLD_ROW_COUNT);
  if (boldRows.length < BOLD_ROW_COUNT) {
    return boldRows;
  }
  const maxIneligibleFit = DEMOTION_FACTOR * boldRows[BOLD_ROW_COUNT - 1].fit;
  if (rows.every((row) => row.fit <= maxIneligibleFit || mayBeBold(row))) {
    return rows;
  }
  // The fits keep their ranks while the rows move, so that no demoted rows tie.
  return [...boldRows, ...rows.filter((row) => !boldRows.includes(row))].map((row, rank) => ({
    ...row,
    fit: rows[rank].fit * (rank < BOLD_ROW_COUNT ? 1 : DEMOTION_FACTOR),
  }));
}
