import { TRANSLATION_SEPARATOR, type Sense } from "@akin/contract";
import { swipeLeft } from "@akin/dev/tools/screenshots/gestures";
import { expect } from "vitest";

import { fetchSenses, fetchTranslationText, findStoredReports } from "./support/backend";
import { test } from "./support/fixtures";
import {
  enlargeViewport,
  getButton,
  getSuggestionRow,
  getVisibleByTestId,
  getVisibleByText,
  leaveResults,
  openResults,
  openTab,
  readRows,
  readSections,
  readTerms,
  runRowAction,
} from "./support/screens";
import { getSpokenTexts } from "./support/speech-recorder";

function getTerms(sense: Sense, count: number): string[] {
  return sense.suggestions.slice(0, count).map((suggestion) => suggestion.term);
}

test("1. an empty install shows the hint, no history and no saved terms", async ({ page }) => {
  expect(await page.getByRole("searchbox").getAttribute("placeholder")).toBe(
    "Type a word or expression"
  );
  expect(await page.getByTestId("recent-row").count()).toBe(0);

  await openTab(page, "Saved");

  await expect.poll(() => getVisibleByText(page, "Saved terms appear here").count()).toBe(1);
});

test("2. a first search shows a verb sense, at most 20 rows each, 5 bold", async ({ page }) => {
  const senses = await fetchSenses("avoid");
  await enlargeViewport(page);

  await openResults(page, "avoid");

  await expect
    .poll(() => readSections(page))
    .toMatchObject(
      senses.map((sense) => ({
        rows: getTerms(sense, 20).map((term, index) => ({ term, isBold: index < 5 })),
      }))
    );
  const headers = (await readSections(page)).map((section) => section.header);
  expect(headers).toContainEqual(expect.stringMatching(/^verb/i));
});

test("3. Show more adds the announced number of rows, up to 60", async ({ page }) => {
  const senses = await fetchSenses("avoid");
  const senseIndex = senses.findIndex(({ total }) => total > 20);
  const sense = senses[senseIndex];
  const expectedRowCount = Math.min(60, sense.total);
  await enlargeViewport(page);
  await openResults(page, "avoid");

  await getButton(page, `Show ${expectedRowCount - 20} more`)
    .first()
    .click();

  await expect.poll(() => readTerms(page, senseIndex)).toEqual(getTerms(sense, expectedRowCount));
});

test("4. A–Z sorts the rows and still highlights the top 5", async ({ page }) => {
  const [sense] = await fetchSenses("show");
  const topTerms = getTerms(sense, 5);
  await enlargeViewport(page);
  await openResults(page, "show");

  await page.getByRole("radio", { name: "A–Z" }).click();

  const expectedRows = getTerms(sense, 20)
    .sort(new Intl.Collator("en", { sensitivity: "accent" }).compare)
    .map((term) => ({ term, isBold: topTerms.includes(term), isTinted: topTerms.includes(term) }));
  await expect.poll(() => readRows(page)).toEqual(expectedRows);
});

test("5. Grouped merges the noun and verb senses without duplicates", async ({ page }) => {
  const senses = await fetchSenses("show");
  expect(senses.map((sense) => sense.pos)).toEqual(expect.arrayContaining(["noun", "verb"]));
  await enlargeViewport(page);
  await openResults(page, "show");

  await page.getByRole("checkbox", { name: "Grouped" }).click();
  await expect.poll(() => readSections(page)).toHaveLength(1);
  await getButton(page, "Show 40 more").click();

  await expect.poll(() => readTerms(page)).toHaveLength(60);
  const distinctTerms = new Set((await readTerms(page)).map((term) => term.toLowerCase()));
  expect(distinctTerms.size).toBe(60);
});

test("6. a suggestion opens its own results, and Back restores the first", async ({ page }) => {
  const [avoidSense] = await fetchSenses("avoid");
  const [dodgeSense] = await fetchSenses("dodge");
  const lookedUpTerms: (string | null)[] = [];
  page.on("request", (request) => {
    const url = new URL(request.url());
    if (url.pathname === "/lookup") {
      lookedUpTerms.push(url.searchParams.get("q"));
    }
  });
  await enlargeViewport(page);
  await openResults(page, "avoid");

  await getSuggestionRow(page, "dodge").click();
  await expect.poll(() => readTerms(page)).toEqual(getTerms(dodgeSense, 20));
  await getButton(page, "Back").click();

  await expect.poll(() => readTerms(page)).toEqual(getTerms(avoidSense, 20));
  expect(lookedUpTerms).toEqual(["avoid", "dodge"]);
});

test("7. Copy puts only the term on the clipboard and shows a toast", async ({ page }) => {
  const [term] = getTerms((await fetchSenses("avoid"))[0], 1);
  await openResults(page, "avoid");

  await runRowAction(page, term, "Copy");

  await getVisibleByText(page, "Copied").waitFor();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(term);
});

test("8. the Translations tab shows French text", async ({ page }) => {
  const translations = (await fetchTranslationText("avoid", "fr")).split(TRANSLATION_SEPARATOR);
  expect(translations).toContain("éviter");
  await openTab(page, "Settings");
  await getButton(page, "Translate to, French").waitFor();
  await openTab(page, "Search");
  await openResults(page, "avoid");

  await getButton(page, "avoid, details").click();
  await page.getByRole("tab", { name: "Translations" }).click();

  expect(await page.getByTestId("best-translation").textContent()).toBe(translations[0]);
});

test("9. the speaker pronounces the term offline", async ({ page }) => {
  await openResults(page, "avoid");
  await page.context().setOffline(true);

  await getButton(page, "Pronounce").click();

  await expect.poll(() => getSpokenTexts(page)).toEqual(["avoid"]);
});

test("10. an earlier lookup opens offline, with the banner", async ({ page }) => {
  const [sense] = await fetchSenses("avoid");
  await enlargeViewport(page);
  await openResults(page, "avoid");
  await leaveResults(page);
  await page.context().setOffline(true);

  await openResults(page, "avoid");

  await getVisibleByText(page, "Offline – saved results").waitFor();
  await expect.poll(() => readTerms(page)).toEqual(getTerms(sense, 20));
});

test("11. a report filed offline moves from queued to sent on reconnect", async ({ page }) => {
  const comment = "Filed while offline";
  const [term] = getTerms((await fetchSenses("avoid"))[0], 1);
  await openResults(page, "avoid");
  await page.context().setOffline(true);
  await runRowAction(page, term, "Report");
  await page.getByRole("radio", { name: "Wrong register" }).click();
  await page.getByRole("textbox", { name: "Comment" }).fill(comment);
  await getButton(page, "Send").click();
  await getVisibleByText(page, "Thanks, we'll review it").waitFor();
  await leaveResults(page);
  await openTab(page, "Settings");
  const reportRow = getVisibleByTestId(page, "report-row");
  expect(await reportRow.textContent()).toContain("Queued");

  await page.context().setOffline(false);

  await expect.poll(() => reportRow.textContent()).toContain("Sent");
  expect(await findStoredReports(comment)).toEqual([
    { query: "avoid", suggestion: term.toLowerCase(), reason: "wrong_register" },
  ]);
});

test("12. swiping the only saved term away shows the empty state", async ({ page }) => {
  await openResults(page, "avoid");
  await getButton(page, "Save").click();
  await leaveResults(page);
  await openTab(page, "Saved");

  await swipeLeft(getVisibleByTestId(page, "saved-row"), 300);

  await expect.poll(() => getVisibleByText(page, "Saved terms appear here").count()).toBe(1);
});
