import { buildLookupResult, buildSense, buildTerms } from "../services/fakes/builders";
import { createFakeServices, type FakeServices } from "../services/fakes/createFakeServices";
import { createDeviceData, type DeviceData } from "./deviceData";
import { createHistoryActions } from "./history";
import { STORAGE_KEYS } from "./keys";
import { DEFAULT_SETTINGS } from "./records";
import { createSavedTermActions } from "./savedTerms";

const DAY_MS = 24 * 60 * 60 * 1000;
let services: FakeServices;
let data: DeviceData;

beforeEach(() => {
  jest.useFakeTimers();
  services = createFakeServices();
  data = createDeviceData(services.storage);
});

async function cacheLookups(terms: string[]) {
  for (const term of terms) {
    await data.lookupCache.set(term, buildLookupResult(term, [buildSense({ terms: ["evade"] })]));
  }
}

function saveTerm(term: string) {
  return createSavedTermActions(data.savedTerms, services.createId).toggleSaved(term);
}

describe("caches", () => {
  test("the 501st lookup evicts the least recently used one", async () => {
    const terms = buildTerms(501);
    await cacheLookups(terms);
    expect(await data.lookupCache.getKeys()).toEqual(terms.slice(1).reverse());
  });

  test("a lookup expires after 30 days", async () => {
    await cacheLookups(["avoid"]);
    jest.advanceTimersByTime(30 * DAY_MS - 1);
    expect(await data.lookupCache.get("avoid")).not.toBeNull();
    jest.advanceTimersByTime(1);
    expect(await data.lookupCache.get("avoid")).toBeNull();
  });

  test("a translation expires after 30 days", async () => {
    await data.translationCache.set("fr/avoid", "éviter");
    jest.advanceTimersByTime(30 * DAY_MS - 1);
    expect(await data.translationCache.get("fr/avoid")).toBe("éviter");
    jest.advanceTimersByTime(1);
    expect(await data.translationCache.get("fr/avoid")).toBeNull();
  });
});

describe("a full store", () => {
  test("evicts only the oldest lookups to save a term", async () => {
    const terms = buildTerms(100);
    await cacheLookups(terms);
    services.storage.capacity = services.storage.getTotalLength();
    expect(await saveTerm("eschew")).toEqual({ status: "saved" });
    expect(await data.lookupCache.getKeys()).toEqual(terms.slice(25).reverse());
  });

  test("evicts translations when no lookup is left", async () => {
    await data.translationCache.set("fr/avoid", "éviter, ".repeat(50));
    services.storage.capacity = services.storage.getTotalLength();
    expect(await saveTerm("eschew")).toEqual({ status: "saved" });
  });

  test("never evicts saved terms or history for a lookup", async () => {
    await saveTerm("eschew");
    await createHistoryActions(data.history, services.createId).recordLookup("avoid");
    const itemsBefore = new Map(services.storage.items);
    services.storage.capacity = services.storage.getTotalLength();
    await cacheLookups(["avoid"]);
    expect(services.storage.items).toEqual(itemsBefore);
  });

  test("evicts at most 100 lookups for a write that keeps failing", async () => {
    await cacheLookups(buildTerms(150));
    services.storage.failWrites = true;
    await saveTerm("eschew");
    expect(await data.lookupCache.getKeys()).toHaveLength(50);
  });

  test("fails a save when nothing is left to evict", async () => {
    services.storage.capacity = 0;
    expect(await saveTerm("eschew")).toEqual({ status: "failed" });
  });
});

describe("settings", () => {
  test("default to relevance order, ungrouped, unfiltered and normal speech rate", async () => {
    await data.settings.load();
    expect(data.settings.getSnapshot().value).toEqual({
      sort: "relevance",
      grouped: false,
      registerFilter: "all",
      targetLang: "fr",
      speechRate: 1,
    });
  });

  test.each([0.4, 1.6, "fast"])("a stored speechRate of %j resets only itself", async (rate) => {
    const storedSettings = { ...DEFAULT_SETTINGS, sort: "alpha", speechRate: rate };
    services.storage.items.set(STORAGE_KEYS.settings, JSON.stringify(storedSettings));
    await data.settings.load();
    expect(data.settings.getSnapshot().value).toMatchObject({ sort: "alpha", speechRate: 1 });
  });
});
