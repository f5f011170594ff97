import { appendFileSync, rmSync, writeFileSync } from "node:fs";
import path from "node:path";

import { describe, expect, test } from "vitest";

import { withDatabase } from "../database/database";
import { findIndexVersion } from "../search-index/index-repository";
import { buildForm, buildSense, buildTerms, FIXTURE_INDEX } from "../testing/fixture-index";
import {
  buildReport,
  createTestApp,
  lookUpSenses,
  lookUpTerms,
  postReport,
} from "../testing/test-app";
import {
  countBlockedSessions,
  createIndexDirectory,
  runSql,
  setUpTestDatabase,
  withLockedTable,
} from "../testing/test-database";
import { runEditor } from "../testing/test-editor";
import { spawnEntryPoint, waitForResult } from "../testing/test-process";
import { loadIndex } from "./load-index";

const databaseUrl = setUpTestDatabase();

const SECOND_INDEX = {
  version: "fixture-2",
  forms: [buildForm("evade", ["evade-2"]), buildForm("sidestep", ["evade-2"])],
  senses: [buildSense("evade-2", "evade", ["sidestep"])],
};

function getLoadedVersion(): Promise<string | null> {
  return withDatabase(databaseUrl, findIndexVersion);
}

test("a running server replaces a cached lookup after a load", async () => {
  const app = await createTestApp(databaseUrl);
  await lookUpTerms(app, "evade");
  await loadIndex(databaseUrl, createIndexDirectory(SECOND_INDEX));
  await expect.poll(() => lookUpTerms(app, "evade")).toEqual({ "evade-2": ["sidestep"] });
});

test("a running server completes the terms of a new index", async () => {
  const app = await createTestApp(databaseUrl);
  await loadIndex(databaseUrl, createIndexDirectory(SECOND_INDEX));
  await expect.poll(async () => (await app.inject("/suggest?q=side")).json()).toEqual(["sidestep"]);
});

test("the delimiters of COPY and of array literals stay text", async () => {
  const text = 'tab\t newline\n return\r \\N \\. "quoted" {a,b} é';
  const forms = [buildForm("odd", [text])];
  const senses = [buildSense(text, text, [text])];
  await loadIndex(databaseUrl, createIndexDirectory({ forms, senses }));
  const [sense] = await lookUpSenses(await createTestApp(databaseUrl), "odd");
  expect(sense).toMatchObject({ id: text, headword: text, suggestions: [{ term: text }] });
});

test("a load keeps the reports", async () => {
  await postReport(await createTestApp(databaseUrl), buildReport());
  await loadIndex(databaseUrl, createIndexDirectory(SECOND_INDEX));
  expect(await runSql(databaseUrl, "SELECT id FROM reports")).toHaveLength(1);
});

test("concurrent loads both succeed and leave one schema", async () => {
  await Promise.all([1, 2].map(() => loadIndex(databaseUrl, createIndexDirectory())));
  const schemas = await runSql(
    databaseUrl,
    "SELECT nspname FROM pg_namespace WHERE nspname ~ '^search'"
  );
  expect(schemas).toEqual([{ nspname: "search_index" }]);
});

test("loads under traffic fail no request", async () => {
  const app = await createTestApp(databaseUrl, { RATE_LIMIT_PER_MINUTE: "10000000" });
  const serverUrl = await app.listen({ host: "127.0.0.1", port: 0 });
  const statusCodes = new Set<number>();
  let isLoading = true;
  async function sendRequests(url: string): Promise<void> {
    while (isLoading) {
      const response = await fetch(serverUrl + url);
      await response.arrayBuffer();
      statusCodes.add(response.status);
    }
  }
  const urls = ["/lookup?q=avoid", "/translate?q=avoid&to=fr", "/senses/show-1/more?offset=60"];
  const traffic = Promise.all([...urls, ...urls].map(sendRequests));

  for (const version of ["a", "b", "c", "d", "e"]) {
    await loadIndex(databaseUrl, createIndexDirectory({ version }));
  }
  await expect.poll(async () => (await app.inject("/health")).json().indexVersion).toBe("e");
  isLoading = false;
  await traffic;

  expect([...statusCodes]).toEqual([200]);
});

describe("a killed load", () => {
  /** Kills the loader after it has copied forms and senses, while it waits for the last table. */
  function killLoad(): Promise<void> {
    return withLockedTable(databaseUrl, "search_index.examples", async () => {
      const loader = spawnEntryPoint("commands/load-index", { DATABASE_URL: databaseUrl }, [
        createIndexDirectory(SECOND_INDEX),
      ]);
      await expect.poll(() => countBlockedSessions(databaseUrl)).toBe(1);
      loader.kill("SIGKILL");
      await waitForResult(loader);
    });
  }

  test("leaves the previous index serving", async () => {
    const app = await createTestApp(databaseUrl);
    await killLoad();
    expect(await lookUpTerms(app, "evade")).toEqual({ "evade-1": ["avoid"] });
  });

  test("does not obstruct the next load", async () => {
    await killLoad();
    await loadIndex(databaseUrl, createIndexDirectory(SECOND_INDEX));
    expect(await getLoadedVersion()).toBe("fixture-2");
  });
});

describe("a faulty index is rejected and the previous one stays", () => {
  async function expectRejection(indexDirectory: string, message: string): Promise<void> {
    await expect(loadIndex(databaseUrl, indexDirectory)).rejects.toThrow(message);
    expect(await getLoadedVersion()).toBe(FIXTURE_INDEX.version);
  }

  test("a missing manifest", async () => {
    const indexDirectory = createIndexDirectory(SECOND_INDEX);
    rmSync(path.join(indexDirectory, "manifest.json"));
    await expectRejection(indexDirectory, 'Run "npm run index:build"');
  });

  test("a missing file", async () => {
    const indexDirectory = createIndexDirectory(SECOND_INDEX);
    rmSync(path.join(indexDirectory, "senses.jsonl"));
    await expectRejection(indexDirectory, "senses.jsonl");
  });

  test("a truncated file", async () => {
    const indexDirectory = createIndexDirectory(SECOND_INDEX);
    writeFileSync(path.join(indexDirectory, "senses.jsonl"), "");
    await expectRejection(indexDirectory, "has 0 records, but the manifest lists 1");
  });

  test("an invalid record", async () => {
    const indexDirectory = createIndexDirectory(SECOND_INDEX);
    appendFileSync(path.join(indexDirectory, "senses.jsonl"), '{"id": 1}\n');
    await expectRejection(indexDirectory, "senses.jsonl:2");
  });

  test("a row that PostgreSQL refuses in the middle of a file", async () => {
    const forms = ["nul\0", ...buildTerms(50_000)].map((term) => buildForm(term, []));
    await expectRejection(createIndexDirectory({ ...SECOND_INDEX, forms }), "0x00");
  });

  test("a duplicate key", async () => {
    const forms = [buildForm("evade", []), buildForm("evade", [])];
    await expectRejection(createIndexDirectory({ ...SECOND_INDEX, forms }), "forms_pkey");
  });
});

test("the command reports a correction whose sense no longer exists", async () => {
  await runEditor(databaseUrl, "remove", "avoid-1", "dodge");
  const loader = spawnEntryPoint("commands/load-index", { DATABASE_URL: databaseUrl }, [
    createIndexDirectory(SECOND_INDEX),
  ]);
  expect(await waitForResult(loader)).toEqual({
    exitCode: 0,
    errorOutput: expect.stringMatching(
      /remove "dodge" from avoid-1.*the sense is not in the index/
    ),
  });
});
