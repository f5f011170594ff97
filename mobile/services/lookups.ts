import { normalizeQuery, type Sense } from "@akin/contract";

import { isApiError } from "../api/apiError";
import type { ApiClient } from "../api/client";
import type { LruCache } from "../storage/lruCache";
import type { LookupResult } from "../storage/records";
import { isFullyLoaded } from "../utils/suggestionSections";

export const REMAINDER_CONCURRENCY = 4;

export interface LookupSources {
  api: ApiClient;
  lookupCache: LruCache<LookupResult>;
}

export function isLookupComplete(result: LookupResult): boolean {
  return result.senses.every(isFullyLoaded);
}

/** Requests the backend first, so that corrections arrive. Reads the cache on a network error. */
export async function fetchLookup(
  { api, lookupCache }: LookupSources,
  text: string
): Promise<LookupResult> {
  let result: LookupResult;
  try {
    const response = await api.getLookup(text);
    result = { ...response, fetchedAt: new Date().toISOString(), source: "index" };
  } catch (error) {
    const cachedResult = isApiError(error, "network")
      ? await lookupCache.get(normalizeQuery(text))
      : null;
    if (cachedResult === null) {
      throw error;
    }
    return cachedResult;
  }
  if (result.senses.length > 0 && isLookupComplete(result)) {
    void lookupCache.set(normalizeQuery(text), result);
  }
  return result;
}

async function fetchCompleteSense(api: ApiClient, sense: Sense): Promise<Sense> {
  // A correction between two requests shifts the offsets, so a page can repeat a term or be empty.
  const suggestionsByTerm = new Map(sense.suggestions.map((item) => [item.term, item]));
  let offset = sense.suggestions.length;
  while (suggestionsByTerm.size < sense.total) {
    const page = await api.getMoreSuggestions(sense.id, offset);
    if (page.every((item) => suggestionsByTerm.has(item.term))) {
      break;
    }
    page.forEach((item) => suggestionsByTerm.set(item.term, item));
    offset += page.length;
  }
  return { ...sense, suggestions: [...suggestionsByTerm.values()], total: suggestionsByTerm.size };
}

async function fetchCompleteSenses(api: ApiClient, senses: Sense[]): Promise<Sense[]> {
  const incompleteSenses = senses.filter((sense) => !isFullyLoaded(sense));
  const completedSenses = new Map<string, Sense>();
  for (let start = 0; start < incompleteSenses.length; start += REMAINDER_CONCURRENCY) {
    const batch = incompleteSenses.slice(start, start + REMAINDER_CONCURRENCY);
    for (const sense of await Promise.all(batch.map((item) => fetchCompleteSense(api, item)))) {
      completedSenses.set(sense.id, sense);
    }
  }
  return senses.map((sense) => completedSenses.get(sense.id) ?? sense);
}

/**
 * Fetches the suggestions that `partialResult` lacks, and caches the whole. After a failure it
 * caches `partialResult` instead, unless that would replace a complete entry.
 */
export async function fetchLookupRemainder(
  { api, lookupCache }: LookupSources,
  partialResult: LookupResult
): Promise<LookupResult> {
  const cacheKey = partialResult.query.normalized;
  try {
    const senses = await fetchCompleteSenses(api, partialResult.senses);
    const result = { ...partialResult, senses };
    void lookupCache.set(cacheKey, result);
    return result;
  } catch (error) {
    const cachedResult = await lookupCache.get(cacheKey);
    if (cachedResult === null || !isLookupComplete(cachedResult)) {
      await lookupCache.set(cacheKey, partialResult);
    }
    throw error;
  }
}
