import { expect, test } from "vitest";

import { startDatabaseProxy } from "../testing/database-proxy";
import { buildReport, createTestApp, getStatusCode, postReport } from "../testing/test-app";
import {
  countBlockedSessions,
  runSql,
  setUpTestDatabase,
  withLockedTable,
} from "../testing/test-database";

const databaseUrl = setUpTestDatabase();

const LOOKUP_URL = "/lookup?q=avoid";

test.each([
  LOOKUP_URL,
  "/senses/show-1/more?offset=60",
  "/suggest?q=av",
  "/translate?q=avoid&to=fr",
  "/examples?q=avoid",
  "/health",
])("%s answers 503 while PostgreSQL is down", async (url) => {
  const proxy = await startDatabaseProxy(databaseUrl);
  const app = await createTestApp(proxy.databaseUrl);
  expect(await getStatusCode(app, url)).toBe(200);
  proxy.disconnect();
  await expect.poll(() => getStatusCode(app, url)).toBe(503);
});

test("the server recovers from an outage without a restart", async () => {
  const proxy = await startDatabaseProxy(databaseUrl);
  const app = await createTestApp(proxy.databaseUrl);
  proxy.disconnect();
  expect(await getStatusCode(app, LOOKUP_URL)).toBe(503);
  proxy.reconnect();
  await expect.poll(() => getStatusCode(app, LOOKUP_URL)).toBe(200);
});

test("a server that starts during an outage recovers", async () => {
  const proxy = await startDatabaseProxy(databaseUrl);
  proxy.disconnect();
  const app = await createTestApp(proxy.databaseUrl);
  proxy.reconnect();
  await expect.poll(() => getStatusCode(app, LOOKUP_URL)).toBe(200);
});

test("a report whose connection is lost during its transaction gets 503", async () => {
  const proxy = await startDatabaseProxy(databaseUrl);
  const app = await createTestApp(proxy.databaseUrl);
  const response = await withLockedTable(databaseUrl, "reports", async () => {
    const pendingResponse = postReport(app, buildReport());
    await expect.poll(() => countBlockedSessions(databaseUrl)).toBe(1);
    proxy.disconnect();
    return pendingResponse;
  });
  expect([response.statusCode, response.json().code]).toEqual([503, "service_unavailable"]);
});

test("a database that stops answering causes 503", async () => {
  const proxy = await startDatabaseProxy(databaseUrl);
  const app = await createTestApp(proxy.databaseUrl);
  proxy.stall();
  expect(await getStatusCode(app, LOOKUP_URL)).toBe(503);
  proxy.disconnect();
});

test("PostgreSQL cancels a statement that exceeds its timeout", async () => {
  const app = await createTestApp(databaseUrl);
  await withLockedTable(databaseUrl, "search_index.examples", async () => {
    expect(await getStatusCode(app, "/examples?q=avoid")).toBe(503);
    expect(await countBlockedSessions(databaseUrl)).toBe(0);
  });
});

test("a database without an index causes 503", async () => {
  await runSql(databaseUrl, "DELETE FROM search_index.metadata");
  const response = await (await createTestApp(databaseUrl)).inject("/examples?q=avoid");
  expect([response.statusCode, response.json().message]).toEqual([503, "No index is loaded."]);
});
