import { TEXT_VARIANTS } from "@akin/mobile/constants/typography";
import type { Page } from "playwright-core";

type PixelMap = Record<string, string>;

function buildPixelMap(property: "fontSize" | "lineHeight", scale: number): PixelMap {
  return Object.fromEntries(
    Object.values(TEXT_VARIANTS).map((variant) => [
      `${variant[property]}px`,
      `${variant[property] * Math.min(scale, variant.maxScale ?? scale)}px`,
    ])
  );
}

/**
 * Imitates the system text size, which a browser lacks, by scaling the app's type scale in the
 * page's style sheets. Each variant keeps its `maxScale`.
 */
export async function applyTextScale(page: Page, scale: number): Promise<void> {
  const pixelMaps = {
    "font-size": buildPixelMap("fontSize", scale),
    "line-height": buildPixelMap("lineHeight", scale),
  };
  await page.evaluate((maps) => {
    const rules = [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules]);
    for (const { style } of rules.filter((rule) => rule instanceof CSSStyleRule)) {
      for (const [property, pixelMap] of Object.entries(maps)) {
        const scaledValue = pixelMap[style.getPropertyValue(property)];
        if (scaledValue !== undefined) {
          style.setProperty(property, scaledValue);
        }
      }
    }
  }, pixelMaps);
}
