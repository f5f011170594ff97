import DataLoader from "dataloader";

/** Larger batches would run on one connection while the pool's others are idle. */
const MAX_BATCH_SIZE = 16;

/** A SELECT that reads its parameters from the columns of the row `parameters`. */
export interface BatchedStatement {
  name: string;
  /** SQL column definitions, such as `sense_id text`. */
  parameterColumns: string;
  text: string;
}

type ParameterValues = Record<string, unknown>;

type RunQuery = <Row>(
  statement: { name: string; text: string },
  values: unknown[]
) => Promise<Row[]>;

/**
 * Combines the executions of a statement from one iteration of the event loop into one round trip
 * to PostgreSQL, which costs more than the reads by primary key themselves.
 */
export class StatementBatcher {
  private readonly loadersByName = new Map<string, DataLoader<ParameterValues, unknown[]>>();

  constructor(private readonly runQuery: RunQuery) {}

  /** Resolves to the rows that `statement` selects for `parameters`. */
  query<Row>(statement: BatchedStatement, parameters: ParameterValues): Promise<Row[]> {
    let loader = this.loadersByName.get(statement.name);
    if (loader === undefined) {
      loader = this.createLoader(statement);
      this.loadersByName.set(statement.name, loader);
    }
    return loader.load(parameters) as Promise<Row[]>;
  }

  private createLoader(statement: BatchedStatement): DataLoader<ParameterValues, unknown[]> {
    const { name, parameterColumns } = statement;
    // PostgreSQL executes the lateral subquery once per parameter row, which keeps its row order.
    const text = `
      SELECT batch_index AS "batchIndex", result.*
      FROM json_to_recordset($1) AS parameters (batch_index integer, ${parameterColumns}),
      LATERAL (${statement.text}) AS result`;
    return new DataLoader((batch) => this.runBatch({ name, text }, batch), {
      cache: false,
      maxBatchSize: MAX_BATCH_SIZE,
      // The default schedule ends a batch after each socket's callback, that is, after one request.
      batchScheduleFn: (dispatch) => setImmediate(dispatch),
    });
  }

  private async runBatch(
    statement: { name: string; text: string },
    batch: readonly ParameterValues[]
  ): Promise<unknown[][]> {
    const records = batch.map((parameters, index) => ({ batch_index: index, ...parameters }));
    const rows = await this.runQuery<{ batchIndex: number }>(statement, [JSON.stringify(records)]);
    const results = batch.map((): unknown[] => []);
    for (const { batchIndex, ...row } of rows) {
      results[batchIndex].push(row);
    }
    return results;
  }
}
