import { computeSourceFingerprint } from "@akin/indexer/source-fingerprint";
import { DEFAULT_INDEX_DIRECTORY, readManifest } from "@akin/server/index-loader/manifest";

import { runProcess } from "./processes";

function readBuiltFingerprint(): string | null {
  try {
    return readManifest(DEFAULT_INDEX_DIRECTORY).sourceFingerprint;
  } catch {
    // An interrupted build leaves no manifest or a partial one.
    return null;
  }
}

/** Runs `npm run index:build` unless build/index was built from the current sources. */
export async function buildIndexIfOutdated(): Promise<void> {
  const builtFingerprint = readBuiltFingerprint();
  if (builtFingerprint === computeSourceFingerprint()) {
    return;
  }
  console.log(`The index is ${builtFingerprint === null ? "missing" : "outdated"}. Building it.`);
  await runProcess("npm", ["run", "--silent", "index:build"]);
}
