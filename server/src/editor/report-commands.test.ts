import type { ReportRequest } from "@akin/contract";
import { describe, expect, test } from "vitest";

import { loadIndex } from "../index-loader/load-index";
import type { ReportGroup } from "../reports/report-repository";
import { buildReport, createTestApp, postReport } from "../testing/test-app";
import { createIndexDirectory, setUpTestDatabase } from "../testing/test-database";
import { runEditor } from "../testing/test-editor";

const databaseUrl = setUpTestDatabase();

async function submitReports(...reports: Partial<ReportRequest>[]): Promise<void> {
  const app = await createTestApp(databaseUrl);
  for (const report of reports) {
    await postReport(app, buildReport(report));
  }
}

async function getOpenGroups(): Promise<ReportGroup[]> {
  return JSON.parse(await runEditor(databaseUrl, "reports", "--json"));
}

test("reports are grouped by suggestion, the most reported first", async () => {
  await submitReports(
    { suggestion: "dodge", reason: "offensive", comment: "older" },
    { suggestion: "Dodge", reason: "other", comment: "newer" },
    { suggestion: "dodge", reason: "other" },
    { suggestion: "shun" }
  );
  expect(await getOpenGroups()).toMatchObject([
    {
      senseId: "avoid-1",
      headword: "avoid",
      suggestion: "dodge",
      reportCount: 3,
      reasonCounts: { offensive: 1, other: 2 },
      comments: ["newer", "older"],
    },
    { suggestion: "shun", reportCount: 1 },
  ]);
});

test("the table has the counts, reasons and comments of a group", async () => {
  await submitReports({ comment: "too informal" });
  expect(await runEditor(databaseUrl, "reports")).toMatch(
    /dodge +│ avoid-1 +│ 1 +│ 1 +│ 1 wrong_meaning │ - too informal/
  );
});

test("a report whose sense no longer exists is still listed", async () => {
  await submitReports({});
  await loadIndex(databaseUrl, createIndexDirectory({ senses: [] }));
  expect(await runEditor(databaseUrl, "reports")).toContain("(no longer in the index)");
});

test.each(["dismiss", "remove"])("%s closes the reports of one sense only", async (command) => {
  await submitReports({ senseId: "avoid-1" }, { senseId: "avoid-2" });
  await runEditor(databaseUrl, command, "avoid-1", "dodge");
  expect(await getOpenGroups()).toMatchObject([{ senseId: "avoid-2" }]);
});

test("block closes the reports of the term in every sense", async () => {
  await submitReports({ senseId: "avoid-1" }, { senseId: "avoid-2" }, { suggestion: "shun" });
  await runEditor(databaseUrl, "block", "dodge");
  expect(await getOpenGroups()).toMatchObject([{ suggestion: "shun" }]);
});

test("revert reopens the reports that the correction closed", async () => {
  await submitReports({});
  await runEditor(databaseUrl, "remove", "avoid-1", "dodge");
  await runEditor(databaseUrl, "revert", "1");
  expect(await getOpenGroups()).toHaveLength(1);
});

test("dismiss fails if the suggestion has no open reports", async () => {
  await expect(runEditor(databaseUrl, "dismiss", "avoid-1", "dodge")).rejects.toThrow(
    "has no open reports"
  );
});

describe("control characters in a comment", () => {
  const CONTROL_CHARACTERS = ["\u001b", "\u0007", "\r", "\u007f", "\u009b", "\u202e", "\u2028"];
  const comment = `a${CONTROL_CHARACTERS.join("[2J")}\nb`;

  test.each([[["reports"]], [["reports", "--json"]]])("are escaped by %j", async (args) => {
    await submitReports({ comment });
    const output = await runEditor(databaseUrl, ...args);
    expect(output).toContain("a\\u001b[2J");
    expect(CONTROL_CHARACTERS.filter((character) => output.includes(character))).toEqual([]);
  });

  test("are restored by parsing the JSON", async () => {
    await submitReports({ comment });
    expect((await getOpenGroups())[0].comments).toEqual([comment]);
  });
});
