import { DAILY_REPORT_LIMIT, type ReportRequest } from "@akin/contract";

import type { Database } from "../database/database";
import { findSenseById } from "../search-index/index-repository";
import { getIntakeState, insertReport, lockInstallReports } from "./report-repository";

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
    await lockInstallReports(transaction, installId);
    const { isRepeated, recentReportCount } = await getIntakeState(
      transaction,
      installId,
      report.id
    );
    if (isRepeated) {
      return "stored";
    }
    if (recentReportCount >= DAILY_REPORT_LIMIT) {
      return "daily_limit_reached";
    }
    if ((await findSenseById(transaction, report.senseId)) === undefined) {
      return "unknown_sense";
    }
    await insertReport(transaction, installId, report);
    return "stored";
  });
}
