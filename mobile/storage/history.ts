import { cleanQueryText, normalizeQuery } from "@akin/contract";

import type { PersistedStore } from "./persistedStore";
import { MAX_HISTORY_ENTRIES, type HistoryEntry } from "./records";

/** Each action resolves to false if its write failed. */
export interface HistoryActions {
  /** Puts `text` first, replacing an earlier lookup of the same normalized text. */
  recordLookup(text: string): Promise<boolean>;
  clearHistory(): Promise<boolean>;
}

export function createHistoryActions(
  store: PersistedStore<HistoryEntry[]>,
  createId: () => string
): HistoryActions {
  return {
    recordLookup(text) {
      const normalizedText = normalizeQuery(text);
      const newEntry = {
        id: createId(),
        text: cleanQueryText(text),
        lookedUpAt: new Date().toISOString(),
      };
      return store.update((entries) => {
        const otherEntries = entries.filter(
          (entry) => normalizeQuery(entry.text) !== normalizedText
        );
        return [newEntry, ...otherEntries].slice(0, MAX_HISTORY_ENTRIES);
      });
    },
    clearHistory: () => store.update(() => []),
  };
}
