import {
  querySchema,
  REGISTERS,
  RELATIONS,
  senseSchema,
  type Sense,
  type Suggestion,
} from "@akin/contract";
import { z } from "zod";

import { parseJson } from "./codecs";
import type { LookupResult } from "./records";

function createIndexSchema(values: readonly string[]): z.ZodNumber {
  return z.int().min(0).lt(values.length);
}

/**
 * term, score, index in RELATIONS, index in REGISTERS. A quarter of the size of a Suggestion as
 * JSON. Reordering either list needs a new version of the storage key.
 */
const storedSuggestionSchema = z.tuple([
  z.string(),
  z.number(),
  createIndexSchema(RELATIONS),
  createIndexSchema(REGISTERS),
]);

const storedSenseSchema = senseSchema.extend({ suggestions: z.array(storedSuggestionSchema) });

const storedLookupSchema = z.object({
  query: querySchema,
  senses: z.array(storedSenseSchema),
  fetchedAt: z.iso.datetime(),
});

type StoredSense = z.infer<typeof storedSenseSchema>;

function encodeSense(sense: Sense): StoredSense {
  return {
    ...sense,
    suggestions: sense.suggestions.map(({ term, score, relation, register }) => [
      term,
      score,
      RELATIONS.indexOf(relation),
      REGISTERS.indexOf(register),
    ]),
  };
}

function decodeSense(sense: StoredSense): Sense {
  return {
    ...sense,
    suggestions: sense.suggestions.map(
      ([term, score, relationIndex, registerIndex]): Suggestion => ({
        term,
        score,
        relation: RELATIONS[relationIndex],
        register: REGISTERS[registerIndex],
        senseId: sense.id,
      })
    ),
  };
}

export const lookupCodec = {
  encode({ query, senses, fetchedAt }: LookupResult): string {
    return JSON.stringify({ query, senses: senses.map(encodeSense), fetchedAt });
  },
  decode(text: string): LookupResult | null {
    const stored = parseJson(text, storedLookupSchema);
    return stored && { ...stored, senses: stored.senses.map(decodeSense), source: "cache" };
  },
};
