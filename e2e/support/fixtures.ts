import { launchChromium } from "@akin/dev/tools/chromium";
import type { Browser, Page } from "playwright-core";
import { test as baseTest, expect, inject } from "vitest";

import { installSpeechRecorder } from "./speech-recorder";

const PHONE_VIEWPORT = { width: 390, height: 844 };

/** Gives each test a fresh install of the app, and fails the test on an uncaught page error. */
export const test = baseTest.extend<{ browser: Browser; page: Page }>({
  browser: [
    // oxlint-disable-next-line no-empty-pattern -- Vitest reads the dependencies from this pattern.
    async ({}, provide) => {
      const browser = await launchChromium();
      await provide(browser);
      await browser.close();
    },
    { scope: "file" },
  ],
  page: async ({ browser }, provide) => {
    const context = await browser.newContext({
      viewport: PHONE_VIEWPORT,
      permissions: ["clipboard-read", "clipboard-write"],
    });
    const page = await context.newPage();
    const pageErrors: Error[] = [];
    page.on("pageerror", (error) => pageErrors.push(error));
    await installSpeechRecorder(page);
    await page.goto(inject("urls").previewUrl);
    await page.getByRole("searchbox").waitFor();

    await provide(page);

    await context.close();
    expect(pageErrors).toEqual([]);
  },
});
