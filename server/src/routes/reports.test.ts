import { randomUUID } from "node:crypto";

import { DAILY_REPORT_LIMIT, INSTALL_ID_HEADER, type ReportRequest } from "@akin/contract";
import type { FastifyInstance } from "fastify";
import { describe, expect, test } from "vitest";

import { buildReport, createTestApp, postReport } from "../testing/test-app";
import { runSql, setUpTestDatabase } from "../testing/test-database";
import { startServerProcess } from "../testing/test-process";

const databaseUrl = setUpTestDatabase();
const installId = randomUUID();

function readStoredReports(): Promise<unknown[]> {
  return runSql(databaseUrl, "SELECT id, install_id, comment, created_at FROM reports");
}

async function exhaustDailyLimit(app: FastifyInstance): Promise<ReportRequest[]> {
  const reports = Array.from({ length: DAILY_REPORT_LIMIT }, () => buildReport());
  await Promise.all(reports.map((report) => postReport(app, report, installId)));
  return reports;
}

test("a report is stored verbatim before the 201", async () => {
  const report = buildReport({ comment: "'); DROP TABLE reports; -- \\ 🙂" });
  const response = await postReport(await createTestApp(databaseUrl), report, installId);
  expect(response.statusCode).toBe(201);
  expect(await readStoredReports()).toEqual([
    {
      id: report.id,
      install_id: installId,
      comment: report.comment,
      created_at: new Date(report.createdAt),
    },
  ]);
});

test("concurrent requests with one report id store it once", async () => {
  const app = await createTestApp(databaseUrl);
  const report = buildReport();
  const responses = await Promise.all([1, 2, 3].map(() => postReport(app, report, installId)));
  expect(responses.map((response) => response.statusCode)).toEqual([201, 201, 201]);
  expect(await readStoredReports()).toHaveLength(1);
});

test.each(["0000-01-01T00:00:00Z", "2026-03-01T12:00:00+23:59"])(
  "the valid timestamp %s is accepted",
  async (createdAt) => {
    const response = await postReport(await createTestApp(databaseUrl), buildReport({ createdAt }));
    expect(response.statusCode).toBe(201);
  }
);

describe("the daily limit", () => {
  test("rejects the 21st report, whatever the device's clock says", async () => {
    const app = await createTestApp(databaseUrl);
    await exhaustDailyLimit(app);
    const report = buildReport({ createdAt: "2099-01-01T00:00:00Z" });
    const response = await postReport(app, report, installId);
    expect([response.statusCode, response.json().code]).toEqual([429, "daily_report_limit"]);
  });

  test("does not reject a repeated report", async () => {
    const app = await createTestApp(databaseUrl);
    const [firstReport] = await exhaustDailyLimit(app);
    expect((await postReport(app, firstReport, installId)).statusCode).toBe(201);
  });

  test("does not affect another install", async () => {
    const app = await createTestApp(databaseUrl);
    await exhaustDailyLimit(app);
    expect((await postReport(app, buildReport(), randomUUID())).statusCode).toBe(201);
  });

  test("ignores reports that are older than 24 hours", async () => {
    const app = await createTestApp(databaseUrl);
    await exhaustDailyLimit(app);
    await runSql(databaseUrl, "UPDATE reports SET received_at = now() - interval '25 hours'");
    expect((await postReport(app, buildReport(), installId)).statusCode).toBe(201);
  });

  test("holds exactly under concurrent requests to two server processes", async () => {
    const servers = await Promise.all([1, 2].map(() => startServerProcess(databaseUrl)));
    const responses = await Promise.all(
      Array.from({ length: 60 }, (_, index) =>
        fetch(`${servers[index % 2].url}/reports`, {
          method: "POST",
          headers: { "content-type": "application/json", [INSTALL_ID_HEADER]: installId },
          body: JSON.stringify(buildReport()),
        })
      )
    );
    const statusCodes = responses.map((response) => response.status).sort((a, b) => a - b);
    expect(statusCodes).toEqual([...Array(20).fill(201), ...Array(40).fill(429)]);
    expect(await readStoredReports()).toHaveLength(20);
  });
});

describe("an invalid report is rejected with its cause", () => {
  test.each([
    [{ comment: "a".repeat(301) }, "comment: must contain at most 300 characters"],
    [{ comment: "a\0b" }, "comment: must not contain NUL characters"],
    [{ comment: "\ud800" }, "comment: must not contain lone surrogates"],
    [{ senseId: "unknown" }, "senseId: the sense is not in the index"],
    [{ reason: "boring" }, "reason: "],
    [{ id: "1" }, "id: "],
  ])("%j", async (overrides, message) => {
    const app = await createTestApp(databaseUrl);
    const response = await postReport(app, { ...buildReport(), ...overrides });
    expect(response.statusCode).toBe(400);
    expect(response.json().message).toContain(message);
  });

  test("an install id that is not a UUID", async () => {
    const response = await postReport(await createTestApp(databaseUrl), buildReport(), "phone");
    expect(response.statusCode).toBe(400);
    expect(response.json().message).toContain("x-install-id: ");
  });

  test.each([
    ["malformed JSON", "application/json", '{"id":', 400, "body: must be valid JSON"],
    [
      "an oversized body",
      "application/json",
      " ".repeat(20_000),
      413,
      "body: must be at most 16384 bytes",
    ],
    ["another media type", "text/plain", "{}", 415, "content-type: must be application/json"],
  ])("%s", async (_description, contentType, payload, statusCode, message) => {
    const app = await createTestApp(databaseUrl);
    const headers = { "content-type": contentType, [INSTALL_ID_HEADER]: installId };
    const response = await app.inject({ method: "POST", url: "/reports", headers, payload });
    expect([response.statusCode, response.json().message]).toEqual([statusCode, message]);
  });
});
