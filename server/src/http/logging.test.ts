import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";

import type { FastifyInstance } from "fastify";
import { expect, onTestFinished, test } from "vitest";

import { buildReport, createTestApp, postReport } from "../testing/test-app";
import { runSql, setUpTestDatabase } from "../testing/test-database";

const databaseUrl = setUpTestDatabase();

async function createLoggedApp(): Promise<{ app: FastifyInstance; logLines: string[] }> {
  const logLines: string[] = [];
  const app = await createTestApp(databaseUrl, {}, { write: (line) => logLines.push(line) });
  return { app, logLines };
}

test("a request is logged as JSON with its route and status", async () => {
  const { app, logLines } = await createLoggedApp();
  await app.inject("/lookup?q=avoid");
  expect(logLines.map((line) => JSON.parse(line))).toContainEqual(
    expect.objectContaining({ method: "GET", route: "/lookup", statusCode: 200 })
  );
});

test.each(["/lookup?q=secret", "/lookup?q=secret1", "/unknown?q=secret", "/secret%E0"])(
  "the log of %s has no query text",
  async (url) => {
    const { app, logLines } = await createLoggedApp();
    await app.inject(url);
    expect(logLines.join("")).not.toContain("secret");
  }
);

test("the log of a failed insert has no comment or install id", async () => {
  const { app, logLines } = await createLoggedApp();
  await runSql(databaseUrl, "ALTER TABLE reports ADD CONSTRAINT reject_all CHECK (false)");
  onTestFinished(async () => {
    await runSql(databaseUrl, "ALTER TABLE reports DROP CONSTRAINT reject_all");
  });
  const installId = randomUUID();
  await postReport(app, buildReport({ comment: "secret" }), installId);
  expect(logLines.join("")).toContain("reject_all");
  expect(logLines.join("")).not.toMatch(new RegExp(`secret|${installId}`));
});

test("the log of a handler that outlasts its timeout has no query text", async () => {
  const { app, logLines } = await createLoggedApp();
  app.get("/slow", { handlerTimeout: 1 }, () => sleep(50, "late"));
  await app.inject("/slow?q=secret");
  await expect.poll(() => logLines.join("")).toContain("handler finished after the reply");
  expect(logLines.join("")).not.toContain("secret");
});
