import { buildLookupResult, buildSense } from "../services/fakes/builders";
import { createFakeServices, type FakeServices } from "../services/fakes/createFakeServices";
import { createDeviceData } from "../storage/deviceData";
import { advanceTime, renderDataHook } from "../testing/renderDataHook";
import { storeHistory, storeSavedTerms } from "../testing/storedData";
import { useAutocomplete } from "./useAutocomplete";

let services: FakeServices;

beforeEach(() => {
  services = createFakeServices();
  services.api.addCompletions("av", ["average", "avoid"]);
  services.api.addCompletions("avo", ["avoid", "avocado"]);
});

async function renderAutocomplete() {
  const { result, rerender } = await renderDataHook(services, useAutocomplete, "");
  async function typeAndPause(input: string) {
    rerender(input);
    await advanceTime(250);
    await advanceTime();
  }
  return { result, type: rerender, typeAndPause };
}

test("sends one request, 250 ms after the last keystroke", async () => {
  const { type } = await renderAutocomplete();
  type("av");
  await advanceTime(249);
  type("avo");
  await advanceTime(249);
  expect(services.api.requests).toEqual([]);
  await advanceTime(1);
  expect(services.api.requests).toEqual([{ method: "getCompletions", args: ["avo"] }]);
});

test("completes from 2 characters, after normalization", async () => {
  const { result, typeAndPause } = await renderAutocomplete();
  await typeAndPause(" AV");
  expect(result.current).toEqual(["average", "avoid"]);
});

test.each(["a", " a ", "av0"])("sends no request for %j", async (input) => {
  const { typeAndPause } = await renderAutocomplete();
  await typeAndPause(input);
  expect(services.api.requests).toEqual([]);
});

test("ignores a reply that arrives after that of a newer prefix", async () => {
  const { result, typeAndPause } = await renderAutocomplete();
  const resumeOlderReply = services.api.pauseResponses();
  await typeAndPause("av");
  const resumeNewerReply = services.api.pauseResponses();
  await typeAndPause("avo");
  resumeNewerReply();
  await advanceTime();
  resumeOlderReply();
  await advanceTime();
  expect(result.current).toEqual(["avoid", "avocado"]);
});

test("keeps the previous list while a longer prefix loads", async () => {
  const { result, typeAndPause } = await renderAutocomplete();
  await typeAndPause("av");
  services.api.pauseResponses();
  await typeAndPause("avo");
  expect(result.current).toEqual(["average", "avoid"]);
});

test.each(["", "show"])("drops the list at once when the input becomes %j", async (input) => {
  const { result, type, typeAndPause } = await renderAutocomplete();
  await typeAndPause("av");
  type(input);
  expect(result.current).toEqual([]);
});

describe("offline", () => {
  beforeEach(async () => {
    const { lookupCache } = createDeviceData(services.storage);
    for (const term of ["avoid", "show"]) {
      await lookupCache.set(term, buildLookupResult(term, [buildSense({ terms: ["evade"] })]));
    }
    services.network.setConnected(false);
  });

  test("completes from the cached lookups in the history", async () => {
    storeHistory(services, ["Avoid", "avert", "show"]);
    const { result, typeAndPause } = await renderAutocomplete();
    await typeAndPause("av");
    expect(result.current).toEqual(["avoid"]);
  });

  test("completes from the cached lookups of saved terms", async () => {
    storeSavedTerms(services, ["avoid"]);
    const { result, typeAndPause } = await renderAutocomplete();
    await typeAndPause("av");
    expect(result.current).toEqual(["avoid"]);
  });

  test("omits a cached lookup that is neither in the history nor saved", async () => {
    const { result, typeAndPause } = await renderAutocomplete();
    await typeAndPause("av");
    expect(result.current).toEqual([]);
  });
});
