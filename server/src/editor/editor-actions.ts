import { normalizeQuery } from "@akin/contract";

import { applyToOverlay, auditActiveCorrections } from "../corrections/audit-corrections";
import {
  CORRECTION_STATUS_DESCRIPTIONS,
  getNewTerm,
  type SuggestionChange,
} from "../corrections/correction";
import {
  insertCorrection,
  lockCorrections,
  markCorrectionReverted,
} from "../corrections/correction-repository";
import type { Database } from "../database/database";
import { reopenReports, resolveReports } from "../reports/report-repository";
import { describeChange } from "./format-corrections";

/** Records `change` and closes the reports of its suggestion. Throws if it would have no effect. */
export function recordCorrection(
  database: Database,
  change: SuggestionChange
): Promise<{ correctionId: number; resolvedReportCount: number }> {
  return database.runTransaction(async (transaction) => {
    await lockCorrections(transaction);
    const { overlay } = await auditActiveCorrections(transaction);

    const termToCheck = change.kind === "block" ? change.term : getNewTerm(change);
    if (termToCheck !== undefined && overlay.blockedTerms.has(normalizeQuery(termToCheck))) {
      throw new Error(`Cannot ${describeChange(change)}: "${termToCheck}" is already blocked.`);
    }
    const status = await applyToOverlay(transaction, overlay, change);
    if (status !== "applied") {
      throw new Error(
        `Cannot ${describeChange(change)}: ${CORRECTION_STATUS_DESCRIPTIONS[status]}.`
      );
    }

    const correctionId = await insertCorrection(transaction, change);
    const resolvedReportCount = await resolveReports(transaction, correctionId, change);
    return { correctionId, resolvedReportCount };
  });
}

/** Reverts a correction and returns the number of reports that this reopens. */
export function revertCorrection(database: Database, correctionId: number): Promise<number> {
  return database.runTransaction(async (transaction) => {
    if (!(await markCorrectionReverted(transaction, correctionId))) {
      throw new Error(`No active correction has id ${correctionId}.`);
    }
    return reopenReports(transaction, correctionId);
  });
}
