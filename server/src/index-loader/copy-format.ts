const COPY_ESCAPES: Record<string, string> = {
  "\\": "\\\\",
  "\t": "\\t",
  "\n": "\\n",
  "\r": "\\r",
};

function escapeField(field: string): string {
  return field.replace(/[\\\t\n\r]/g, (character) => COPY_ESCAPES[character]);
}

/** Returns one line of COPY's text format. */
export function formatCopyRow(fields: string[]): string {
  return `${fields.map(escapeField).join("\t")}\n`;
}

/** Returns the PostgreSQL array literal of `elements`. */
export function formatArrayLiteral(elements: string[]): string {
  return `{${elements.map((element) => `"${element.replace(/["\\]/g, "\\$&")}"`).join(",")}}`;
}
