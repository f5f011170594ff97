import { Platform } from "react-native";

export const SCREEN_MARGIN = 16;
export const CARD_PADDING = 16;
export const CARD_RADIUS = 16;
export const CARD_GAP = 12;
export const SHEET_RADIUS = 28;
export const PILL_RADIUS = 999;
export const MIN_TOUCH_TARGET = Platform.OS === "android" ? 48 : 44;
export const ROW_HEIGHT = 48;
export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.4;
export const FADE_DURATION_MS = 160;
