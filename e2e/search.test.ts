import { expect } from "vitest";

import { fetchSenses } from "./support/backend";
import { test } from "./support/fixtures";
import {
  getButton,
  getVisibleByTestId,
  getVisibleByText,
  leaveResults,
  openResults,
  readTerms,
  runRowAction,
  submitQuery,
} from "./support/screens";

async function fetchTopTerm(query: string): Promise<string> {
  return (await fetchSenses(query))[0].suggestions[0].term;
}

test("a completion opens its results", async ({ page }) => {
  await page.getByRole("searchbox").fill("avoi");

  await page
    .getByTestId("completion-row")
    .filter({ hasText: /^avoid$/ })
    .click();

  await expect.poll(() => readTerms(page)).toContain(await fetchTopTerm("avoid"));
});

test("an expression with capitals and extra spaces finds its entry", async ({ page }) => {
  await openResults(page, "  Piece  of CAKE ");

  await expect.poll(() => readTerms(page)).toContain(await fetchTopTerm("piece of cake"));
});

test("a misspelling offers an alternative that opens", async ({ page }) => {
  await submitQuery(page, "avoyd");
  await getVisibleByText(page, "No suggestions for 'avoyd'").waitFor();

  await getButton(page, "avoid").click();

  await expect.poll(() => readTerms(page)).toContain(await fetchTopTerm("avoid"));
});

test("a toast without an action passes a tap to the row that it covers", async ({ page }) => {
  await openResults(page, "avoid");
  await runRowAction(page, await fetchTopTerm("avoid"), "Copy");
  await page.getByRole("dialog").waitFor({ state: "detached" });

  await page.getByTestId("toast").click({ force: true });

  await expect.poll(() => getButton(page, "Back to avoid").count()).toBe(1);
});

test("an uncached lookup shows the offline state and loads on reconnect", async ({ page }) => {
  await page.context().setOffline(true);
  await submitQuery(page, "avoid");
  await getVisibleByText(page, "You're offline").waitFor();

  await page.context().setOffline(false);

  await expect.poll(() => readTerms(page)).toContain(await fetchTopTerm("avoid"));
});

test("the history and saved terms survive a restart", async ({ page }) => {
  await openResults(page, "give up");
  await getButton(page, "Save").click();
  await getButton(page, "Remove from Saved").waitFor();
  await leaveResults(page);
  await page.getByRole("searchbox").waitFor();

  await page.reload();

  await getButton(page, "Saved terms, 1").waitFor();
  expect(await getVisibleByTestId(page, "recent-row").allTextContents()).toEqual(["give up"]);
});
