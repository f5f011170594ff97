import pg from "pg";

/** SQLSTATE prefixes for which the same statement can succeed later or on another server. */
const UNAVAILABLE_SQLSTATE_PREFIXES = [
  "08", // connection exception
  "25006", // read-only transaction, as on a standby during a failover
  "25P03", // idle-in-transaction timeout
  "53", // insufficient resources
  "57", // shutdown, startup or statement timeout
];

/** PostgreSQL is unreachable, refuses the connection or does not answer in time. */
export class DatabaseUnavailableError extends Error {
  override name = "DatabaseUnavailableError";

  constructor(cause: unknown) {
    super(`PostgreSQL is unavailable: ${describeError(cause)}`, { cause });
  }
}

export function describeError(error: unknown): string {
  // A failed connection to a host with several addresses gives an AggregateError with no message.
  if (error instanceof AggregateError) {
    return error.errors.map(describeError).join("; ");
  }
  return error instanceof Error ? error.message : String(error);
}

/** Returns the SQLSTATE of `error` or of its cause, if PostgreSQL sent it. */
export function getSqlState(error: unknown): string | undefined {
  if (error instanceof pg.DatabaseError) {
    return error.code;
  }
  return error instanceof Error ? getSqlState(error.cause) : undefined;
}

/** pg reports socket errors and its own timeouts as plain errors, without a SQLSTATE. */
export function isUnavailabilityError(queryError: unknown): boolean {
  const sqlState = getSqlState(queryError);
  return (
    sqlState === undefined ||
    UNAVAILABLE_SQLSTATE_PREFIXES.some((prefix) => sqlState.startsWith(prefix))
  );
}
