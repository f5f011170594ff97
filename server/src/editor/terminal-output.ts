import Table from "cli-table3";
import wrapAnsi from "wrap-ansi";

/** Characters that a terminal interprets, or that reorder or break the displayed line. */
const CONTROL_CHARACTERS = /[\p{Cc}\p{Bidi_Control}\p{Zl}\p{Zp}]/gu;

/** Replaces each control character with its visible JSON escape, such as \u001b. */
function escapeControlCharacters(text: string): string {
  return text.replace(
    CONTROL_CHARACTERS,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, "0")}`
  );
}

/** JSON.stringify leaves C1 and bidirectional controls unescaped; this does not. */
export function formatJson(value: unknown): string {
  return JSON.stringify(value, null, 2).split("\n").map(escapeControlCharacters).join("\n");
}

export interface TableColumn<Row> {
  header: string;
  /** Longer lines wrap. Without a width, the column fits its content. */
  width?: number;
  getLines(row: Row): string[];
}

export function formatTable<Row>(columns: TableColumn<Row>[], rows: Row[]): string {
  const table = new Table({
    head: columns.map((column) => column.header),
    style: { head: [], border: [] },
  });
  for (const row of rows) {
    table.push(columns.map((column) => formatCell(column.getLines(row), column.width)));
  }
  return table.toString();
}

function formatCell(lines: string[], width?: number): string {
  return lines
    .map(escapeControlCharacters)
    .map((line) => (width === undefined ? line : wrapAnsi(line, width, { hard: true })))
    .join("\n");
}
