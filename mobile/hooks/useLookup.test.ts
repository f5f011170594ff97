import { act } from "@testing-library/react-native";

import { useHistory } from "../contexts/HistoryContext";
import { buildSense, buildTerms } from "../services/fakes/builders";
import { createFakeServices, type FakeServices } from "../services/fakes/createFakeServices";
import { advanceTime, renderDataHook } from "../testing/renderDataHook";
import { MAX_RETAINED_VISITS } from "./lookupVisits";
import { useLookup } from "./useLookup";

const AVOID_SENSE = buildSense({ id: "avoid", terms: ["evade", "dodge"] });
const BREAK_SENSE = buildSense({ id: "break", terms: buildTerms(75) });

let services: FakeServices;

beforeEach(() => {
  services = createFakeServices();
  services.api.addLookup("avoid", [AVOID_SENSE]);
  services.api.addLookup("break", [BREAK_SENSE]);
});

async function renderLookup(text: string) {
  const { result, rerender } = await renderDataHook(
    services,
    (visit: { text: string; id: string }) => ({
      lookup: useLookup(visit.text, visit.id),
      historyTexts: useHistory().entries.map((entry) => entry.text),
    }),
    { text, id: "first" }
  );
  async function openVisit(visitText: string, id: string) {
    rerender({ text: visitText, id });
    await advanceTime();
    await advanceTime();
  }
  async function retry() {
    act(() => result.current.lookup.retry());
    await advanceTime();
  }
  await advanceTime();
  return { result, rerender, openVisit, retry };
}

async function setConnected(isConnected: boolean) {
  act(() => services.network.setConnected(isConnected));
  await advanceTime();
}

describe("states", () => {
  test("is loading until the response arrives", async () => {
    const resumeResponses = services.api.pauseResponses();
    const { result } = await renderLookup("avoid");
    expect(result.current.lookup.status).toBe("loading");
    resumeResponses();
    await advanceTime();
    expect(result.current.lookup).toMatchObject({ data: { senses: [AVOID_SENSE] } });
  });

  test.each([
    ["network", "offline"],
    ["timeout", "unavailable"],
    ["server", "unavailable"],
  ] as const)("reports %s as %s", async (apiErrorKind, errorKind) => {
    services.api.setFailure(apiErrorKind);
    const { result } = await renderLookup("avoid");
    expect(result.current.lookup).toMatchObject({ status: "error", errorKind });
  });

  test("retry returns from an error to loading", async () => {
    services.api.setFailure("server");
    const { result, retry } = await renderLookup("avoid");
    services.api.pauseResponses();
    await retry();
    expect(result.current.lookup.status).toBe("loading");
  });

  test("a disconnected network state does not block the request", async () => {
    services.network.setConnected(false);
    await renderLookup("avoid");
    expect(services.api.countRequests("getLookup")).toBe(1);
  });
});

describe("reconnect", () => {
  test("replaces the offline error", async () => {
    services.network.setConnected(false);
    const { result } = await renderLookup("avoid");
    await setConnected(true);
    expect(result.current.lookup.status).toBe("success");
  });

  test("replaces a cached result", async () => {
    const { result, openVisit } = await renderLookup("avoid");
    await setConnected(false);
    await openVisit("avoid", "second");
    expect(result.current.lookup).toMatchObject({ data: { source: "cache" } });
    await setConnected(true);
    expect(result.current.lookup).toMatchObject({ data: { source: "index" } });
  });

  test("does not repeat a successful lookup", async () => {
    await renderLookup("break");
    const requestCount = services.api.requests.length;
    await setConnected(false);
    await setConnected(true);
    expect(services.api.requests).toHaveLength(requestCount);
  });
});

describe("remainder", () => {
  test("arrives after the first page is returned", async () => {
    const resumeFirstPage = services.api.pauseResponses();
    const { result } = await renderLookup("break");
    const resumeRemainder = services.api.pauseResponses();
    resumeFirstPage();
    await advanceTime();
    expect(result.current.lookup).toMatchObject({ status: "success", remainderStatus: "loading" });
    resumeRemainder();
    await advanceTime();
    expect(result.current.lookup).toMatchObject({
      data: { senses: [BREAK_SENSE] },
      remainderStatus: "complete",
    });
  });

  test("a failure keeps the first page and can be retried", async () => {
    services.api.setFailure("server", "getMoreSuggestions");
    const { result, retry } = await renderLookup("break");
    expect(result.current.lookup).toMatchObject({ status: "success", remainderStatus: "failed" });
    services.api.setFailure(null);
    await retry();
    expect(result.current.lookup.remainderStatus).toBe("complete");
  });
});

describe("visits", () => {
  test("an earlier visit is restored on the first render, without a request", async () => {
    const { result, rerender, openVisit } = await renderLookup("break");
    await openVisit("avoid", "second");
    const requestCount = services.api.requests.length;
    rerender({ text: "break", id: "first" });
    expect(result.current.lookup).toMatchObject({ data: { senses: [BREAK_SENSE] } });
    await advanceTime();
    expect(services.api.requests).toHaveLength(requestCount);
  });

  test("a new visit to the same term sends a request", async () => {
    const { openVisit } = await renderLookup("avoid");
    await openVisit("avoid", "second");
    expect(services.api.countRequests("getLookup")).toBe(2);
  });

  test("the oldest visit is released beyond the retention limit", async () => {
    const { result, rerender, openVisit } = await renderLookup("avoid");
    for (const id of buildTerms(MAX_RETAINED_VISITS)) {
      await openVisit("avoid", id);
    }
    rerender({ text: "avoid", id: "first" });
    expect(result.current.lookup.status).toBe("loading");
    await advanceTime();
  });
});

describe("history", () => {
  test("records a lookup with suggestions", async () => {
    const { result } = await renderLookup("avoid");
    expect(result.current.historyTexts).toEqual(["avoid"]);
  });

  test("omits a lookup without suggestions", async () => {
    const { result } = await renderLookup("avoyd");
    expect(result.current.historyTexts).toEqual([]);
  });

  test("is not reordered by back navigation", async () => {
    const { result, openVisit } = await renderLookup("avoid");
    await openVisit("break", "second");
    await openVisit("avoid", "first");
    expect(result.current.historyTexts).toEqual(["break", "avoid"]);
  });
});
