import { expect, test } from "vitest";

import { countBlockedSessions, setUpTestDatabase, withLockedTable } from "./testing/test-database";
import { spawnEntryPoint, startServerProcess, waitForResult } from "./testing/test-process";

const databaseUrl = setUpTestDatabase();

test("SIGTERM lets a request in progress finish, then exits with code 0", async () => {
  const { child, url, getLog } = await startServerProcess(databaseUrl);
  const pendingResult = waitForResult(child);
  const { pendingResponse } = await withLockedTable(
    databaseUrl,
    "search_index.examples",
    async () => {
      const pendingResponse = fetch(`${url}/examples?q=avoid`);
      await expect.poll(() => countBlockedSessions(databaseUrl)).toBe(1);
      child.kill("SIGTERM");
      await expect.poll(getLog).toContain("shutting down");
      return { pendingResponse };
    }
  );
  expect((await pendingResponse).status).toBe(200);
  expect((await pendingResult).exitCode).toBe(0);
});

test("the last log line is written before the process exits", async () => {
  const { child, getLog } = await startServerProcess(databaseUrl);
  const pendingResult = waitForResult(child);
  child.kill("SIGTERM");
  await pendingResult;
  await expect.poll(getLog).toContain("shutting down");
});

test("the server exits with one message if DATABASE_URL is not set", async () => {
  expect(await waitForResult(spawnEntryPoint("server", { DATABASE_URL: "" }))).toEqual({
    exitCode: 1,
    errorOutput: expect.stringMatching(/^Invalid environment\. DATABASE_URL: .*\n$/),
  });
});
