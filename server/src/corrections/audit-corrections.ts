import { normalizeQuery } from "@akin/contract";

import type { Queryable } from "../database/database";
import { findSenseById, findSensesByQuery } from "../search-index/index-repository";
import { applySenseChange } from "./apply-sense-change";
import {
  type AuditedCorrection,
  type CorrectionStatus,
  getNewTerm,
  type SuggestionChange,
} from "./correction";
import { type CorrectionOverlay, correctSenses } from "./correction-overlay";
import { findActiveCorrections } from "./correction-repository";
import { hideEmptiedTerms } from "./hide-emptied-terms";

export interface CorrectionAudit {
  corrections: AuditedCorrection[];
  /** The corrections that are kept but have no effect on the loaded index. */
  inapplicableCorrections: AuditedCorrection[];
  overlay: CorrectionOverlay;
}

/** Adds `change` to `overlay` if it applies to the loaded index, and returns its status. */
export async function applyToOverlay(
  database: Queryable,
  overlay: CorrectionOverlay,
  change: SuggestionChange
): Promise<CorrectionStatus> {
  if (change.kind === "block") {
    overlay.blockedTerms.add(normalizeQuery(change.term));
    return "applied";
  }

  const sense =
    overlay.correctedSensesById.get(change.senseId) ??
    (await findSenseById(database, change.senseId));
  if (sense === undefined) {
    return "sense_missing";
  }
  const result = applySenseChange(sense, change);
  if (result.status !== "applied") {
    return result.status;
  }

  // Tapping a suggestion looks it up, so every suggestion must have results of its own.
  const newTerm = getNewTerm(change);
  if (newTerm !== undefined) {
    const newTermSenses = await findSensesByQuery(database, normalizeQuery(newTerm));
    if (correctSenses(newTermSenses, overlay).length === 0) {
      return "new_term_without_results";
    }
  }

  overlay.correctedSensesById.set(sense.id, { ...sense, suggestions: result.suggestions });
  return "applied";
}

/** Replays the active corrections on the loaded index: gives the status of each and their effect. */
export async function auditActiveCorrections(database: Queryable): Promise<CorrectionAudit> {
  const overlay: CorrectionOverlay = {
    correctedSensesById: new Map(),
    blockedTerms: new Set(),
    emptiedTerms: new Set(),
  };
  const corrections: AuditedCorrection[] = [];
  for (const correction of await findActiveCorrections(database)) {
    const status = await applyToOverlay(database, overlay, correction.change);
    corrections.push({ ...correction, status });
  }
  await hideEmptiedTerms(database, overlay);
  const inapplicableCorrections = corrections.filter(({ status }) => status !== "applied");
  return { corrections, inapplicableCorrections, overlay };
}
