import { createDeviceData } from "../storage/deviceData";
import { buildSense, buildTerms } from "./fakes/builders";
import { FakeApi } from "./fakes/fakeApi";
import { FakeStorage } from "./fakes/fakeStorage";
import {
  fetchLookup,
  fetchLookupRemainder,
  REMAINDER_CONCURRENCY,
  type LookupSources,
} from "./lookups";

const SHORT_SENSE = buildSense({ id: "short", terms: ["evade", "shun"] });
const LONG_SENSE = buildSense({ id: "long", terms: buildTerms(140) });

let api: FakeApi;
let sources: LookupSources;

beforeEach(() => {
  api = new FakeApi();
  api.addLookup("avoid", [SHORT_SENSE]);
  api.addLookup("break", [LONG_SENSE, SHORT_SENSE]);
  sources = { api, lookupCache: createDeviceData(new FakeStorage()).lookupCache };
});

async function fetchCompleteLookup(text: string) {
  return fetchLookupRemainder(sources, await fetchLookup(sources, text));
}

describe("fetchLookup", () => {
  test("prefers the backend to the cache, so that a correction arrives", async () => {
    await fetchLookup(sources, "avoid");
    const correctedSense = buildSense({ terms: ["evade"] });
    api.addLookup("avoid", [correctedSense]);
    expect(await fetchLookup(sources, "avoid")).toMatchObject({
      source: "index",
      senses: [correctedSense],
    });
  });

  test("falls back to the cache on a network error, by normalized query", async () => {
    const onlineResult = await fetchLookup(sources, "avoid");
    api.setFailure("network");
    expect(await fetchLookup(sources, " AVOID ")).toEqual({ ...onlineResult, source: "cache" });
  });

  test("rethrows a network error for an uncached query", async () => {
    api.setFailure("network");
    await expect(fetchLookup(sources, "avoid")).rejects.toMatchObject({ kind: "network" });
  });

  test.each(["timeout", "server"] as const)("rethrows %s despite a cached result", async (kind) => {
    await fetchLookup(sources, "avoid");
    api.setFailure(kind);
    await expect(fetchLookup(sources, "avoid")).rejects.toMatchObject({ kind });
  });

  test("does not cache a lookup without senses", async () => {
    await fetchLookup(sources, "avoyd");
    expect(await sources.lookupCache.getKeys()).toEqual([]);
  });
});

describe("fetchLookupRemainder", () => {
  test("requests only the missing pages", async () => {
    await fetchCompleteLookup("break");
    expect(api.requests.slice(1).map((request) => request.args)).toEqual([
      ["long", 60],
      ["long", 100],
    ]);
  });

  test("caches the whole result", async () => {
    await fetchCompleteLookup("break");
    expect((await sources.lookupCache.get("break"))?.senses).toEqual([LONG_SENSE, SHORT_SENSE]);
  });

  test("limits the number of simultaneous requests", async () => {
    const senses = buildTerms(10).map((id) => ({ ...LONG_SENSE, id }));
    api.addLookup("take", senses);
    const partialResult = await fetchLookup(sources, "take");
    api.pauseResponses();
    void fetchLookupRemainder(sources, partialResult);
    expect(api.countRequests("getMoreSuggestions")).toBe(REMAINDER_CONCURRENCY);
  });

  test("lowers the total of a sense that shrank after the first page", async () => {
    const partialResult = await fetchLookup(sources, "break");
    api.addLookup("break", [buildSense({ id: "long", terms: buildTerms(70) })]);
    const { senses } = await fetchLookupRemainder(sources, partialResult);
    expect(senses[0].total).toBe(70);
  });

  test("drops a term that a shifted page repeats", async () => {
    const partialResult = await fetchLookup(sources, "break");
    api.addLookup("break", [buildSense({ id: "long", terms: ["new", ...buildTerms(140)] })]);
    const { senses } = await fetchLookupRemainder(sources, partialResult);
    expect(senses[0].suggestions.map(({ term }) => term)).toEqual(buildTerms(140));
  });

  test("caches the first pages after a failure", async () => {
    api.setFailure("network", "getMoreSuggestions");
    await expect(fetchCompleteLookup("break")).rejects.toMatchObject({ kind: "network" });
    expect((await sources.lookupCache.get("break"))?.senses[0].suggestions).toHaveLength(60);
  });

  test("keeps a complete cache entry after a failure", async () => {
    await fetchCompleteLookup("break");
    api.setFailure("server", "getMoreSuggestions");
    await expect(fetchCompleteLookup("break")).rejects.toMatchObject({ kind: "server" });
    expect((await sources.lookupCache.get("break"))?.senses[0].suggestions).toHaveLength(140);
  });
});
