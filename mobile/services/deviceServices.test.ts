import { setStringAsync } from "expo-clipboard";
import { getNetworkStateAsync, NetworkStateType } from "expo-network";
import * as Speech from "expo-speech";
import { Alert, AppState, type AppStateStatus } from "react-native";

import { createDeviceServices } from "./deviceServices";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock")
);
jest.mock("expo-clipboard");
jest.mock("expo-network");
jest.mock("expo-speech");

const { storage, speech, clipboard, network, appState, dialogs } =
  createDeviceServices("https://api.test");

beforeEach(() => {
  jest.clearAllMocks();
});

test("storage removes only the listed keys", async () => {
  await storage.setItem("first", "1");
  await storage.setItem("second", "2");
  await storage.removeItems(["first"]);
  expect(await storage.getAllKeys()).toEqual(["second"]);
});

describe("speech", () => {
  const options = { voiceId: "english-voice", rate: 1 };

  beforeEach(() => {
    jest.mocked(Speech.speak).mockImplementation((_text, events) => events?.onStart?.());
  });

  test("passes the bare language, the voice, the rate and its own audio session", async () => {
    await speech.speak("avoid", options);
    expect(Speech.speak).toHaveBeenCalledWith(
      "avoid",
      expect.objectContaining({
        language: "en",
        voice: "english-voice",
        rate: 1,
        useApplicationAudioSession: false,
      })
    );
  });

  test("stops the current utterance before it speaks", async () => {
    const pendingCall = speech.speak("avoid", options);
    expect(Speech.stop).toHaveBeenCalled();
    expect(Speech.speak).not.toHaveBeenCalled();
    await pendingCall;
  });

  test("rejects when the engine reports a synthesis error", async () => {
    const error = new Error("synthesis failed");
    jest.mocked(Speech.speak).mockImplementation((_text, events) => events?.onError?.(error));
    await expect(speech.speak("avoid", options)).rejects.toBe(error);
  });

  test("resolves an utterance that the next one interrupts before it starts", async () => {
    jest.mocked(Speech.speak).mockImplementationOnce(() => {});
    const interruptedCall = speech.speak("avoid", options);
    await speech.speak("evade", options);
    await expect(interruptedCall).resolves.toBeUndefined();
  });
});

test("clipboard rejects when the platform refuses the text", async () => {
  jest.mocked(setStringAsync).mockResolvedValue(false);
  await expect(clipboard.copyText("avoid")).rejects.toThrow("clipboard was not written");
});

describe("network", () => {
  test.each([
    ["an empty state", {}, true],
    ["LAN-only Wi-Fi", { type: NetworkStateType.WIFI, isInternetReachable: false }, true],
    ["an unknown transport", { type: NetworkStateType.UNKNOWN, isConnected: false }, true],
    ["no network", { type: NetworkStateType.NONE, isConnected: false }, false],
  ])("with %s (%j), isConnected is %s", async (_description, state, expected) => {
    jest.mocked(getNetworkStateAsync).mockResolvedValue(state);
    expect(await network.getIsConnected()).toBe(expected);
  });

  test("an unreadable state counts as connected", async () => {
    jest.mocked(getNetworkStateAsync).mockRejectedValue(new Error("read failed"));
    expect(await network.getIsConnected()).toBe(true);
  });
});

test.each<[AppStateStatus[], number]>([
  [["inactive", "background", "inactive", "active"], 1],
  [["inactive", "active"], 0],
])("the app states %j emit %d foreground events", (states, expectedCount) => {
  const listener = jest.fn();
  appState.subscribeToForeground(listener);
  const [, handleChange] = jest.mocked(AppState.addEventListener).mock.calls[0];
  states.forEach((state) => handleChange(state));
  expect(listener).toHaveBeenCalledTimes(expectedCount);
});

describe("dialogs", () => {
  const request = { title: "Clear history?", message: "", confirmLabel: "Clear" };

  test.each([
    ["Clear", true],
    ["Cancel", false],
  ])("the button %s resolves to %s", async (label, expected) => {
    jest.spyOn(Alert, "alert").mockImplementation((_title, _message, buttons) => {
      buttons?.find((button) => button.text === label)?.onPress?.();
    });
    expect(await dialogs.confirm(request)).toBe(expected);
  });

  test("a dismissal on Android resolves to false", async () => {
    jest.spyOn(Alert, "alert").mockImplementation((_title, _message, _buttons, options) => {
      options?.onDismiss?.();
    });
    expect(await dialogs.confirm(request)).toBe(false);
  });
});
