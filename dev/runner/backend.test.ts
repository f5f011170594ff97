import { createUniqueDatabaseUrl, dropDatabase } from "@akin/server/database/administration";
import { startDatabaseProxy } from "@akin/server/testing/database-proxy";
import { FIXTURE_INDEX } from "@akin/server/testing/fixture-index";
import { createIndexDirectory, runSql } from "@akin/server/testing/test-database";
import { describe, expect, onTestFinished, test } from "vitest";

import { createTemporaryDatabase, loadIndexIfOutdated, setUpDatabase, startApi } from "./backend";
import { getLocalDatabaseUrl } from "./local-database";

async function createFixtureDatabase(): Promise<string> {
  const databaseUrl = await createTemporaryDatabase(createIndexDirectory());
  onTestFinished(() => dropDatabase(databaseUrl));
  return databaseUrl;
}

test("the API answers the browser preview's origin from a new database", async () => {
  const api = await startApi(await createFixtureDatabase());
  onTestFinished(() => api.stop());
  const response = await fetch(`${api.url}/lookup?q=avoid`);
  expect(response.status).toBe(200);
  expect(response.headers.get("access-control-allow-origin")).toBe("*");
});

test.each([
  ["the loaded version is not loaded again", FIXTURE_INDEX.version, FIXTURE_INDEX.senses.length],
  ["another version is loaded", "fixture-2", 0],
])("%s", async (_description, version, expectedSenseCount) => {
  const databaseUrl = await createFixtureDatabase();
  await loadIndexIfOutdated(databaseUrl, createIndexDirectory({ version, senses: [] }));
  const senses = await runSql(databaseUrl, "SELECT id FROM search_index.senses");
  expect(senses).toHaveLength(expectedSenseCount);
});

describe("the error for", () => {
  const databaseUrl = createUniqueDatabaseUrl(getLocalDatabaseUrl(), "akin_test");

  async function getUnreachableUrl(): Promise<URL> {
    const proxy = await startDatabaseProxy(databaseUrl);
    proxy.disconnect();
    return new URL(proxy.databaseUrl);
  }

  test("an unreachable server names its address and the fix", async () => {
    const url = await getUnreachableUrl();
    await expect(setUpDatabase(url.href)).rejects.toThrow(
      new RegExp(`${url.host}.*Start PostgreSQL`, "s")
    );
  });

  test("an address with a password omits the password", async () => {
    const url = await getUnreachableUrl();
    url.password = "secret";
    await expect(setUpDatabase(url.href)).rejects.toThrow(/^(?!.*secret)/s);
  });

  test("an unknown role says how to create it", async () => {
    const url = new URL(databaseUrl);
    url.username = "akin_unknown_role";
    await expect(setUpDatabase(url.href)).rejects.toThrow(
      "createuser --createdb --pwprompt akin_unknown_role"
    );
  });
});
