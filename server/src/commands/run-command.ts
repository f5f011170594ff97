import { describeError, getSqlState } from "../database/errors";

const UNDEFINED_TABLE_SQLSTATE = "42P01";

/** Runs `command`. If it fails, prints one message without a stack trace and sets exit code 1. */
export async function runCommand(command: () => Promise<unknown>): Promise<void> {
  try {
    await command();
  } catch (error) {
    const isUnmigrated = getSqlState(error) === UNDEFINED_TABLE_SQLSTATE;
    console.error(describeError(error) + (isUnmigrated ? '. Run "npm run db:migrate" first.' : ""));
    process.exitCode = 1;
  }
}
