import type { Page } from "playwright-core";

import { scrollDown } from "./gestures";
import { getButton, getSuggestionRow, type Scene } from "./scene";
import { FRESH_INSTALL, LONGEST_QUERY } from "./storage-fixtures";

function getResultsPath(query: string): string {
  return `/results?q=${encodeURIComponent(query)}`;
}

function selectOption(page: Page, name: string): Promise<void> {
  return page.getByRole("radio", { name }).click();
}

const AVOID_PATH = getResultsPath("avoid");

/** The last tabs mount after the rows, so their number comes from the first card's counter. */
async function selectLastMeaning(page: Page): Promise<void> {
  const counterText = await page.getByText(/^1 of \d+$/).innerText();
  const senseCount = Number(counterText.split(" ").at(-1));
  await page
    .getByRole("tab")
    .nth(senseCount - 1)
    .click();
}

export const RESULTS_SCENES: Scene[] = [
  { name: "results", path: AVOID_PATH, needsIndex: true, isMain: true, expectedText: /^1 of \d/ },
  {
    name: "results-first-lookup",
    path: AVOID_PATH,
    isMain: true,
    storage: FRESH_INSTALL,
    expectedText: "Hold a word",
  },
  {
    name: "results-grouped-alphabetical",
    path: AVOID_PATH,
    prepare: async ({ page }) => {
      await selectOption(page, "A–Z");
      await page.getByRole("checkbox", { name: "Grouped" }).click();
    },
    expectedText: "All meanings",
  },
  {
    name: "results-scrolled",
    path: AVOID_PATH,
    prepare: ({ page }) => scrollDown(page.getByTestId("results-list"), 860),
    expectedText: "Show 40 more",
  },
  {
    name: "results-navigation-history",
    path: getResultsPath("dodge"),
    prepare: async ({ page }) => {
      await getSuggestionRow(page, "avoid").click();
      await getSuggestionRow(page, "shun").click();
      await getButton(page, "Back to avoid").click();
    },
    expectedText: "1 of 3",
  },
  { name: "results-single-sense", path: getResultsPath("dodge"), expectedText: "sidestep" },
  {
    name: "results-register-filter",
    path: AVOID_PATH,
    prepare: ({ page }) => selectOption(page, "Slang"),
    expectedText: "No slang suggestions for this meaning",
  },
  {
    name: "results-empty-filter",
    path: getResultsPath("show"),
    prepare: ({ page }) => selectOption(page, "Slang"),
    expectedText: "Show all",
  },
  {
    name: "results-largest-entry",
    path: getResultsPath("break"),
    needsIndex: true,
    isMain: true,
    expectedText: /^1 of \d/,
  },
  {
    name: "results-largest-entry-last-meaning",
    path: getResultsPath("break"),
    needsIndex: true,
    prepare: ({ page }) => selectLastMeaning(page),
    expectedText: /^(\d+) of \1$/,
  },
  {
    name: "results-expression",
    path: getResultsPath("piece of cake"),
    needsIndex: true,
    expectedText: "Relevance",
  },
  {
    name: "results-other-form",
    path: getResultsPath("avoided"),
    needsIndex: true,
    expectedText: "results for “avoid”",
  },
  {
    name: "results-loading",
    path: AVOID_PATH,
    behavior: { mode: "delay" },
    prepare: ({ page }) => page.getByRole("progressbar").waitFor(),
    expectedText: "avoid",
  },
  { name: "results-none", path: getResultsPath("avoyd"), isMain: true, expectedText: "aloud" },
  {
    name: "results-none-longest-query",
    path: getResultsPath(LONGEST_QUERY),
    expectedText: "Check the spelling",
  },
  {
    name: "results-offline-cached",
    path: AVOID_PATH,
    prepare: async ({ page, setBehavior }) => {
      await getSuggestionRow(page, "dodge").click();
      await page.getByText("Move quickly").waitFor();
      await getButton(page, "New search").click();
      setBehavior({ mode: "refuse" });
      await getButton(page, "avoid").click();
    },
    expectedText: "Offline – saved results",
  },
  {
    name: "results-offline",
    path: getResultsPath("shun"),
    behavior: { mode: "refuse" },
    expectedText: "You're offline",
  },
  {
    name: "results-error-longest-query",
    path: getResultsPath(LONGEST_QUERY),
    isMain: true,
    behavior: { mode: "error" },
    expectedText: "Couldn't load suggestions",
  },
  {
    name: "results-no-voice",
    path: AVOID_PATH,
    prepare: async ({ page }) => {
      await page.evaluate("speechSynthesis.getVoices = () => [{ lang: 'fr', voiceURI: 'fr' }]");
      await getSuggestionRow(page, "evade").waitFor();
      await getButton(page, "Pronounce").click();
    },
    expectedText: "Pronunciation unavailable on this device",
  },
];
