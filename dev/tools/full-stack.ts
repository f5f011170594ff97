import { join } from "node:path";

import { startTemporaryBackend } from "../runner/backend";
import { buildIndexIfOutdated } from "../runner/index-build";
import { REPOSITORY_DIRECTORY } from "../runner/paths";
import { exportPreview, servePreview } from "./preview";

const PREVIEW_DIRECTORY = join(REPOSITORY_DIRECTORY, "build", "full-stack-preview");

export interface FullStackUrls {
  previewUrl: string;
  apiUrl: string;
  databaseUrl: string;
}

export interface FullStack {
  urls: FullStackUrls;
  /** Stops both servers and drops the database. */
  stop(): Promise<void>;
}

/**
 * Serves a production build of the preview on loopback, against the real API on a temporary
 * database. With SKIP_BUILD=1 it reuses the index and the preview build of an earlier run.
 */
export async function startFullStack(): Promise<FullStack> {
  if (process.env.SKIP_BUILD !== "1") {
    await buildIndexIfOutdated();
    await exportPreview(PREVIEW_DIRECTORY);
  }
  const backend = await startTemporaryBackend();
  try {
    const preview = await servePreview({ apiUrl: backend.url, directory: PREVIEW_DIRECTORY });
    return {
      urls: { previewUrl: preview.url, apiUrl: backend.url, databaseUrl: backend.databaseUrl },
      stop: () => preview.close().then(backend.stop),
    };
  } catch (error) {
    await backend.stop();
    throw error;
  }
}
