import { join } from "node:path";

import type { Browser } from "playwright-core";

import { FONT_SCALE_KEY } from "../../preview/fontScaleKey";
import { startStubServer } from "../../stub-server/stub-server";
import { servePreview } from "../preview";
import type { Scene } from "./scene";
import { USED_INSTALL } from "./storage-fixtures";
import { applyTextScale } from "./text-scale";

// Lets the list measure its rows and finish a scroll.
const SETTLE_DELAY_MS = 500;

export interface Variant {
  name: string;
  colorScheme: "light" | "dark";
  viewport: { width: number; height: number };
  textScale?: number;
  isMainOnly?: boolean;
}

export interface CaptureOptions {
  browser: Browser;
  backendUrl: string | undefined;
  previewDirectory: string;
  outputDirectory: string;
}

/** Writes `<variant>/<scene>.png`. Rejects if the scene does not reach its state, or throws. */
export async function captureScene(
  scene: Scene,
  variant: Variant,
  { browser, backendUrl, previewDirectory, outputDirectory }: CaptureOptions
): Promise<void> {
  const stubServer = await startStubServer();
  stubServer.setBehavior(scene.behavior ?? { mode: "normal" });
  const preview = await servePreview({
    apiUrl: (scene.needsIndex && backendUrl) || stubServer.url,
    directory: previewDirectory,
  });
  const storage = {
    ...(scene.storage ?? USED_INSTALL),
    [FONT_SCALE_KEY]: String(variant.textScale ?? 1),
  };
  const localStorage = Object.entries(storage).map(([name, value]) => ({
    name,
    value,
  }));
  const context = await browser.newContext({
    viewport: variant.viewport,
    colorScheme: variant.colorScheme,
    deviceScaleFactor: 2,
    reducedMotion: "reduce",
    permissions: ["clipboard-write"],
    storageState: { cookies: [], origins: [{ origin: preview.url, localStorage }] },
  });

  try {
    const page = await context.newPage();
    const pageErrors: Error[] = [];
    page.on("pageerror", (error) => pageErrors.push(error));
    await page.goto(preview.url + scene.path);
    if (variant.textScale !== undefined) {
      await applyTextScale(page, variant.textScale);
    }
    await scene.prepare?.({ page, setBehavior: stubServer.setBehavior });
    await page.getByText(scene.expectedText).filter({ visible: true }).first().waitFor();
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await page.screenshot({ path: join(outputDirectory, variant.name, `${scene.name}.png`) });
    if (pageErrors.length > 0) {
      throw pageErrors[0];
    }
  } finally {
    await context.close();
    await Promise.all([preview.close(), stubServer.close()]);
  }
}
