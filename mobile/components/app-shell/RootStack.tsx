import { Stack } from "expo-router";
import type { ReactElement } from "react";
import { useReducedMotion } from "react-native-reanimated";

import { SHEET_OPTIONS, SHEET_ROUTE_NAMES } from "../../constants/navigation";

export function RootStack(): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Stack screenOptions={{ headerShown: false, animation: isMotionReduced ? "fade" : "default" }}>
      <Stack.Screen name="(tabs)" />
      {/* Each lookup adds a Results screen, and a frozen screen does not render. */}
      <Stack.Screen name="results" options={{ freezeOnBlur: true }} />
      {SHEET_ROUTE_NAMES.map((name) => (
        <Stack.Screen key={name} name={name} options={SHEET_OPTIONS} />
      ))}
    </Stack>
  );
}
