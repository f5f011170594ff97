import { randomUUID } from "node:crypto";

import pg from "pg";

import { withClient } from "./database";
import { getSqlState } from "./errors";

const MAINTENANCE_DATABASE_NAME = "postgres";
const UNKNOWN_DATABASE_SQLSTATE = "3D000";

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${encodeURIComponent(databaseName)}`;
  return url.href;
}

/** Returns the URL of a database with an unused name on the server of `databaseUrl`. */
export function createUniqueDatabaseUrl(databaseUrl: string, namePrefix: string): string {
  return replaceDatabaseName(databaseUrl, `${namePrefix}_${randomUUID().slice(0, 8)}`);
}

function getQuotedDatabaseName(databaseUrl: string): string {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

async function runMaintenanceStatement(databaseUrl: string, statement: string): Promise<void> {
  const maintenanceUrl = replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME);
  await withClient(maintenanceUrl, (client) => client.query(statement));
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await withClient(databaseUrl, (client) => client.query("SELECT 1"));
  } catch (error) {
    if (getSqlState(error) !== UNKNOWN_DATABASE_SQLSTATE) {
      throw error;
    }
    // template0 allows UTF-8 on a server whose default encoding is another.
    await runMaintenanceStatement(
      databaseUrl,
      `CREATE DATABASE ${getQuotedDatabaseName(databaseUrl)} TEMPLATE template0 ENCODING 'UTF8'`
    );
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runMaintenanceStatement(
    databaseUrl,
    `DROP DATABASE IF EXISTS ${getQuotedDatabaseName(databaseUrl)} WITH (FORCE)`
  );
}
