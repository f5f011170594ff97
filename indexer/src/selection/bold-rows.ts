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
  const eligibleRows = rows.filter(mayBeBold);
  if (eligibleRows.length === rows.length || eligibleRows.length < BOLD_ROW_COUNT) {
    return eligibleRows;
  }
  const maxFit = DEMOTION_FACTOR * eligibleRows[BOLD_ROW_COUNT - 1].fit;
  return rows
    .map((row) => (mayBeBold(row) || row.fit <= maxFit ? row : { ...row, fit: maxFit }))
    .sort(compareByFit);
}
