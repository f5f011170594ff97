import { z } from "zod";

import { createJsonCodec, createJsonLinesCodec, type Codec } from "./codecs";
import { STORAGE_KEYS } from "./keys";
import type { KeyValueStorage } from "./keyValueStorage";
import { lookupCodec } from "./lookupCodec";
import { createLruCache, type LruCache } from "./lruCache";
import { createPersistedStore, type PersistedStore } from "./persistedStore";
import {
  DEFAULT_SETTINGS,
  historyEntrySchema,
  reportSchema,
  savedTermSchema,
  settingsSchema,
  type HistoryEntry,
  type LookupResult,
  type Report,
  type SavedTerm,
  type Settings,
} from "./records";

export const MAX_CACHE_ENTRIES = 500;
const MAX_CACHE_AGE_MS = 30 * 24 * 60 * 60 * 1000;

/** Everything that the app keeps on the device. */
export interface DeviceData {
  settings: PersistedStore<Settings>;
  history: PersistedStore<HistoryEntry[]>;
  savedTerms: PersistedStore<SavedTerm[]>;
  reports: PersistedStore<Report[]>;
  installId: PersistedStore<string | null>;
  isLongPressHintDismissed: PersistedStore<boolean>;
  lookupCache: LruCache<LookupResult>;
  translationCache: LruCache<string>;
}

export function createDeviceData(storage: KeyValueStorage): DeviceData {
  const cacheOptions = { storage, maxEntries: MAX_CACHE_ENTRIES, maxAgeMs: MAX_CACHE_AGE_MS };
  const lookupCache = createLruCache<LookupResult>({
    ...cacheOptions,
    indexKey: STORAGE_KEYS.lookupCache,
    codec: lookupCodec,
  });
  const translationCache = createLruCache<string>({
    ...cacheOptions,
    indexKey: STORAGE_KEYS.translationCache,
    codec: createJsonCodec<string | null>(z.string(), null),
  });

  async function evictEntries(): Promise<boolean> {
    return (await lookupCache.evictEntries()) || translationCache.evictEntries();
  }

  function createStore<Value>(key: string, codec: Codec<Value>): PersistedStore<Value> {
    return createPersistedStore({ storage, key, codec, evictEntries });
  }

  return {
    settings: createStore(STORAGE_KEYS.settings, createJsonCodec(settingsSchema, DEFAULT_SETTINGS)),
    history: createStore(STORAGE_KEYS.history, createJsonLinesCodec(historyEntrySchema)),
    savedTerms: createStore(STORAGE_KEYS.savedTerms, createJsonLinesCodec(savedTermSchema)),
    reports: createStore(STORAGE_KEYS.reports, createJsonLinesCodec(reportSchema)),
    installId: createStore(STORAGE_KEYS.installId, createJsonCodec<string | null>(z.uuid(), null)),
    isLongPressHintDismissed: createStore(
      STORAGE_KEYS.longPressHint,
      createJsonCodec(z.boolean(), false)
    ),
    lookupCache,
    translationCache,
  };
}
