import fc from "fast-check";
import { z } from "zod";

import { FakeStorage } from "../services/fakes/fakeStorage";
import { createJsonCodec } from "./codecs";
import { createLruCache, type LruCache } from "./lruCache";

const MAX_ENTRIES = 3;
const MAX_AGE_MS = 1000;
let storage: FakeStorage;

beforeEach(() => {
  jest.useFakeTimers();
  storage = new FakeStorage();
});

function createCache(): LruCache<string> {
  return createLruCache<string>({
    storage,
    indexKey: "cache",
    codec: createJsonCodec<string | null>(z.string(), null),
    maxEntries: MAX_ENTRIES,
    maxAgeMs: MAX_AGE_MS,
  });
}

async function createCacheWithKeys(keys: string[]): Promise<LruCache<string>> {
  const cache = createCache();
  await Promise.all(keys.map((key) => cache.set(key, `value of ${key}`)));
  return cache;
}

function getStoredEntryKeys(): string[] {
  return [...storage.items.keys()].filter((key) => key.startsWith("cache/")).sort();
}

describe("eviction", () => {
  test("the least recently written entry is evicted first", async () => {
    const cache = await createCacheWithKeys(["a", "b", "c", "d"]);
    expect(await cache.getKeys()).toEqual(["d", "c", "b"]);
  });

  test("a read protects an entry, also across a restart", async () => {
    await (await createCacheWithKeys(["a", "b", "c"])).get("a");
    const cache = await createCacheWithKeys(["d"]);
    expect(await cache.getKeys()).toEqual(["d", "a", "c"]);
  });

  test("a full store evicts older entries for a new one", async () => {
    const cache = await createCacheWithKeys(["a", "b"]);
    storage.capacity = storage.getTotalLength();
    await cache.set("c", "value of c");
    expect(await cache.get("c")).toBe("value of c");
  });

  test("an empty cache has nothing to evict", async () => {
    expect(await createCache().evictEntries()).toBe(false);
  });
});

describe("expiry", () => {
  test("a read just before maxAgeMs hits and does not extend the lifetime", async () => {
    const cache = await createCacheWithKeys(["a"]);
    jest.advanceTimersByTime(MAX_AGE_MS - 1);
    expect(await cache.get("a")).toBe("value of a");
    jest.advanceTimersByTime(1);
    expect(await cache.get("a")).toBeNull();
  });

  test("an expired entry is deleted from storage", async () => {
    const cache = await createCacheWithKeys(["a"]);
    jest.advanceTimersByTime(MAX_AGE_MS);
    await cache.set("b", "value of b");
    expect(getStoredEntryKeys()).toEqual(["cache/b"]);
  });
});

describe("faults", () => {
  test("a corrupt entry is a miss and leaves the others readable", async () => {
    const cache = await createCacheWithKeys(["a", "b"]);
    storage.items.set("cache/a", "{");
    expect([await cache.get("a"), await cache.get("b")]).toEqual([null, "value of b"]);
  });

  test("an entry that the index does not list is deleted at the next start", async () => {
    await createCacheWithKeys(["a"]);
    storage.items.set("cache/b", '"value of b"');
    await createCache().getKeys();
    expect(getStoredEntryKeys()).toEqual(["cache/a"]);
  });

  test("a failed read of the index loses no entry", async () => {
    await createCacheWithKeys(["a"]);
    storage.failReads = true;
    const cache = await createCacheWithKeys(["b"]);
    storage.failReads = false;
    expect(await cache.get("a")).toBe("value of a");
  });

  test("a read succeeds, and evicts nothing, while writes fail", async () => {
    const cache = await createCacheWithKeys(["a", "b"]);
    storage.failWrites = true;
    expect([await cache.get("a"), await cache.get("b")]).toEqual(["value of a", "value of b"]);
  });
});

test("any sequence of operations agrees with a list model of an expiring LRU", async () => {
  const key = fc.constantFrom("a", "b", "c", "d", "e", "__proto__");
  const operation = fc.oneof(
    fc.record({ type: fc.constant("set" as const), key, value: fc.string() }),
    fc.record({ type: fc.constant("get" as const), key }),
    fc.record({ type: fc.constant("advance" as const), durationMs: fc.nat(MAX_AGE_MS / 2) }),
    fc.record({ type: fc.constant("restart" as const) })
  );

  const property = fc.asyncProperty(fc.array(operation, { size: "medium" }), async (operations) => {
    storage = new FakeStorage();
    let cache = createCache();
    let model: { key: string; value: string; writtenAt: number }[] = [];

    for (const step of operations) {
      if (step.type === "set") {
        await cache.set(step.key, step.value);
        const otherEntries = model.filter((entry) => entry.key !== step.key);
        model = [{ ...step, writtenAt: Date.now() }, ...otherEntries].slice(0, MAX_ENTRIES);
      } else if (step.type === "get") {
        const hits = model.filter((entry) => entry.key === step.key);
        expect(await cache.get(step.key)).toBe(hits.at(0)?.value ?? null);
        model = [...hits, ...model.filter((entry) => entry.key !== step.key)];
      } else if (step.type === "advance") {
        jest.advanceTimersByTime(step.durationMs);
        model = model.filter((entry) => Date.now() - entry.writtenAt < MAX_AGE_MS);
      } else {
        cache = createCache();
      }
    }

    expect(await cache.getKeys()).toEqual(model.map((entry) => entry.key));
    expect(getStoredEntryKeys()).toEqual(model.map((entry) => `cache/${entry.key}`).sort());
  });

  await fc.assert(property, { seed: 1, numRuns: 200 });
});
