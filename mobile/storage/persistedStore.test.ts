import { z } from "zod";

import { FakeStorage } from "../services/fakes/fakeStorage";
import { createJsonLinesCodec } from "./codecs";
import { MAX_VALUE_LENGTH } from "./keyValueStorage";
import { createPersistedStore } from "./persistedStore";

const KEY = "terms";
let storage: FakeStorage;

beforeEach(() => {
  storage = new FakeStorage();
});

function createStore(evictEntries = async () => false) {
  const codec = createJsonLinesCodec(z.string());
  return createPersistedStore({ storage, key: KEY, codec, evictEntries });
}

function append(term: string) {
  return (terms: string[]) => [...terms, term];
}

async function readAfterRestart() {
  const store = createStore();
  await store.load();
  return store.getSnapshot().value;
}

test("a missing key loads as the fallback", async () => {
  const store = createStore();
  await store.load();
  expect(store.getSnapshot()).toEqual({ value: [], loadStatus: "ready" });
});

test("two concurrent updates are both stored", async () => {
  const store = createStore();
  await Promise.all([store.update(append("shun")), store.update(append("evade"))]);
  expect(await readAfterRestart()).toEqual(["shun", "evade"]);
});

test("an update before the first load keeps the stored records", async () => {
  await createStore().update(append("shun"));
  await createStore().update(append("evade"));
  expect(await readAfterRestart()).toEqual(["shun", "evade"]);
});

test("a corrupt record leaves the records around it readable", async () => {
  storage.items.set(KEY, '"shun"\n{"trunc\n42\n"evade"');
  expect(await readAfterRestart()).toEqual(["shun", "evade"]);
});

test("a line break inside a record survives a restart", async () => {
  await createStore().update(append("first\nsecond"));
  expect(await readAfterRestart()).toEqual(["first\nsecond"]);
});

test("a failed read is not followed by a write", async () => {
  storage.items.set(KEY, '"shun"');
  storage.failReads = true;
  expect(await createStore().update(append("evade"))).toBe(false);
  expect(storage.items.get(KEY)).toBe('"shun"');
});

test("an update repeats a failed read", async () => {
  storage.items.set(KEY, '"shun"');
  storage.failReads = true;
  const store = createStore();
  await store.load();
  expect(store.getSnapshot().loadStatus).toBe("failed");
  storage.failReads = false;
  await store.update(append("evade"));
  expect(store.getSnapshot()).toEqual({ value: ["shun", "evade"], loadStatus: "ready" });
});

test("a failed write resolves to false and leaves the snapshot unchanged", async () => {
  const store = createStore();
  await store.update(append("shun"));
  storage.failWrites = true;
  expect(await store.update(append("evade"))).toBe(false);
  expect(store.getSnapshot().value).toEqual(["shun"]);
});

test("a value that Android could not read back is refused without an eviction", async () => {
  const evictEntries = jest.fn();
  expect(await createStore(evictEntries).update(append("a".repeat(MAX_VALUE_LENGTH)))).toBe(false);
  expect(evictEntries).not.toHaveBeenCalled();
});

test("an unsubscribed listener is not notified", async () => {
  const store = createStore();
  await store.load();
  const listener = jest.fn();
  const unsubscribe = store.subscribe(listener);
  await store.update(append("shun"));
  unsubscribe();
  await store.update(append("evade"));
  expect(listener).toHaveBeenCalledTimes(1);
});
