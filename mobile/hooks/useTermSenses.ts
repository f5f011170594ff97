import { normalizeQuery, type Sense } from "@akin/contract";
import { useQuery, useQueryClient } from "@tanstack/react-query";

import { useDeviceData } from "../contexts/DeviceDataContext";
import { useServices } from "../contexts/ServicesContext";
import { fetchLookup } from "../services/lookups";
import { findLatestVisitResult } from "./lookupVisits";
import { toRequestState, type RequestState } from "./requestState";

/** Returns the senses of `term`, from a retained visit if there is one. Records no history. */
export function useTermSenses(term: string): RequestState<Sense[]> {
  const { api } = useServices();
  const { lookupCache } = useDeviceData();
  const queryClient = useQueryClient();

  return toRequestState(
    useQuery({
      queryKey: ["senses", normalizeQuery(term)],
      queryFn: async () => (await fetchLookup({ api, lookupCache }, term)).senses,
      initialData: () => findLatestVisitResult(queryClient, term)?.senses,
    })
  );
}
