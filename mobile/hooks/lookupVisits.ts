import { normalizeQuery } from "@akin/contract";
import type { QueryClient, QueryKey } from "@tanstack/react-query";

import type { LookupResult } from "../storage/records";

/** How many visits keep their result in memory for back and forward navigation. */
export const MAX_RETAINED_VISITS = 50;

const VISIT_SCOPE = "visit";

/** The query key of one visit's lookup, and the prefix of its remainder's key. */
export function getVisitKey(text: string, visitId: string): QueryKey {
  return [VISIT_SCOPE, normalizeQuery(text), visitId];
}

export function findLatestVisitResult(
  queryClient: QueryClient,
  text: string
): LookupResult | undefined {
  return queryClient
    .getQueriesData<LookupResult>({ queryKey: [VISIT_SCOPE, normalizeQuery(text)] })
    .map(([, result]) => result)
    .filter((result) => result !== undefined)
    .at(-1);
}

export function removeOldVisits(queryClient: QueryClient): void {
  const visitKeyLength = getVisitKey("", "").length;
  const visitQueries = queryClient.getQueryCache().findAll({
    queryKey: [VISIT_SCOPE],
    predicate: ({ queryKey }) => queryKey.length === visitKeyLength,
  });
  for (const query of visitQueries.slice(0, -MAX_RETAINED_VISITS)) {
    if (query.getObserversCount() === 0) {
      queryClient.removeQueries({ queryKey: query.queryKey });
    }
  }
}
