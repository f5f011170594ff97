import { z } from "zod";

import { createJsonLinesCodec, type Codec } from "./codecs";
import { setItemWithEviction, type KeyValueStorage } from "./keyValueStorage";
import { createTaskQueue } from "./taskQueue";

const EVICTION_BATCH_SIZE = 25;

/** The write time of each entry by key, least recently used first. */
type CacheIndex = Map<string, number>;

const indexCodec = createJsonLinesCodec(z.tuple([z.string(), z.number()]));

/** No method rejects: a storage failure is a cache miss or a skipped write. */
export interface LruCache<Value> {
  /** Marks the entry as most recently used, without extending its lifetime. */
  get(key: string): Promise<Value | null>;
  set(key: string, value: Value): Promise<void>;
  /** Returns the keys of unexpired entries, most recently used first. */
  getKeys(): Promise<string[]>;
  /** Removes a batch of least recently used entries. Resolves to false if it removed none. */
  evictEntries(): Promise<boolean>;
}

interface LruCacheOptions<Value> {
  storage: KeyValueStorage;
  /** The storage key of the index, and the prefix of each entry's storage key. */
  indexKey: string;
  codec: Pick<Codec<Value>, "encode"> & Pick<Codec<Value | null>, "decode">;
  maxEntries: number;
  maxAgeMs: number;
}

export function createLruCache<Value>({
  storage,
  indexKey,
  codec,
  maxEntries,
  maxAgeMs,
}: LruCacheOptions<Value>): LruCache<Value> {
  const enqueueTask = createTaskQueue();
  const entryPrefix = `${indexKey}/`;
  let loadedIndex: CacheIndex | undefined;

  /** Entries and the index are separate writes, so a restart between them leaves a mismatch. */
  async function readIndex(): Promise<CacheIndex> {
    const storedKeys = new Set(
      (await storage.getAllKeys())
        .filter((storageKey) => storageKey.startsWith(entryPrefix))
        .map((storageKey) => storageKey.slice(entryPrefix.length))
    );
    const indexRows = indexCodec.decode((await storage.getItem(indexKey)) ?? "");
    const index = new Map(indexRows.filter(([key]) => storedKeys.has(key)));
    const unindexedKeys = [...storedKeys].filter((key) => !index.has(key));
    await removeEntries(index, unindexedKeys);
    return index;
  }

  async function removeEntries(index: CacheIndex, keys: string[]): Promise<void> {
    await storage.removeItems(keys.map((key) => entryPrefix + key));
    keys.forEach((key) => index.delete(key));
  }

  async function evictBatch(index: CacheIndex): Promise<boolean> {
    const keys = [...index.keys()].slice(0, EVICTION_BATCH_SIZE);
    await removeEntries(index, keys);
    return keys.length > 0;
  }

  function markUsed(index: CacheIndex, key: string, writtenAt: number): void {
    index.delete(key);
    index.set(key, writtenAt);
  }

  /** After a failure the order is still right in memory, and the next write persists it. */
  async function writeIndex(index: CacheIndex): Promise<void> {
    await storage.setItem(indexKey, indexCodec.encode([...index])).catch(() => undefined);
  }

  /** Runs `task` exclusively, on an index that holds no expired entry. */
  function runTask<Result>(
    fallback: Result,
    task: (index: CacheIndex) => Promise<Result>
  ): Promise<Result> {
    return enqueueTask(async () => {
      loadedIndex ??= await readIndex();
      const expiredRows = [...loadedIndex].filter(
        ([, writtenAt]) => Date.now() - writtenAt >= maxAgeMs
      );
      await removeEntries(
        loadedIndex,
        expiredRows.map(([key]) => key)
      );
      return task(loadedIndex);
    }).catch(() => fallback);
  }

  async function readEntry(index: CacheIndex, key: string): Promise<Value | null> {
    const writtenAt = index.get(key);
    if (writtenAt === undefined) {
      return null;
    }
    const value = codec.decode((await storage.getItem(entryPrefix + key)) ?? "");
    if (value === null) {
      await removeEntries(index, [key]);
      return null;
    }
    markUsed(index, key, writtenAt);
    await writeIndex(index);
    return value;
  }

  async function writeEntry(index: CacheIndex, key: string, value: Value): Promise<void> {
    await setItemWithEviction(storage, entryPrefix + key, codec.encode(value), () =>
      evictBatch(index)
    );
    markUsed(index, key, Date.now());
    await removeEntries(index, [...index.keys()].slice(0, -maxEntries));
    await writeIndex(index);
  }

  return {
    get: (key) => runTask(null, (index) => readEntry(index, key)),
    set: (key, value) => runTask(undefined, (index) => writeEntry(index, key, value)),
    getKeys: () => runTask([], async (index) => [...index.keys()].reverse()),
    evictEntries: () => runTask(false, evictBatch),
  };
}
