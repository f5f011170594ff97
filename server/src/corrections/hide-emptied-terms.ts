import type { Queryable } from "../database/database";
import {
  findFormsWithOnlySenses,
  findSensesByFirstSuggestion,
} from "../search-index/index-repository";
import { type CorrectionOverlay, correctSense } from "./correction-overlay";

async function findEmptiedTerms(
  database: Queryable,
  overlay: CorrectionOverlay
): Promise<string[]> {
  // A sense without a correction of its own is empty only if its first suggestion is hidden.
  const hiddenTerms = [...overlay.blockedTerms, ...overlay.emptiedTerms];
  const affectedSenses = [
    ...overlay.correctedSensesById.values(),
    ...(await findSensesByFirstSuggestion(database, hiddenTerms)),
  ];
  const emptySenseIds = affectedSenses
    .filter((sense) => correctSense(sense, overlay).suggestions.length === 0)
    .map(({ id }) => id);
  return findFormsWithOnlySenses(database, emptySenseIds);
}

/** Fills `overlay.emptiedTerms`. Repeats until it is stable: hiding one term can empty another. */
export async function hideEmptiedTerms(
  database: Queryable,
  overlay: CorrectionOverlay
): Promise<void> {
  let previousCount: number;
  do {
    previousCount = overlay.emptiedTerms.size;
    overlay.emptiedTerms = new Set(await findEmptiedTerms(database, overlay));
  } while (overlay.emptiedTerms.size > previousCount);
}
