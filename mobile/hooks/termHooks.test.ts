import { act } from "@testing-library/react-native";

import { useHistory } from "../contexts/HistoryContext";
import { useSettings } from "../contexts/SettingsContext";
import { buildSense } from "../services/fakes/builders";
import { createFakeServices, type FakeServices } from "../services/fakes/createFakeServices";
import { advanceTime, renderDataHook } from "../testing/renderDataHook";
import { useCopyTerm } from "./useCopyTerm";
import { useExamples } from "./useExamples";
import { useLookup } from "./useLookup";
import { usePronunciation } from "./usePronunciation";
import { useSpellingAlternatives } from "./useSpellingAlternatives";
import { useTermSenses } from "./useTermSenses";
import { useTranslation } from "./useTranslation";

const SENSE = buildSense({ terms: ["evade"] });
const EXAMPLE = {
  term: "avoid",
  sentence: "Avoid it.",
  senseId: null,
  highlight: { start: 0, end: 5 },
};

let services: FakeServices;

beforeEach(() => {
  services = createFakeServices();
  services.api.addLookup("avoid", [SENSE]);
  services.api.addTranslation("avoid", "fr", "éviter, esquiver");
  services.api.addExamples("avoid", [EXAMPLE]);
});

/** Each call is a separate launch of the app on the same storage. */
async function getHookResult<Result>(useHook: () => Result): Promise<Result> {
  const { result, unmount } = await renderDataHook(services, useHook);
  unmount();
  return result.current;
}

describe("useTranslation", () => {
  const useFrenchTranslation = () => useTranslation("avoid", "fr");

  test("splits the text into translations", async () => {
    expect(await getHookResult(useFrenchTranslation)).toMatchObject({
      data: ["éviter", "esquiver"],
    });
  });

  test("returns a cached translation without a request", async () => {
    await getHookResult(useFrenchTranslation);
    expect((await getHookResult(useFrenchTranslation)).status).toBe("success");
    expect(services.api.countRequests("getTranslation")).toBe(1);
  });

  test("returns an empty list for a language without a translation", async () => {
    await getHookResult(useFrenchTranslation);
    expect(await getHookResult(() => useTranslation("avoid", "fi"))).toMatchObject({ data: [] });
  });

  test("caches nothing after an error", async () => {
    services.network.setConnected(false);
    expect(await getHookResult(useFrenchTranslation)).toMatchObject({ errorKind: "offline" });
    expect(services.storage.items.size).toBe(0);
  });
});

describe("useExamples", () => {
  test("returns the examples", async () => {
    expect(await getHookResult(() => useExamples("avoid"))).toMatchObject({ data: [EXAMPLE] });
  });

  test("needs a connection, also for examples that were shown before", async () => {
    await getHookResult(() => useExamples("avoid"));
    services.network.setConnected(false);
    expect(await getHookResult(() => useExamples("avoid"))).toMatchObject({ errorKind: "offline" });
  });
});

describe("useSpellingAlternatives", () => {
  test("returns at most 3, without the query itself", async () => {
    services.api.addCompletions("avoyd", ["avoyd", "avoid", "avowed", "aloud", "void"]);
    const { alternatives } = await getHookResult(() => useSpellingAlternatives("Avoyd"));
    expect(alternatives).toEqual(["avoid", "avowed", "aloud"]);
  });

  test("returns none after an error", async () => {
    services.api.setFailure("server");
    expect(await getHookResult(() => useSpellingAlternatives("avoyd"))).toEqual({
      alternatives: [],
      isLoading: false,
    });
  });
});

describe("useTermSenses", () => {
  test("fetches the senses without recording history", async () => {
    const result = await getHookResult(() => [useTermSenses("avoid"), useHistory()]);
    expect(result).toMatchObject([{ data: [SENSE] }, { entries: [] }]);
  });

  test("reuses the result of a visit", async () => {
    const { result, rerender } = await renderDataHook(
      services,
      (term: string) => [useLookup("avoid", "visit"), useTermSenses(term)],
      "show"
    );
    const requestCount = services.api.requests.length;
    rerender("Avoid");
    await advanceTime();
    expect(result.current[1]).toMatchObject({ data: [SENSE] });
    expect(services.api.requests).toHaveLength(requestCount);
  });
});

test("usePronunciation speaks offline, at the configured rate", async () => {
  services.network.setConnected(false);
  const { result } = await renderDataHook(services, () => ({
    ...useSettings(),
    ...usePronunciation(),
  }));
  await act(() => result.current.updateSettings({ speechRate: 0.7 }));
  await result.current.pronounce("avoid");
  expect(services.speech.utterances).toMatchObject([{ text: "avoid", rate: 0.7 }]);
});

describe("useCopyTerm", () => {
  test("copies only the term", async () => {
    const { copyTerm } = await getHookResult(useCopyTerm);
    expect(await copyTerm("steer clear of")).toBe(true);
    expect(services.clipboard.text).toBe("steer clear of");
  });

  test("resolves to false if the clipboard refuses", async () => {
    services.clipboard.failWrites = true;
    const { copyTerm } = await getHookResult(useCopyTerm);
    expect(await copyTerm("avoid")).toBe(false);
  });
});
