import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { type PropsWithChildren, type ReactElement, useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { FONT_ASSETS } from "../../constants/fonts";
import { NavigationHistoryProvider } from "../../contexts/NavigationHistoryContext";
import { ScreenStateProvider } from "../../contexts/ScreenStateContext";
import { ThemeProvider } from "../../contexts/ThemeContext";
import { ToastProvider } from "../../contexts/ToastContext";
import { useIsDataLoaded } from "../../hooks/useIsDataLoaded";

void SplashScreen.preventAutoHideAsync();

/** Provides the UI contexts, and keeps the splash screen until fonts and stored data are loaded. */
export function AppShell({ children }: PropsWithChildren): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isDataLoaded = useIsDataLoaded();
  // After a font error the app continues with the system font.
  const isReady = isDataLoaded && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  return (
    <GestureHandlerRootView>
      <StatusBar style="auto" />
      <ThemeProvider>
        <ScreenStateProvider>
          <NavigationHistoryProvider>
            <ToastProvider>{children}</ToastProvider>
          </NavigationHistoryProvider>
        </ScreenStateProvider>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
