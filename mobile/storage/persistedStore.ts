import type { Codec } from "./codecs";
import { setItemWithEviction, type KeyValueStorage } from "./keyValueStorage";
import { createTaskQueue } from "./taskQueue";

export type LoadStatus = "loading" | "ready" | "failed";

export interface StoreSnapshot<Value> {
  value: Value;
  loadStatus: LoadStatus;
}

/** One storage key mirrored in memory. The snapshot changes only after a successful write. */
export interface PersistedStore<Value> {
  getSnapshot(): StoreSnapshot<Value>;
  subscribe(listener: () => void): () => void;
  /** Reads the key unless an earlier read succeeded. Resolves to false if the read fails. */
  load(): Promise<boolean>;
  /** Applies `transform` after all earlier updates. Resolves to false if nothing was written. */
  update(transform: (value: Value) => Value): Promise<boolean>;
}

interface PersistedStoreOptions<Value> {
  storage: KeyValueStorage;
  key: string;
  codec: Codec<Value>;
  /** Frees space after a failed write. Resolves to false if nothing is left to evict. */
  evictEntries: () => Promise<boolean>;
}

export function createPersistedStore<Value>({
  storage,
  key,
  codec,
  evictEntries,
}: PersistedStoreOptions<Value>): PersistedStore<Value> {
  const enqueueTask = createTaskQueue();
  const listeners = new Set<() => void>();
  let snapshot: StoreSnapshot<Value> = { value: codec.decode(""), loadStatus: "loading" };

  function setSnapshot(value: Value, loadStatus: LoadStatus): void {
    snapshot = { value, loadStatus };
    listeners.forEach((listener) => listener());
  }

  async function readValue(): Promise<boolean> {
    if (snapshot.loadStatus === "ready") {
      return true;
    }
    try {
      setSnapshot(codec.decode((await storage.getItem(key)) ?? ""), "ready");
      return true;
    } catch {
      setSnapshot(snapshot.value, "failed");
      return false;
    }
  }

  async function writeValue(transform: (value: Value) => Value): Promise<boolean> {
    // A write after a failed read would replace the stored value with the fallback.
    if (!(await readValue())) {
      return false;
    }
    const value = transform(snapshot.value);
    if (value === snapshot.value) {
      return true;
    }
    try {
      await setItemWithEviction(storage, key, codec.encode(value), evictEntries);
    } catch {
      return false;
    }
    setSnapshot(value, "ready");
    return true;
  }

  return {
    getSnapshot: () => snapshot,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    load: () => enqueueTask(readValue),
    update: (transform) => enqueueTask(() => writeValue(transform)),
  };
}
