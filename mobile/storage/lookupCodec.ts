import { lookupResponseSchema } from "@akin/contract";
import { z } from "zod";

import { parseJson } from "./codecs";
import type { LookupResult } from "./records";

const storedLookupSchema = lookupResponseSchema.extend({ fetchedAt: z.iso.datetime() });

export const lookupCodec = {
  encode: ({ query, senses, fetchedAt }: LookupResult): string =>
    JSON.stringify({ query, senses, fetchedAt }),
  decode(text: string): LookupResult | null {
    const stored = parseJson(text, storedLookupSchema);
    return stored && { ...stored, source: "cache" };
  },
};
