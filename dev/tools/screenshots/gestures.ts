import type { Locator } from "playwright-core";

/** Holds `row` until its action sheet opens. */
export async function longPress(row: Locator): Promise<void> {
  const page = row.page();
  await row.hover();
  await page.mouse.down();
  await page.getByRole("dialog").waitFor();
  await page.mouse.up();
}

export async function swipeLeft(row: Locator, distance: number): Promise<void> {
  await row.waitFor();
  const box = await row.boundingBox();
  if (box === null) {
    throw new Error("row must be visible to be swiped");
  }
  const { mouse } = row.page();
  const startX = box.x + box.width - 8;
  const y = box.y + box.height / 2;
  await mouse.move(startX, y);
  await mouse.down();
  await mouse.move(startX - distance, y, { steps: 12 });
  await mouse.up();
}

export async function scrollDown(scroller: Locator, distance: number): Promise<void> {
  await scroller.hover();
  await scroller.page().mouse.wheel(0, distance);
}
