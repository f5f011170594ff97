import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from "expo-router";
import { createContext, type PropsWithChildren, type ReactElement } from "react";
import { useColorScheme } from "react-native";

import { COLORS, type Colors, type ColorScheme } from "../constants/colors";
import { useRequiredContext } from "./useRequiredContext";

const ThemeContext = createContext<ColorScheme | null>(null);

/** Follows the system's light or dark appearance. */
export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const scheme = useColorScheme() === "dark" ? "dark" : "light";
  const colors = COLORS[scheme];
  const baseTheme = scheme === "dark" ? DarkTheme : DefaultTheme;
  const navigationTheme = {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      background: colors.surface,
      card: colors.surfaceContainer,
      primary: colors.primary,
      text: colors.onSurface,
      border: colors.outline,
    },
  };

  return (
    <ThemeContext value={scheme}>
      <NavigationThemeProvider value={navigationTheme}>{children}</NavigationThemeProvider>
    </ThemeContext>
  );
}

function useThemeScheme(): ColorScheme {
  return useRequiredContext(ThemeContext, "A theme hook", "ThemeProvider");
}

export function useColors(): Colors {
  return COLORS[useThemeScheme()];
}

/** Builds a style sheet once per color scheme, and returns the hook that selects the current one. */
export function createThemedStyles<Styles>(buildStyles: (colors: Colors) => Styles): () => Styles {
  const stylesByScheme = { light: buildStyles(COLORS.light), dark: buildStyles(COLORS.dark) };
  return function useStyles(): Styles {
    return stylesByScheme[useThemeScheme()];
  };
}
