import { COMPLETION_LIMIT, getQueryError, normalizeQuery } from "@akin/contract";
import { keepPreviousData, useQuery } from "@tanstack/react-query";

import { useDeviceData } from "../contexts/DeviceDataContext";
import { useHistory } from "../contexts/HistoryContext";
import { useSavedTerms } from "../contexts/SavedTermsContext";
import { useServices } from "../contexts/ServicesContext";
import { useDebouncedValue } from "./useDebouncedValue";

const AUTOCOMPLETE_DEBOUNCE_MS = 250;
const MIN_PREFIX_LENGTH = 2;
const NO_COMPLETIONS: string[] = [];

function canComplete(prefix: string): boolean {
  return Array.from(prefix).length >= MIN_PREFIX_LENGTH && getQueryError(prefix) === null;
}

/** Returns completions for the raw field text `input`; from the cached lookups on a failure. */
export function useAutocomplete(input: string): string[] {
  const { api } = useServices();
  const { lookupCache } = useDeviceData();
  const { entries } = useHistory();
  const { isSaved } = useSavedTerms();
  const typedPrefix = normalizeQuery(input);
  const prefix = useDebouncedValue(typedPrefix, AUTOCOMPLETE_DEBOUNCE_MS);

  // "Clear history" leaves the cache intact, so a term must also be in the history or saved.
  async function getCachedCompletions(): Promise<string[]> {
    const historyTerms = new Set(entries.map((entry) => normalizeQuery(entry.text)));
    const cachedTerms = await lookupCache.getKeys();
    return cachedTerms
      .filter((term) => term.startsWith(prefix) && (historyTerms.has(term) || isSaved(term)))
      .slice(0, COMPLETION_LIMIT);
  }

  // Each prefix has its own query, so a late reply cannot replace that of a newer prefix.
  const { data } = useQuery({
    queryKey: ["completions", prefix],
    queryFn: async () => ({
      prefix,
      completions: await api.getCompletions(prefix).catch(getCachedCompletions),
    }),
    enabled: canComplete(prefix),
    placeholderData: keepPreviousData,
  });

  if (data === undefined || !canComplete(typedPrefix)) {
    return NO_COMPLETIONS;
  }
  // The previous completions stay visible while the same word is extended or shortened.
  const isSameWord = typedPrefix.startsWith(data.prefix) || data.prefix.startsWith(typedPrefix);
  return isSameWord ? data.completions : NO_COMPLETIONS;
}
