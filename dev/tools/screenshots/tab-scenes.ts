import { swipeLeft } from "./gestures";
import { getButton, type Scene } from "./scene";
import { FRESH_INSTALL, INSTALL_WITH_REPORTS, LONGEST_QUERY } from "./storage-fixtures";

function typeQuery(text: string): Scene["prepare"] {
  return ({ page }) => page.getByRole("searchbox").fill(text);
}

export const TAB_SCENES: Scene[] = [
  {
    name: "search-fresh-install",
    path: "/",
    isMain: true,
    storage: FRESH_INSTALL,
    expectedText: "Try a word",
  },
  { name: "search-recent", path: "/", isMain: true, expectedText: "ubiquitous" },
  {
    name: "search-autocomplete",
    path: "/",
    isMain: true,
    prepare: typeQuery("avo"),
    expectedText: "avoidance",
  },
  { name: "search-invalid", path: "/", prepare: typeQuery("catch 22"), expectedText: "Use only" },
  {
    name: "search-longest-query",
    path: "/",
    prepare: typeQuery(LONGEST_QUERY),
    expectedText: "Search for",
  },
  { name: "saved", path: "/saved", isMain: true, expectedText: "felicitous" },
  {
    name: "saved-empty",
    path: "/saved",
    storage: FRESH_INSTALL,
    expectedText: "Saved terms appear here",
  },
  {
    name: "saved-swipe",
    path: "/saved",
    prepare: ({ page }) => swipeLeft(page.getByTestId("saved-row").nth(1), 110),
    expectedText: "Delete",
  },
  {
    name: "saved-undo",
    path: "/saved",
    prepare: ({ page }) => swipeLeft(page.getByTestId("saved-row").nth(1), 260),
    expectedText: "Undo",
  },
  {
    name: "saved-note",
    path: "/saved",
    prepare: ({ page }) => getButton(page, "Edit note for serendipity").click(),
    expectedText: "Save note",
  },
  { name: "settings", path: "/settings", isMain: true, expectedText: "Speech rate" },
  {
    name: "settings-reports",
    path: "/settings",
    storage: INSTALL_WITH_REPORTS,
    behavior: { mode: "delay" },
    prepare: ({ page }) => page.getByText(/^Akin \d/).scrollIntoViewIfNeeded(),
    expectedText: "Queued",
  },
  {
    name: "settings-language",
    path: "/settings",
    prepare: ({ page }) => getButton(page, "Translate to, French").click(),
    expectedText: "Japanese",
  },
  {
    name: "settings-confirmation",
    path: "/settings",
    prepare: ({ page }) => getButton(page, "Clear history").click(),
    expectedText: "Clear history?",
  },
  { name: "credits", path: "/credits", expectedText: "WordNet 3.1" },
  { name: "unknown-route", path: "/unknown", expectedText: "This page doesn't exist" },
  { name: "error-boundary", path: "/throw", expectedText: "Something went wrong" },
];
