import { act, renderHook } from "@testing-library/react-native";

import { useIsDataLoaded } from "../hooks/useIsDataLoaded";
import { createFakeServices, type FakeServices } from "../services/fakes/createFakeServices";
import { advanceTime, renderDataHook } from "../testing/renderDataHook";
import { useHistory } from "./HistoryContext";
import { useReports } from "./ReportsContext";
import { useSavedTerms } from "./SavedTermsContext";
import { useServices } from "./ServicesContext";
import { useSettings } from "./SettingsContext";

let services: FakeServices;

beforeEach(() => {
  services = createFakeServices();
});

test.each<[string, () => unknown]>([
  ["useServices", useServices],
  ["useSettings", useSettings],
  ["useHistory", useHistory],
  ["useSavedTerms", useSavedTerms],
  ["useReports", useReports],
])("%s throws outside the provider", (hookName, useHook) => {
  expect(() => renderHook(useHook)).toThrow(`${hookName} must be called inside <AppDataProvider>`);
});

describe("useIsDataLoaded", () => {
  test("is false while a read is pending", async () => {
    jest.spyOn(services.storage, "getItem").mockReturnValue(new Promise(() => {}));
    const { result } = await renderDataHook(services, useIsDataLoaded);
    expect(result.current).toBe(false);
  });

  test("is true after a failed read, so that the app still opens", async () => {
    services.storage.failReads = true;
    const { result } = await renderDataHook(services, useIsDataLoaded);
    expect(result.current).toBe(true);
  });
});

describe("settings", () => {
  test("a change survives a restart", async () => {
    const firstLaunch = await renderDataHook(services, useSettings);
    await act(() => firstLaunch.result.current.updateSettings({ targetLang: "de" }));
    const secondLaunch = await renderDataHook(services, useSettings);
    expect(secondLaunch.result.current.settings.targetLang).toBe("de");
  });

  test("a change applies even though its write fails, and reports the failure", async () => {
    const { result } = await renderDataHook(services, useSettings);
    services.storage.failWrites = true;
    await act(async () => {
      expect(await result.current.updateSettings({ registerFilter: "slang" })).toBe(false);
    });
    expect(result.current.settings.registerFilter).toBe("slang");
  });
});

describe("saved terms", () => {
  test("isSaved matches the normalized term", async () => {
    const { result } = await renderDataHook(services, useSavedTerms);
    await act(() => result.current.toggleSaved("give up"));
    expect(["Give  Up", "give"].map(result.current.isSaved)).toEqual([true, false]);
  });

  test("a failed read is repeated on foreground", async () => {
    services.storage.failReads = true;
    const { result } = await renderDataHook(services, useSavedTerms);
    expect(result.current.loadStatus).toBe("failed");
    services.storage.failReads = false;
    await act(async () => services.appState.emitForeground());
    expect(result.current.loadStatus).toBe("ready");
  });
});

test("a report filed offline is sent at the next launch", async () => {
  services.network.setConnected(false);
  const firstLaunch = await renderDataHook(services, useReports);
  await act(() =>
    firstLaunch.result.current.submitReport({
      query: "avoid",
      senseId: "s1",
      suggestion: "escape",
      reason: "other",
      comment: "",
    })
  );
  firstLaunch.unmount();
  services.network.setConnected(true);
  const secondLaunch = await renderDataHook(services, useReports);
  await advanceTime();
  expect(secondLaunch.result.current.reports).toMatchObject([{ status: "sent" }]);
});
