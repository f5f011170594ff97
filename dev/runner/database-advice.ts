import { describeError, getSqlState } from "@akin/server/database/errors";

const AUTHORIZATION_SQLSTATE_CLASS = "28";
const INSUFFICIENT_PRIVILEGE_SQLSTATE = "42501";
const URL_EXAMPLE = "DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/akin";

function getAdvice(error: unknown, roleName: string): string {
  const sqlState = getSqlState(error);
  if (sqlState === INSUFFICIENT_PRIVILEGE_SQLSTATE) {
    return `Let the role create databases. As a superuser, run: ALTER ROLE "${roleName}" CREATEDB;`;
  }
  // pg rejects a missing password itself, with a SASL error that has no SQLSTATE.
  if (sqlState?.startsWith(AUTHORIZATION_SQLSTATE_CLASS) || describeError(error).includes("SASL")) {
    return [
      `Name a role that may create databases: ${URL_EXAMPLE}`,
      `To create one on Linux: sudo -u postgres createuser --createdb --pwprompt ${roleName}`,
    ].join("\n");
  }
  return [
    'Start PostgreSQL ("brew services start postgresql" or "sudo systemctl start postgresql"),',
    `or name another server: ${URL_EXAMPLE}`,
  ].join("\n");
}

/** Returns one message with the cause of `error` and its fix. It omits the password. */
export function explainDatabaseError(databaseUrl: string, error: unknown): string {
  const { host, pathname, username } = new URL(databaseUrl);
  return [
    `Cannot use the database at ${host}${pathname}. ${describeError(error)}`,
    getAdvice(error, decodeURIComponent(username)),
  ].join("\n");
}
