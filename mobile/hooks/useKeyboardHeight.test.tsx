import { act, renderHook } from "@testing-library/react-native";
import { DeviceEventEmitter, Platform } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

import { useKeyboardHeight } from "./useKeyboardHeight";

const INSETS = { top: 24, bottom: 48, left: 0, right: 0 };
// What each platform emits for a keyboard whose top is 300 points above the bottom of the window.
const SHOW_EVENT =
  Platform.OS === "ios"
    ? { name: "keyboardWillShow", height: 300 }
    : { name: "keyboardDidShow", height: 300 - INSETS.bottom };

function renderKeyboardHeight() {
  return renderHook(useKeyboardHeight, {
    wrapper: ({ children }) => (
      <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>
    ),
  });
}

test("is 0 while the keyboard is hidden", () => {
  expect(renderKeyboardHeight().result.current).toBe(0);
});

test("includes the bottom inset while the keyboard is visible", () => {
  const { result } = renderKeyboardHeight();

  act(() =>
    DeviceEventEmitter.emit(SHOW_EVENT.name, { endCoordinates: { height: SHOW_EVENT.height } })
  );

  expect(result.current).toBe(300);
});
