import { open } from "node:fs/promises";

import { z } from "zod";

import { describeError } from "../database/errors";
import { formatCopyRow } from "./copy-format";
import type { IndexTable } from "./index-tables";

const ROWS_PER_CHUNK = 500;

export interface CopyChunk {
  text: string;
  rowCount: number;
}

/** Reads the JSON Lines file at `filePath` as rows of `table` in COPY's text format. */
export async function* readCopyChunks(
  filePath: string,
  table: IndexTable
): AsyncGenerator<CopyChunk> {
  const file = await open(filePath);
  let rows: string[] = [];
  let lineNumber = 0;
  try {
    for await (const line of file.readLines()) {
      lineNumber += 1;
      rows.push(formatLine(line));
      if (rows.length === ROWS_PER_CHUNK) {
        yield { text: rows.join(""), rowCount: rows.length };
        rows = [];
      }
    }
    yield { text: rows.join(""), rowCount: rows.length };
  } finally {
    await file.close();
  }

  function formatLine(line: string): string {
    try {
      return formatCopyRow(table.parseFields(JSON.parse(line)));
    } catch (error) {
      const problem = error instanceof z.ZodError ? z.prettifyError(error) : describeError(error);
      throw new Error(`Invalid record at ${filePath}:${lineNumber}: ${problem}`, { cause: error });
    }
  }
}
