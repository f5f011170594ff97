import { fileURLToPath } from "node:url";

import { runner } from "node-pg-migrate";

import { withClient } from "./database";

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL("../../migrations", import.meta.url));

/** Applies the pending migrations in one transaction and returns their names. */
export async function migrateDatabase(databaseUrl: string): Promise<string[]> {
  const migrations = await withClient(databaseUrl, (client) =>
    runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      migrationsTable: "migrations",
      direction: "up",
      singleTransaction: true,
      advisoryLockMode: "wait",
      log: () => {},
    })
  );
  return migrations.map((migration) => migration.name);
}
