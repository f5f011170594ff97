import type { Page } from "playwright-core";

import type { StubBehavior } from "../../stub-server/stub-server";
import { longPress } from "./gestures";
import { getButton, getSuggestionRow, type Scene } from "./scene";

const RESULTS_PATH = "/results?q=avoid";

async function openReport(page: Page): Promise<void> {
  await longPress(getSuggestionRow(page, "shun"));
  await getButton(page, "Report").click();
}

function sendReport(behavior: StubBehavior): Scene["prepare"] {
  return async ({ page, setBehavior }) => {
    await openReport(page);
    setBehavior(behavior);
    await getButton(page, "Send").click();
  };
}

export const DETAIL_SCENES: Scene[] = [
  {
    name: "actions",
    path: RESULTS_PATH,
    isMain: true,
    prepare: ({ page }) => longPress(getSuggestionRow(page, "eschew")),
    expectedText: "synonym of",
  },
  {
    name: "actions-copied",
    path: RESULTS_PATH,
    prepare: async ({ page }) => {
      await longPress(getSuggestionRow(page, "shun"));
      await getButton(page, "Copy").click();
    },
    expectedText: "Copied",
  },
  {
    name: "report",
    path: RESULTS_PATH,
    isMain: true,
    prepare: ({ page }) => openReport(page),
    expectedText: "Wrong register",
  },
  {
    name: "report-sent",
    path: RESULTS_PATH,
    prepare: sendReport({ mode: "normal" }),
    expectedText: "Thanks, we'll review it",
  },
  {
    name: "report-queued",
    path: RESULTS_PATH,
    prepare: sendReport({ mode: "refuse" }),
    expectedText: "It will be sent",
  },
  {
    name: "report-daily-limit",
    path: RESULTS_PATH,
    prepare: sendReport({ mode: "report_limit" }),
    expectedText: "Daily limit",
  },
  { name: "term-translations", path: "/term?term=avoid", isMain: true, expectedText: "éviter" },
  {
    name: "term-examples",
    path: "/term?term=avoid&tab=examples",
    isMain: true,
    expectedText: "collision",
  },
  {
    name: "term-largest-entry",
    path: "/term?term=break&tab=examples",
    needsIndex: true,
    expectedText: /Show all \d+ meanings/,
  },
  { name: "term-no-translation", path: "/term?term=eschew", expectedText: "No French translation" },
  { name: "term-no-examples", path: "/term?term=dodge&tab=examples", expectedText: "No examples" },
  {
    name: "term-loading",
    path: "/term?term=avoid",
    behavior: { mode: "delay" },
    expectedText: "Meanings",
  },
  {
    name: "term-offline",
    path: "/term?term=avoid",
    behavior: { mode: "refuse" },
    expectedText: "Go online to see translations",
  },
];
