import { auditActiveCorrections } from "../corrections/audit-corrections";
import type { CorrectionOverlay } from "../corrections/correction-overlay";
import { getCorrectionRevision } from "../corrections/correction-repository";
import type { Queryable } from "../database/database";
import { ApiError } from "../http/api-error";
import { ResponseCache } from "../http/response-cache";
import {
  findFormsOfHeadwords,
  findIndexVersion,
  findSuggestTerms,
} from "../search-index/index-repository";
import { createSuggester, type Suggester } from "../suggest/suggester";

/** What a process keeps in memory for one index version and one revision of the corrections. */
export interface Snapshot {
  indexVersion: string;
  correctionRevision: string;
  suggester: Suggester;
  overlay: CorrectionOverlay;
  /** The forms that /suggest leaves out: blocked terms, their inflections, and emptied terms. */
  hiddenForms: Set<string>;
  lookupCache: ResponseCache;
  /** The corrections that do not apply to this index. */
  inapplicableCorrectionIds: number[];
}

async function getIndexVersion(database: Queryable): Promise<string> {
  const indexVersion = await findIndexVersion(database);
  if (indexVersion === null) {
    throw new ApiError(503, "service_unavailable", "No index is loaded.");
  }
  return indexVersion;
}

/** Returns `previous` if the database is unchanged, and a new snapshot otherwise. */
export async function updateSnapshot(database: Queryable, previous?: Snapshot): Promise<Snapshot> {
  // The versions are read before the data, so a change in between causes another update.
  const indexVersion = await getIndexVersion(database);
  const correctionRevision = await getCorrectionRevision(database);
  const isSameIndex = previous?.indexVersion === indexVersion;
  if (isSameIndex && previous.correctionRevision === correctionRevision) {
    return previous;
  }

  const { inapplicableCorrections, overlay } = await auditActiveCorrections(database);
  const blockedInflections = await findFormsOfHeadwords(database, [...overlay.blockedTerms]);
  return {
    indexVersion,
    correctionRevision,
    suggester: isSameIndex ? previous.suggester : createSuggester(await findSuggestTerms(database)),
    overlay,
    hiddenForms: new Set([...overlay.blockedTerms, ...blockedInflections, ...overlay.emptiedTerms]),
    lookupCache: new ResponseCache(),
    inapplicableCorrectionIds: inapplicableCorrections.map(({ id }) => id),
  };
}
