import { rmSync } from "node:fs";

import { afterAll, beforeAll, beforeEach, onTestFinished } from "vitest";

import { readDatabaseUrl } from "../config";
import {
  createDatabaseIfMissing,
  createUniqueDatabaseUrl,
  dropDatabase,
} from "../database/administration";
import { withDatabase } from "../database/database";
import { migrateDatabase } from "../database/migrate";
import { loadIndex } from "../index-loader/load-index";
import { FIXTURE_INDEX, type FixtureIndex, writeIndexFiles } from "./fixture-index";

export function runSql<Row>(databaseUrl: string, text: string, values?: unknown[]): Promise<Row[]> {
  return withDatabase(databaseUrl, (database) => database.query<Row>(text, values));
}

/** Writes the fixture index with `overrides` to a directory that lasts for the current test. */
export function createIndexDirectory(overrides: Partial<FixtureIndex> = {}): string {
  const indexDirectory = writeIndexFiles({ ...FIXTURE_INDEX, ...overrides });
  onTestFinished(() => rmSync(indexDirectory, { recursive: true }));
  return indexDirectory;
}

/**
 * Gives the test file a database of its own and returns its URL. Each test starts with the
 * fixture index and without reports or corrections.
 */
export function setUpTestDatabase(): string {
  const databaseUrl = createUniqueDatabaseUrl(readDatabaseUrl(process.env), "akin_test");
  beforeAll(async () => {
    await createDatabaseIfMissing(databaseUrl);
    await migrateDatabase(databaseUrl);
  });
  beforeEach(async () => {
    await runSql(databaseUrl, "TRUNCATE reports, corrections RESTART IDENTITY");
    await loadIndex(databaseUrl, createIndexDirectory());
  });
  afterAll(() => dropDatabase(databaseUrl));
  return databaseUrl;
}

/** Resolves to the number of sessions in the database that wait for a lock. */
export async function countBlockedSessions(databaseUrl: string): Promise<number> {
  const sessions = await runSql(
    databaseUrl,
    "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
  );
  return sessions.length;
}

/** Runs `callback` while every statement of another session on `tableName` blocks. */
export function withLockedTable<Result>(
  databaseUrl: string,
  tableName: string,
  callback: () => Promise<Result>
): Promise<Result> {
  return withDatabase(databaseUrl, (database) =>
    database.runTransaction(async (transaction) => {
      await transaction.query(`LOCK TABLE ${tableName}`);
      return callback();
    })
  );
}
