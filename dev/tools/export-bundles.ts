import { readFile, stat } from "node:fs/promises";
import { join } from "node:path";

import { REPOSITORY_DIRECTORY } from "../runner/paths";
import { runDevCommand } from "../runner/processes";
import { type Bundle, findBundleViolations } from "./bundle-rules";
import { runExpoExport } from "./expo-export";

const PLATFORMS = ["ios", "android"];
const OUTPUT_DIRECTORY = join(REPOSITORY_DIRECTORY, "build", "bundles");

async function readJson<Value>(path: string): Promise<Value> {
  return JSON.parse(await readFile(path, "utf8"));
}

async function readBundle(platform: string): Promise<Bundle> {
  const { fileMetadata } = await readJson<{ fileMetadata: Record<string, { bundle: string }> }>(
    join(OUTPUT_DIRECTORY, "metadata.json")
  );
  const bundlePath = join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
  const { sources } = await readJson<{ sources: string[] }>(`${bundlePath}.map`);
  return { platform, byteCount: (await stat(bundlePath)).size, sources };
}

await runDevCommand(async () => {
  await runExpoExport(join(REPOSITORY_DIRECTORY, "mobile"), [
    ...PLATFORMS.flatMap((platform) => ["--platform", platform]),
    "--source-maps",
    "--output-dir",
    OUTPUT_DIRECTORY,
  ]);
  const bundles = await Promise.all(PLATFORMS.map(readBundle));
  for (const { platform, byteCount, sources } of bundles) {
    console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB from ${sources.length} modules`);
  }
  const violations = bundles.flatMap(findBundleViolations);
  if (violations.length > 0) {
    throw new Error(violations.join("\n"));
  }
});
