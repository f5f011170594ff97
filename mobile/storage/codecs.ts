import type { z } from "zod";

export interface Codec<Value> {
  encode(value: Value): string;
  /** Never throws: corrupt `text` yields a fallback. A missing key is decoded as "". */
  decode(text: string): Value;
}

/** Returns null if `text` is not JSON or violates `schema`. */
export function parseJson<Value>(text: string, schema: z.ZodType<Value>): Value | null {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

export function createJsonCodec<Value>(schema: z.ZodType<Value>, fallback: Value): Codec<Value> {
  return {
    encode: (value) => JSON.stringify(value),
    decode: (text) => parseJson(text, schema) ?? fallback,
  };
}

/** Stores one JSON record a line, so that a corrupt record leaves the others readable. */
export function createJsonLinesCodec<Item>(schema: z.ZodType<Item>): Codec<Item[]> {
  return {
    encode: (items) => items.map((item) => JSON.stringify(item)).join("\n"),
    decode: (text) =>
      text
        .split("\n")
        .map((line) => parseJson(line, schema))
        .filter((item) => item !== null),
  };
}
