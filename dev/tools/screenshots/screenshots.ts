import { join, resolve } from "node:path";

import { Command } from "commander";

import { startTemporaryBackend } from "../../runner/backend";
import { buildIndexIfOutdated } from "../../runner/index-build";
import { REPOSITORY_DIRECTORY } from "../../runner/paths";
import { runDevCommand } from "../../runner/processes";
import { launchChromium } from "../chromium";
import { exportPreview, PREVIEW_DIRECTORY } from "../preview";
import { type CaptureOptions, captureScene, type Variant } from "./capture";
import { DETAIL_SCENES } from "./detail-scenes";
import { RESULTS_SCENES } from "./results-scenes";
import type { Scene } from "./scene";
import { TAB_SCENES } from "./tab-scenes";

const OUTPUT_DIRECTORY = join(REPOSITORY_DIRECTORY, "build", "screenshots");
const SCENES = [...TAB_SCENES, ...RESULTS_SCENES, ...DETAIL_SCENES];
const WORKER_COUNT = 3;
const PHONE_VIEWPORT = { width: 390, height: 844 };

const VARIANTS: Variant[] = [
  { name: "light", colorScheme: "light", viewport: PHONE_VIEWPORT },
  { name: "dark", colorScheme: "dark", viewport: PHONE_VIEWPORT },
  { name: "narrow", colorScheme: "light", viewport: { width: 320, height: 693 }, isMainOnly: true },
  {
    name: "large-text",
    colorScheme: "light",
    viewport: PHONE_VIEWPORT,
    textScale: 2,
    isMainOnly: true,
  },
];

interface Shot {
  name: string;
  scene: Scene;
  variant: Variant;
}

function selectShots(filter: RegExp): Shot[] {
  return VARIANTS.flatMap((variant) =>
    SCENES.filter((scene) => scene.isMain || !variant.isMainOnly).map((scene) => ({
      name: `${variant.name}/${scene.name}`,
      scene,
      variant,
    }))
  ).filter(({ name }) => filter.test(name));
}

/** Captures every shot, also after a failure, and returns the names of those that failed. */
async function captureShots(shots: Shot[], options: CaptureOptions): Promise<string[]> {
  const failedNames: string[] = [];
  // The workers share one iterator, so each shot is taken once.
  const pendingShots = shots.values();
  async function runWorker(): Promise<void> {
    for (const { name, scene, variant } of pendingShots) {
      try {
        await captureScene(scene, variant, options);
        console.log(`${name}.png`);
      } catch (error) {
        failedNames.push(name);
        console.error(`${name} failed: ${String(error)}`);
      }
    }
  }
  await Promise.all(Array.from({ length: WORKER_COUNT }, runWorker));
  return failedNames;
}

const options = new Command("npm run screenshots --")
  .description("Writes every screen and state to build/screenshots.")
  .option("--filter <pattern>", "a regular expression for <variant>/<scene>", "")
  .option("--preview <directory>", "an exported preview to use instead of a new export")
  .option("--api-url <url>", "a running backend to use instead of a temporary one")
  .parse()
  .opts<{ filter: string; preview?: string; apiUrl?: string }>();

await runDevCommand(async () => {
  const shots = selectShots(new RegExp(options.filter));
  if (shots.length === 0) {
    throw new Error(`--filter "${options.filter}" matches no screenshot.`);
  }
  if (options.preview === undefined) {
    await exportPreview();
  }
  const needsBackend = options.apiUrl === undefined && shots.some(({ scene }) => scene.needsIndex);
  if (needsBackend) {
    await buildIndexIfOutdated();
  }
  const browser = await launchChromium();
  const backend = needsBackend ? await startTemporaryBackend() : undefined;
  try {
    const failedNames = await captureShots(shots, {
      browser,
      backendUrl: options.apiUrl ?? backend?.url,
      previewDirectory: resolve(options.preview ?? PREVIEW_DIRECTORY),
      outputDirectory: OUTPUT_DIRECTORY,
    });
    if (failedNames.length > 0) {
      throw new Error(`These screenshots failed: ${failedNames.join(", ")}`);
    }
  } finally {
    await browser.close();
    await backend?.stop();
  }
  console.log(`Wrote ${shots.length} screenshots to ${OUTPUT_DIRECTORY}`);
});
