import { longPress } from "@akin/dev/tools/screenshots/gestures";
import type { Locator, Page } from "playwright-core";

/** Holds about 160 rows. The list is virtualized, so a row outside the viewport does not exist. */
const TALL_VIEWPORT = { width: 390, height: 8000 };
/** `primaryContainer` of the light theme, as a computed style. */
const TINT_COLOR = "rgb(220, 235, 229)";

export interface RenderedRow {
  term: string;
  isBold: boolean;
  isTinted: boolean;
}

export interface RenderedSection {
  header: string;
  rows: RenderedRow[];
}

export function getButton(page: Page, name: string): Locator {
  return page.getByRole("button", { name, exact: true });
}

// A screen that another one covers stays in the DOM, hidden.
export function getVisibleByTestId(page: Page, testId: string): Locator {
  return page.getByTestId(testId).filter({ visible: true });
}

export function getVisibleByText(page: Page, text: string): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function getSuggestionRow(page: Page, term: string): Locator {
  return getVisibleByTestId(page, "suggestion-row")
    .filter({ has: page.getByText(term, { exact: true }) })
    .first();
}

export function enlargeViewport(page: Page): Promise<void> {
  return page.setViewportSize(TALL_VIEWPORT);
}

export function openTab(page: Page, name: "Search" | "Saved" | "Settings"): Promise<void> {
  return page.getByRole("tab", { name }).click();
}

export function leaveResults(page: Page): Promise<void> {
  return getButton(page, "New search").click();
}

export async function submitQuery(page: Page, query: string): Promise<void> {
  await page.getByRole("searchbox").fill(query);
  await page.getByRole("searchbox").press("Enter");
}

export async function openResults(page: Page, query: string): Promise<void> {
  await submitQuery(page, query);
  await getVisibleByTestId(page, "suggestion-row").first().waitFor();
}

export async function runRowAction(page: Page, term: string, action: string): Promise<void> {
  await longPress(getSuggestionRow(page, term));
  await page.getByRole("dialog").getByRole("button", { name: action, exact: true }).click();
}

/** Reads the sections within the viewport, by position: recycling reorders the DOM. */
export async function readSections(page: Page): Promise<RenderedSection[]> {
  const items = await page
    .locator("[data-testid=sense-header], [data-testid=suggestion-row]")
    .filter({ visible: true })
    .evaluateAll((elements) =>
      elements.map((element) => {
        const termElement = element.querySelector("[data-testid=suggestion-term]");
        const { top } = element.getBoundingClientRect();
        return {
          top,
          isInViewport: top >= 0 && top < window.innerHeight,
          isHeader: termElement === null,
          text: (termElement ?? element).textContent,
          fontFamily: getComputedStyle(termElement ?? element).fontFamily,
          backgroundColor: getComputedStyle(element).backgroundColor,
        };
      })
    );

  const sections: RenderedSection[] = [];
  const visibleItems = items.filter((item) => item.isInViewport);
  for (const item of visibleItems.sort((first, second) => first.top - second.top)) {
    if (item.isHeader) {
      sections.push({ header: item.text, rows: [] });
    } else {
      sections.at(-1)?.rows.push({
        term: item.text,
        isBold: item.fontFamily.includes("700Bold"),
        isTinted: item.backgroundColor === TINT_COLOR,
      });
    }
  }
  return sections;
}

export async function readRows(page: Page, sectionIndex = 0): Promise<RenderedRow[]> {
  return (await readSections(page)).at(sectionIndex)?.rows ?? [];
}

export async function readTerms(page: Page, sectionIndex = 0): Promise<string[]> {
  return (await readRows(page, sectionIndex)).map((row) => row.term);
}
