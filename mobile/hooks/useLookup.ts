import { skipToken, useQuery, useQueryClient } from "@tanstack/react-query";

import { useDeviceData } from "../contexts/DeviceDataContext";
import { useServices } from "../contexts/ServicesContext";
import { fetchLookup, fetchLookupRemainder, isLookupComplete } from "../services/lookups";
import { createHistoryActions } from "../storage/history";
import type { LookupResult } from "../storage/records";
import { getVisitKey, removeOldVisits } from "./lookupVisits";
import { toRequestState, type RequestState } from "./requestState";

/** Whether the suggestions beyond each sense's first page have arrived. */
export type RemainderStatus = "complete" | "loading" | "failed";

export type LookupState = RequestState<LookupResult> & { remainderStatus: RemainderStatus };

function getRemainderStatus(result: LookupResult | undefined, hasError: boolean): RemainderStatus {
  if (result === undefined || isLookupComplete(result)) {
    return "complete";
  }
  return hasError || result.source === "cache" ? "failed" : "loading";
}

/**
 * Looks up `text` once per `visitId` and records it in the history. A `visitId` that was seen
 * before returns its result on the first render, without a request.
 */
export function useLookup(text: string, visitId: string): LookupState {
  const { api, createId } = useServices();
  // The store is used instead of `useHistory`, whose every change would render the results again.
  const { lookupCache, history } = useDeviceData();
  const queryClient = useQueryClient();
  const visitKey = getVisitKey(text, visitId);

  const firstPage = useQuery({
    queryKey: visitKey,
    async queryFn() {
      removeOldVisits(queryClient);
      const isRefresh = queryClient.getQueryData(visitKey) !== undefined;
      const result = await fetchLookup({ api, lookupCache }, text);
      if (!isRefresh && result.senses.length > 0) {
        void createHistoryActions(history, createId).recordLookup(text);
      }
      return result;
    },
    gcTime: Infinity,
    refetchOnReconnect: ({ state }) => (state.data?.source === "index" ? false : "always"),
  });

  const firstResult = firstPage.data;
  const needsRemainder = firstResult?.source === "index" && !isLookupComplete(firstResult);
  const remainder = useQuery({
    queryKey: [...visitKey, "remainder"],
    queryFn: needsRemainder
      ? () => fetchLookupRemainder({ api, lookupCache }, firstResult)
      : skipToken,
    gcTime: Infinity,
  });

  const result = remainder.data ?? firstResult;
  return {
    ...toRequestState({
      data: result,
      error: firstPage.error,
      refetch: needsRemainder ? remainder.refetch : firstPage.refetch,
    }),
    remainderStatus: getRemainderStatus(result, remainder.error !== null),
  };
}
