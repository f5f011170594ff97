import { AppShell } from "@akin/mobile/components/app-shell/AppShell";
import { SHEET_ROUTE_NAMES } from "@akin/mobile/constants/navigation";
import { FontScaleContext } from "@akin/mobile/contexts/FontScaleContext";
import { Stack } from "expo-router";
import type { ReactElement } from "react";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

import { FONT_SCALE_KEY } from "./fontScaleKey";
import { PreviewDialog } from "./PreviewDialog";
import { PreviewSheet } from "./PreviewSheet";

// The insets of a 390 × 844 phone with a notch and a home bar.
const PHONE_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

const SHEET_OPTIONS = {
  presentation: "transparentModal",
  contentStyle: { backgroundColor: "transparent" },
} as const;

const sheetRouteNames: readonly string[] = SHEET_ROUTE_NAMES;

export function PreviewRootLayout(): ReactElement {
  return (
    <SafeAreaInsetsContext value={PHONE_INSETS}>
      <FontScaleContext value={Number(localStorage.getItem(FONT_SCALE_KEY) ?? 1)}>
        <AppShell>
          <Stack
            screenOptions={{ headerShown: false }}
            screenLayout={({ route, children }) =>
              sheetRouteNames.includes(route.name) ? (
                <PreviewSheet>{children}</PreviewSheet>
              ) : (
                children
              )
            }
          >
            <Stack.Screen name="(tabs)" />
            {SHEET_ROUTE_NAMES.map((name) => (
              <Stack.Screen key={name} name={name} options={SHEET_OPTIONS} />
            ))}
          </Stack>
          <PreviewDialog />
        </AppShell>
      </FontScaleContext>
    </SafeAreaInsetsContext>
  );
}
