import { expect } from "vitest";

import { fetchSenses } from "./support/backend";
import { test } from "./support/fixtures";
import { getButton, openResults, readSections } from "./support/screens";

const SMALL_VIEWPORT = { width: 320, height: 568 };
// The list can pass its target on the way, so the test reads it after any scroll has ended.
const SCROLL_SETTLE_MS = 2000;

// A filter leaves mostly section headers, which are taller than the list's estimate.
test("the last tab of a filtered entry scrolls to its meaning", async ({ page }) => {
  const senseCount = (await fetchSenses("run")).length;
  await page.setViewportSize(SMALL_VIEWPORT);
  await openResults(page, "run");
  await getButton(page, "Dismiss hint").click();
  await page.getByRole("radio", { name: "Literary" }).click();

  await page
    .getByRole("tab")
    .nth(senseCount - 1)
    .click();
  await page.waitForTimeout(SCROLL_SETTLE_MS);

  await expect
    .poll(async () => (await readSections(page)).at(-1)?.header)
    .toContain(`${senseCount} of ${senseCount}`);
});
