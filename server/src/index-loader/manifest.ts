import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";

import { INDEX_FILE_NAMES, type Manifest, manifestSchema } from "@akin/contract/index-files";

export const DEFAULT_INDEX_DIRECTORY = fileURLToPath(
  new URL("../../../build/index", import.meta.url)
);

/** Throws if `indexDirectory` holds no complete build. */
export function readManifest(indexDirectory: string): Manifest {
  const manifestPath = path.join(indexDirectory, INDEX_FILE_NAMES.manifest);
  if (!existsSync(manifestPath)) {
    throw new Error(`${manifestPath} does not exist. Run "npm run index:build" first.`);
  }
  return manifestSchema.parse(JSON.parse(readFileSync(manifestPath, "utf8")));
}
