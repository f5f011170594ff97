import { Command } from "commander";

import { readDatabaseUrl } from "../config";
import { migrateDatabase } from "../database/migrate";
import { loadIndexWithProgress } from "../index-loader/load-index-with-progress";
import { DEFAULT_INDEX_DIRECTORY } from "../index-loader/manifest";
import { runCommand } from "./run-command";

const program = new Command("npm run index:load --")
  .description("Migrate the database at DATABASE_URL and replace its index atomically.")
  .argument("[directory]", "the directory of the index files", DEFAULT_INDEX_DIRECTORY)
  .action(async (indexDirectory: string) => {
    const databaseUrl = readDatabaseUrl(process.env);
    await migrateDatabase(databaseUrl);
    await loadIndexWithProgress(databaseUrl, indexDirectory);
  });

await runCommand(() => program.parseAsync());
