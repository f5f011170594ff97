import { normalizeQuery, type ReportReason, type ReportRequest } from "@akin/contract";

import type { SuggestionChange } from "../corrections/correction";
import type { Queryable } from "../database/database";

const IS_OPEN = "dismissed_at IS NULL AND correction_id IS NULL";

/** The open reports of one suggestion in one sense. */
export interface ReportGroup {
  senseId: string;
  /** Null, like `gloss`, if the sense is no longer in the index. */
  headword: string | null;
  gloss: string | null;
  suggestion: string;
  reportCount: number;
  installCount: number;
  reasonCounts: Partial<Record<ReportReason, number>>;
  comments: string[];
  lastReceivedAt: Date;
}

interface IntakeState {
  /** A report with the same id is already stored. */
  isRepeated: boolean;
  /** The number of the install's reports in the last 24 hours. */
  recentReportCount: number;
}

/** Serializes the reports of `installId` across all server processes until `transaction` ends. */
export async function lockInstallReports(transaction: Queryable, installId: string): Promise<void> {
  await transaction.query("SELECT pg_advisory_xact_lock(uuid_hash_extended($1, 0))", [installId]);
}

export async function getIntakeState(
  database: Queryable,
  installId: string,
  reportId: string
): Promise<IntakeState> {
  const [state] = await database.query<IntakeState>(
    `SELECT EXISTS (SELECT FROM reports WHERE id = $1) AS "isRepeated",
            count(*)::integer AS "recentReportCount"
     FROM reports WHERE install_id = $2 AND received_at > now() - interval '24 hours'`,
    [reportId, installId]
  );
  return state;
}

/** Does nothing if a report with the same id exists. */
export async function insertReport(
  database: Queryable,
  installId: string,
  report: ReportRequest
): Promise<void> {
  await database.query(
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
}

function countReasons(reasons: ReportReason[]): ReportGroup["reasonCounts"] {
  const reasonCounts: ReportGroup["reasonCounts"] = {};
  for (const reason of reasons) {
    reasonCounts[reason] = (reasonCounts[reason] ?? 0) + 1;
  }
  return reasonCounts;
}

/** Returns the groups that the most installs reported first, each with its newest comment first. */
export async function findOpenReportGroups(database: Queryable): Promise<ReportGroup[]> {
  const rows = await database.query<
    Omit<ReportGroup, "reasonCounts"> & { reasons: ReportReason[] }
  >(
    `SELECT sense_id AS "senseId", headword, gloss, suggestion,
            count(*)::integer AS "reportCount",
            count(DISTINCT install_id)::integer AS "installCount",
            array_agg(reason ORDER BY reason) AS reasons,
            array_remove(array_agg(comment ORDER BY received_at DESC), '') AS comments,
            max(received_at) AS "lastReceivedAt"
     FROM reports LEFT JOIN search_index.senses ON senses.id = sense_id
     WHERE ${IS_OPEN}
     GROUP BY sense_id, headword, gloss, suggestion
     ORDER BY "installCount" DESC, "reportCount" DESC, "lastReceivedAt" DESC`
  );
  return rows.map(({ reasons, ...group }) => ({ ...group, reasonCounts: countReasons(reasons) }));
}

/** Returns the number of dismissed reports. */
export async function dismissReports(
  database: Queryable,
  senseId: string,
  term: string
): Promise<number> {
  const rows = await database.query(
    `UPDATE reports SET dismissed_at = now()
     WHERE ${IS_OPEN} AND sense_id = $1 AND suggestion = $2 RETURNING id`,
    [senseId, normalizeQuery(term)]
  );
  return rows.length;
}

/** Closes the open reports of the suggestion that `change` corrects, and returns their number. */
export async function resolveReports(
  database: Queryable,
  correctionId: number,
  change: SuggestionChange
): Promise<number> {
  const senseId = change.kind === "block" ? null : change.senseId;
  const rows = await database.query(
    `UPDATE reports SET correction_id = $1
     WHERE ${IS_OPEN} AND suggestion = $2 AND ($3::text IS NULL OR sense_id = $3) RETURNING id`,
    [correctionId, normalizeQuery(change.term), senseId]
  );
  return rows.length;
}

/** Reopens the reports that `correctionId` resolved, and returns their number. */
export async function reopenReports(database: Queryable, correctionId: number): Promise<number> {
  const rows = await database.query(
    "UPDATE reports SET correction_id = NULL WHERE correction_id = $1 RETURNING id",
    [correctionId]
  );
  return rows.length;
}
