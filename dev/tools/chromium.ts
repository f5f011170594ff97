import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

import { type Browser, chromium } from "playwright-core";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

function findExecutable(): string | undefined {
  const directories = (process.env.PATH ?? "").split(delimiter);
  return EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => join(directory, name))
  ).find((path) => existsSync(path));
}

/** Launches the Chromium at CHROMIUM_PATH, or else the one on PATH. */
export async function launchChromium(): Promise<Browser> {
  const executablePath = process.env.CHROMIUM_PATH || findExecutable();
  if (executablePath === undefined) {
    throw new Error("Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.");
  }
  return chromium.launch({ executablePath, args: ["--font-render-hinting=none"] });
}
