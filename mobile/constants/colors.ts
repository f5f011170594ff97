const LIGHT_COLORS = {
  surface: "#EEEADF",
  surfaceContainer: "#FBF9F3",
  surfacePressed: "#E9E4D6",
  onSurface: "#24221D",
  onSurfaceVariant: "#625A4C",
  outline: "#DDD6C5",
  primary: "#1B625C",
  primaryContainer: "#DCEBE5",
  onPrimary: "#FBF9F3",
  selectedSegment: "#FBF9F3",
  segmentTrack: "#DDD6C5",
  controlThumb: "#FFFFFF",
  registerLiterary: "#6E4592",
  registerFamiliar: "#875A10",
  registerSlang: "#AD3D27",
  warning: "#875A10",
  error: "#AD3D27",
  onError: "#FBF9F3",
  inverseSurface: "#24221D",
  onInverseSurface: "#FBF9F3",
  inversePrimary: "#7CC7BA",
};

export type ColorToken = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorToken, string>;
export type ColorScheme = "light" | "dark";

const DARK_COLORS: Colors = {
  surface: "#151715",
  surfaceContainer: "#222522",
  surfacePressed: "#2E322E",
  onSurface: "#EDE9DD",
  onSurfaceVariant: "#A9A596",
  outline: "#363A35",
  primary: "#7CC7BA",
  primaryContainer: "#1F3A36",
  onPrimary: "#10211E",
  selectedSegment: "#464B44",
  segmentTrack: "#2B2F2B",
  controlThumb: "#FFFFFF",
  registerLiterary: "#C6A6E6",
  registerFamiliar: "#E0B566",
  registerSlang: "#F0957F",
  warning: "#E0B566",
  error: "#F0957F",
  onError: "#2A0F08",
  inverseSurface: "#EDE9DD",
  onInverseSurface: "#151715",
  inversePrimary: "#1B625C",
};

export const COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };
