import { expect, onTestFinished, test } from "vitest";

import { setUpTestDatabase } from "../testing/test-database";
import { createDatabase, type Database } from "./database";
import type { BatchedStatement } from "./statement-batcher";

const databaseUrl = setUpTestDatabase();

const COUNT_DOWN: BatchedStatement = {
  name: "count_down",
  parameterColumns: "start integer",
  text: "SELECT value FROM generate_series(1, start) AS value ORDER BY value DESC",
};

const DIVIDE_TWELVE: BatchedStatement = {
  name: "divide_twelve",
  parameterColumns: "divisor integer",
  text: "SELECT 12 / divisor AS quotient",
};

function createTestPool(): Database {
  const database = createDatabase(databaseUrl);
  onTestFinished(() => database.close());
  return database;
}

test("each concurrent call gets its own rows, in the statement's order", async () => {
  const database = createTestPool();
  const calls = [2, 0, 1].map((start) => database.queryInBatch(COUNT_DOWN, { start }));
  expect(await Promise.all(calls)).toEqual([[{ value: 2 }, { value: 1 }], [], [{ value: 1 }]]);
});

test("concurrent calls of different statements get their own results", async () => {
  const database = createTestPool();
  const results = await Promise.all([
    database.queryInBatch(COUNT_DOWN, { start: 1 }),
    database.queryInBatch(DIVIDE_TWELVE, { divisor: 4 }),
  ]);
  expect(results).toEqual([[{ value: 1 }], [{ quotient: 3 }]]);
});

test("concurrent calls share one transaction in PostgreSQL", async () => {
  const database = createTestPool();
  const statement: BatchedStatement = {
    name: "get_transaction_id",
    parameterColumns: "unused text",
    text: "SELECT pg_current_xact_id()",
  };
  const [firstRows, secondRows] = await Promise.all([
    database.queryInBatch(statement, {}),
    database.queryInBatch(statement, {}),
  ]);
  expect(firstRows).toEqual(secondRows);
});

test("a failed batch rejects each of its calls", async () => {
  const database = createTestPool();
  const calls = [0, 4].map((divisor) => database.queryInBatch(DIVIDE_TWELVE, { divisor }));
  const results = await Promise.allSettled(calls);
  expect(results.map(({ status }) => status)).toEqual(["rejected", "rejected"]);
});

test("a call in a transaction reads that transaction's changes", async () => {
  const statement: BatchedStatement = {
    name: "find_version",
    parameterColumns: "expected_version text",
    text: "SELECT version FROM search_index.metadata WHERE version = expected_version",
  };
  const rows = await createTestPool().runTransaction(async (transaction) => {
    await transaction.query("UPDATE search_index.metadata SET version = 'uncommitted'");
    return transaction.queryInBatch(statement, { expected_version: "uncommitted" });
  });
  expect(rows).toEqual([{ version: "uncommitted" }]);
});
