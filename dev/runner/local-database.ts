import { userInfo } from "node:os";

/**
 * Returns DATABASE_URL, or else the local database of the current user: Homebrew and Postgres.app
 * create a role of that name that needs no password.
 */
export function getLocalDatabaseUrl(): string {
  return (
    process.env.DATABASE_URL ||
    `postgres://${encodeURIComponent(userInfo().username)}@127.0.0.1:5432/akin`
  );
}
