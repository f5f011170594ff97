import { SHEET_RADIUS } from "./layout";

export const SHEET_ROUTE_NAMES = ["actions", "report", "note", "language"] as const;

export const SHEET_OPTIONS = {
  presentation: "formSheet",
  sheetAllowedDetents: "fitToContents",
  sheetCornerRadius: SHEET_RADIUS,
} as const;

// A deep link gets the tabs under it, so that Back always has a destination.
export const ROOT_LAYOUT_SETTINGS = { anchor: "(tabs)" };
