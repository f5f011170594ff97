import { DAILY_REPORT_LIMIT, normalizeQuery, type ReportRequest } from "@akin/contract";

import type { Database } from "../database/database";
import { findSenseById } from "../search-index/index-repository";

export type ReportOutcome = "stored" | "unknown_sense" | "daily_limit_reached";

/**
 * Stores `report` unless `installId` has reached its limit within the last 24 hours. Resolves
 * after the commit. A repeated report id is "stored" and is not counted again.
 */
export function submitReport(
  database: Database,
  installId: string,
  report: ReportRequest
): Promise<ReportOutcome> {
  return database.runTransaction(async (transaction) => {
    // Serializes the reports of one install across all server processes, so the count is exact.
    await transaction.query("SELECT pg_advisory_xact_lock(uuid_hash_extended($1, 0))", [installId]);

    const [{ isRepeated, recentCount }] = await transaction.query<{
      isRepeated: boolean;
      recentCount: number;
    }>(
      `SELECT EXISTS (SELECT FROM reports WHERE id = $1) AS "isRepeated",
              count(*)::integer AS "recentCount"
       FROM reports WHERE install_id = $2 AND received_at > now() - interval '24 hours'`,
      [report.id, installId]
    );
    if (isRepeated) {
      return "stored";
    }
    if (recentCount >= DAILY_REPORT_LIMIT) {
      return "daily_limit_reached";
    }
    if ((await findSenseById(transaction, report.senseId)) === undefined) {
      return "unknown_sense";
    }

    await transaction.query(
      `INSERT INTO reports (id, install_id, query, sense_id, suggestion, reason, comment, created_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7, to_timestamp($8)) ON CONFLICT (id) DO NOTHING`,
      [
        report.id,
        installId,
        report.query,
        report.senseId,
        normalizeQuery(report.suggestion),
        report.reason,
        report.comment,
        // PostgreSQL rejects some valid ISO 8601 text, such as year 0000 and offsets over 15:59.
        Date.parse(report.createdAt) / 1000,
      ]
    );
    return "stored";
  });
}
