/** String storage that survives a restart. Every method rejects on an I/O failure. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItems(keys: readonly string[]): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/**
 * Android writes a value above 2 MiB but cannot read it back, because it exceeds SQLite's cursor
 * window. A UTF-16 code unit takes at most 3 bytes in UTF-8.
 */
export const MAX_VALUE_LENGTH = 690_000;

/** Limits what a write that fails for another reason than a full store removes from the caches. */
const MAX_EVICTION_COUNT = 4;

/**
 * Writes `value`, and after each failure calls `evictEntries` and tries again, until that returns
 * false or has run `MAX_EVICTION_COUNT` times. Any failure counts as a full store, since the
 * platforms share no error code for one.
 */
export async function setItemWithEviction(
  storage: KeyValueStorage,
  key: string,
  value: string,
  evictEntries: () => Promise<boolean>
): Promise<void> {
  if (value.length > MAX_VALUE_LENGTH) {
    throw new Error(`Value of "${key}" has length ${value.length}, above ${MAX_VALUE_LENGTH}`);
  }
  for (let evictionCount = 0; ; evictionCount += 1) {
    try {
      return await storage.setItem(key, value);
    } catch (error) {
      if (evictionCount === MAX_EVICTION_COUNT || !(await evictEntries())) {
        throw error;
      }
    }
  }
}
