import path from "node:path";
import { pipeline } from "node:stream/promises";

import { INDEX_FILE_NAMES } from "@akin/contract/index-files";
import type pg from "pg";
import { from as copyFrom } from "pg-copy-streams";

import { withClient } from "../database/database";
import { INDEX_TABLES, type IndexTable } from "./index-tables";
import { readManifest } from "./manifest";
import { readCopyChunks } from "./read-copy-chunks";

export type ProgressListener = (loadedRowCount: number, totalRowCount: number) => void;

/** Creates and fills `table` in the staging schema, and returns its row count. */
async function copyTable(
  client: pg.Client,
  table: IndexTable,
  filePath: string,
  onRowsCopied: (rowCount: number) => void
): Promise<number> {
  const stagingTable = `search_index_staging.${table.name}`;
  await client.query(`CREATE TABLE ${stagingTable} (LIKE search_index.${table.name})`);
  // FREEZE marks the rows visible now, which spares the first readers from rewriting every page.
  const copyStream = client.query(copyFrom(`COPY ${stagingTable} FROM STDIN (FREEZE)`));
  await pipeline(async function* () {
    for await (const chunk of readCopyChunks(filePath, table)) {
      yield chunk.text;
      onRowsCopied(chunk.rowCount);
    }
  }, copyStream);
  await client.query(`ALTER TABLE ${stagingTable} ADD PRIMARY KEY (${table.primaryKey})`);
  await client.query(`ANALYZE ${stagingTable}`);
  return copyStream.rowCount;
}

/** One statement per table: holding one lock at a time cannot deadlock with a running join. */
async function dropPreviousIndex(client: pg.Client): Promise<void> {
  for (const table of INDEX_TABLES) {
    await client.query(`DROP TABLE IF EXISTS search_index_previous.${table.name}`);
  }
  await client.query("DROP SCHEMA IF EXISTS search_index_previous CASCADE");
}

/**
 * Replaces the index in the database with the files in `indexDirectory`, and returns its version.
 * The load is one transaction that ends by renaming schemas. That takes no lock that a reader
 * waits for, and a failed or killed load changes nothing.
 */
export async function loadIndex(
  databaseUrl: string,
  indexDirectory: string,
  onProgress?: ProgressListener
): Promise<string> {
  const { version, recordCounts } = readManifest(indexDirectory);
  const totalRowCount = Object.values(recordCounts).reduce((sum, count) => sum + count);
  let loadedRowCount = 0;

  await withClient(databaseUrl, async (client) => {
    await client.query("SELECT pg_advisory_lock(hashtext('index load'))");
    // A load that was killed right after its commit leaves this schema behind.
    await dropPreviousIndex(client);

    await client.query("BEGIN");
    await client.query("CREATE SCHEMA search_index_staging");
    for (const table of INDEX_TABLES) {
      const filePath = path.join(indexDirectory, INDEX_FILE_NAMES[table.name]);
      const rowCount = await copyTable(client, table, filePath, (chunkRowCount) => {
        loadedRowCount += chunkRowCount;
        onProgress?.(loadedRowCount, totalRowCount);
      });
      if (rowCount !== recordCounts[table.name]) {
        throw new Error(
          `${filePath} has ${rowCount} records, but the manifest lists ${recordCounts[table.name]}.`
        );
      }
    }
    await client.query("CREATE TABLE search_index_staging.metadata (LIKE search_index.metadata)");
    await client.query("INSERT INTO search_index_staging.metadata VALUES ($1)", [version]);
    await client.query("ALTER SCHEMA search_index RENAME TO search_index_previous");
    await client.query("ALTER SCHEMA search_index_staging RENAME TO search_index");
    await client.query("COMMIT");

    await dropPreviousIndex(client);
  });
  return version;
}
