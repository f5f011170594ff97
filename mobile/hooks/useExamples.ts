import { normalizeQuery, type Example } from "@akin/contract";
import { useQuery } from "@tanstack/react-query";

import { useServices } from "../contexts/ServicesContext";
import { toRequestState, type RequestState } from "./requestState";

export function useExamples(term: string): RequestState<Example[]> {
  const { api } = useServices();
  return toRequestState(
    useQuery({
      queryKey: ["examples", normalizeQuery(term)],
      queryFn: () => api.getExamples(term),
    })
  );
}
