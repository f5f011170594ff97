import { normalizeQuery } from "@akin/contract";
import { useQuery } from "@tanstack/react-query";

import { useServices } from "../contexts/ServicesContext";

const MAX_ALTERNATIVES = 3;

interface SpellingAlternatives {
  alternatives: string[];
  isLoading: boolean;
}

/** Returns what `text`, a query without results, may have meant. A failure yields none. */
export function useSpellingAlternatives(text: string): SpellingAlternatives {
  const { api } = useServices();
  const normalizedText = normalizeQuery(text);
  const { data: completions = [], isPending } = useQuery({
    queryKey: ["spelling-alternatives", normalizedText],
    queryFn: () => api.getCompletions(normalizedText),
  });

  return {
    alternatives: completions
      .filter((completion) => normalizeQuery(completion) !== normalizedText)
      .slice(0, MAX_ALTERNATIVES),
    isLoading: isPending,
  };
}
