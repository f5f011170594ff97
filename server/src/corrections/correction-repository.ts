import type { Queryable } from "../database/database";
import type { Correction, SuggestionChange } from "./correction";

/** Returns the corrections that are not reverted, in the order in which they apply. */
export function findActiveCorrections(database: Queryable): Promise<Correction[]> {
  return database.query(
    `SELECT id, change, created_at AS "createdAt" FROM corrections WHERE reverted_at IS NULL ORDER BY id`
  );
}

/** Returns a value that changes whenever a correction is recorded or reverted. */
export async function getCorrectionRevision(database: Queryable): Promise<string> {
  const [{ revision }] = await database.query<{ revision: string }>(
    "SELECT concat_ws('/', count(*), count(reverted_at), max(created_at)) AS revision FROM corrections"
  );
  return revision;
}

/** Makes other editors wait until `transaction` ends. Readers do not wait. */
export async function lockCorrections(transaction: Queryable): Promise<void> {
  await transaction.query("LOCK TABLE corrections IN SHARE ROW EXCLUSIVE MODE");
}

/** Returns the id of the new correction. */
export async function insertCorrection(
  database: Queryable,
  change: SuggestionChange
): Promise<number> {
  const [{ id }] = await database.query<{ id: number }>(
    "INSERT INTO corrections (change) VALUES ($1) RETURNING id",
    [change]
  );
  return id;
}

/** Returns false if no active correction has `correctionId`. */
export async function markCorrectionReverted(
  database: Queryable,
  correctionId: number
): Promise<boolean> {
  const rows = await database.query(
    "UPDATE corrections SET reverted_at = now() WHERE id = $1 AND reverted_at IS NULL RETURNING id",
    [correctionId]
  );
  return rows.length > 0;
}
