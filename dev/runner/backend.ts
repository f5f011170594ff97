import type { AddressInfo } from "node:net";

import { type Environment, readServerConfig } from "@akin/server/config";
import {
  createDatabaseIfMissing,
  createUniqueDatabaseUrl,
  dropDatabase,
} from "@akin/server/database/administration";
import { withDatabase } from "@akin/server/database/database";
import { migrateDatabase } from "@akin/server/database/migrate";
import { loadIndexWithProgress } from "@akin/server/index-loader/load-index-with-progress";
import { DEFAULT_INDEX_DIRECTORY, readManifest } from "@akin/server/index-loader/manifest";
import { findIndexVersion } from "@akin/server/search-index/index-repository";
import { startServer } from "@akin/server/start-server";

import { explainDatabaseError } from "./database-advice";
import { getLocalDatabaseUrl } from "./local-database";

export interface RunningApi {
  /** The loopback address. */
  url: string;
  databaseUrl: string;
  stop(): Promise<void>;
}

/** Creates the database if it is missing, and migrates it. */
export async function setUpDatabase(databaseUrl: string): Promise<void> {
  try {
    await createDatabaseIfMissing(databaseUrl);
  } catch (error) {
    throw new Error(explainDatabaseError(databaseUrl, error), { cause: error });
  }
  await migrateDatabase(databaseUrl);
}

/** Loads the files in `indexDirectory` unless the database already holds their version. */
export async function loadIndexIfOutdated(
  databaseUrl: string,
  indexDirectory = DEFAULT_INDEX_DIRECTORY
): Promise<void> {
  const loadedVersion = await withDatabase(databaseUrl, findIndexVersion);
  if (loadedVersion !== readManifest(indexDirectory).version) {
    await loadIndexWithProgress(databaseUrl, indexDirectory);
  }
}

/** Returns the URL of a new database that holds the built index. The caller drops it. */
export async function createTemporaryDatabase(indexDirectory?: string): Promise<string> {
  const databaseUrl = createUniqueDatabaseUrl(getLocalDatabaseUrl(), "akin_temporary");
  await setUpDatabase(databaseUrl);
  try {
    await loadIndexIfOutdated(databaseUrl, indexDirectory);
  } catch (error) {
    await dropDatabase(databaseUrl);
    throw error;
  }
  return databaseUrl;
}

/**
 * Starts the API in this process, by default on a free loopback port and open to the browser
 * preview's origin. `environment` overrides the server's settings.
 */
export async function startApi(
  databaseUrl: string,
  environment: Environment = {}
): Promise<RunningApi> {
  const defaults = { PORT: "0", LOG_LEVEL: "warn", CORS_ORIGINS: "*" };
  const app = await startServer(
    readServerConfig({ ...defaults, ...environment, DATABASE_URL: databaseUrl })
  );
  const { port } = app.server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, databaseUrl, stop: () => app.close() };
}

/** Starts the API on a new database with the built index. `stop` also drops the database. */
export async function startTemporaryBackend(environment?: Environment): Promise<RunningApi> {
  const databaseUrl = await createTemporaryDatabase();
  const api = await startApi(databaseUrl, environment);
  return { ...api, stop: () => api.stop().then(() => dropDatabase(databaseUrl)) };
}
