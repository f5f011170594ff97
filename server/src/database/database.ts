import pg from "pg";

import { DatabaseUnavailableError, isUnavailabilityError } from "./errors";
import { StatementBatcher } from "./statement-batcher";

const CONNECTION_TIMEOUT_MS = 5000;

type Statement = string | { name: string; text: string };

export interface Queryable {
  /** A `statement` with a `name` is prepared once per connection. */
  query<Row>(statement: Statement, values?: unknown[]): Promise<Row[]>;
  /** Shares one round trip with the concurrent calls for the same statement. */
  queryInBatch: StatementBatcher["query"];
}

export interface Database extends Queryable {
  /** Commits if `callback` resolves, and rolls back if it rejects. */
  runTransaction<Result>(callback: (transaction: Queryable) => Promise<Result>): Promise<Result>;
  /** Calls `listener` when the server or the network closes an idle connection. */
  onConnectionLost(listener: () => void): void;
  close(): Promise<void>;
}

function ignoreError(): void {}

async function runQuery<Row>(
  client: pg.ClientBase,
  statement: Statement,
  values?: unknown[]
): Promise<Row[]> {
  try {
    const result = await client.query(statement, values);
    return result.rows;
  } catch (error) {
    throw isUnavailabilityError(error) ? new DatabaseUnavailableError(error) : error;
  }
}

function createQueryable(query: Queryable["query"]): Queryable {
  const batcher = new StatementBatcher(query);
  return { query, queryInBatch: (statement, parameters) => batcher.query(statement, parameters) };
}

/** Creates a connection pool. It connects on demand, so it recovers from an outage by itself. */
export function createDatabase(databaseUrl: string, poolConfig: pg.PoolConfig = {}): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    fallback_application_name: "akin",
    keepAlive: true,
    ...poolConfig,
  });
  // An "error" event without a listener ends the process. The pool emits one for an idle
  // connection, and a checked-out client emits its own in addition to rejecting its query.
  pool.on("error", ignoreError);
  pool.on("connect", (client) => client.on("error", ignoreError));

  async function withConnection<Result>(
    callback: (client: pg.PoolClient) => Promise<Result>
  ): Promise<Result> {
    const client = await pool.connect().catch((error: unknown) => {
      throw new DatabaseUnavailableError(error);
    });
    try {
      const result = await callback(client);
      client.release();
      return result;
    } catch (error) {
      // Destroying the connection rolls back its transaction, also where ROLLBACK would hang.
      client.release(true);
      throw error;
    }
  }

  return {
    ...createQueryable((statement, values) =>
      withConnection((client) => runQuery(client, statement, values))
    ),
    runTransaction: (callback) =>
      withConnection(async (client) => {
        const connection = createQueryable((statement, values) =>
          runQuery(client, statement, values)
        );
        await connection.query("BEGIN ISOLATION LEVEL READ COMMITTED");
        const result = await callback(connection);
        await connection.query("COMMIT");
        return result;
      }),
    onConnectionLost: (listener) => void pool.on("error", listener),
    close: () => pool.end(),
  };
}

/** Runs `callback` with a pool that is closed afterwards. */
export async function withDatabase<Result>(
  databaseUrl: string,
  callback: (database: Database) => Promise<Result>
): Promise<Result> {
  const database = createDatabase(databaseUrl);
  try {
    return await callback(database);
  } finally {
    await database.close();
  }
}

/** Runs `callback` with one pg client, for COPY, migrations and session-level locks. */
export async function withClient<Result>(
  databaseUrl: string,
  callback: (client: pg.Client) => Promise<Result>
): Promise<Result> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    fallback_application_name: "akin",
  });
  client.on("error", ignoreError);
  try {
    await client.connect().catch((error: unknown) => {
      throw new DatabaseUnavailableError(error);
    });
    return await callback(client);
  } finally {
    await client.end();
  }
}
