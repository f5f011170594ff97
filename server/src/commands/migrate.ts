import { readDatabaseUrl } from "../config";
import { migrateDatabase } from "../database/migrate";
import { runCommand } from "./run-command";

await runCommand(async () => {
  const migrationNames = await migrateDatabase(readDatabaseUrl(process.env));
  console.log(
    migrationNames.length === 0 ? "No pending migrations." : `Applied ${migrationNames.join(", ")}.`
  );
});
