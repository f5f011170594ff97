import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { brotliCompressSync, brotliDecompressSync, constants } from "node:zlib";

export const DATA_DIRECTORY = path.join(import.meta.dirname, "../../data");

export type TableRow = string[];

function parseRows(text: string): TableRow[] {
  return text
    .split("\n")
    .filter((line) => line !== "" && !line.startsWith("#"))
    .map((line) => line.split("\t"));
}

/** Reads a tab-separated file, skipping empty lines and lines that start with "#". */
export function readTextTable(filePath: string): TableRow[] {
  return parseRows(readFileSync(filePath, "utf8"));
}

export function readCompressedTable(filePath: string): TableRow[] {
  return parseRows(brotliDecompressSync(readFileSync(filePath)).toString("utf8"));
}

/** Writes `rows` sorted and Brotli-compressed, so that equal rows give equal bytes. */
export function writeCompressedTable(filePath: string, rows: TableRow[]): void {
  const lines = rows.map((row) => `${row.join("\t")}\n`).sort();
  const params = { [constants.BROTLI_PARAM_LGWIN]: constants.BROTLI_MAX_WINDOW_BITS };
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, brotliCompressSync(lines.join(""), { params }));
}
