import { readServerConfig } from "@akin/server/config";

import { loadIndexIfOutdated, setUpDatabase, startApi } from "./backend";
import { buildIndexIfOutdated } from "./index-build";
import { getLocalDatabaseUrl } from "./local-database";
import { assertPortIsFree } from "./ports";

interface DevApiOptions {
  /** Applies where HOST is not set. */
  defaultHost: string;
  /** Serves build/index even if its sources have changed. */
  skipIndexBuild?: boolean;
}

/**
 * Prepares the local database and the index, starts the API, and returns its port. The checks
 * that can fail come before the slow steps, and each step does only what is still missing.
 */
export async function startDevApi({ defaultHost, skipIndexBuild }: DevApiOptions): Promise<number> {
  const environment = {
    ...process.env,
    DATABASE_URL: getLocalDatabaseUrl(),
    HOST: process.env.HOST || defaultHost,
  };
  const { databaseUrl, host, port } = readServerConfig(environment);

  await assertPortIsFree(host, port, "PORT");
  await setUpDatabase(databaseUrl);
  if (!skipIndexBuild) {
    await buildIndexIfOutdated();
  }
  await loadIndexIfOutdated(databaseUrl);

  const { url } = await startApi(databaseUrl, { ...environment, PORT: String(port) });
  console.log(`API: ${url}`);
  return Number(new URL(url).port);
}
