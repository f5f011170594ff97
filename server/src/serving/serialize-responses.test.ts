import { REGISTERS, RELATIONS } from "@akin/contract";
import fc from "fast-check";
import { expect, test } from "vitest";

import { serializeSuggestions } from "./serialize-responses";

const arbitraryText = fc.string({ unit: fc.constantFrom(..."aé '\"\\[],$1&\n") });

const arbitraryRecord = fc.tuple(
  arbitraryText,
  fc.double({ min: 0, max: 1, noNaN: true }),
  fc.constantFrom(...RELATIONS),
  fc.constantFrom(...REGISTERS)
);

test("any suggestion records serialize to the JSON of their suggestions", () => {
  const property = fc.property(arbitraryText, fc.array(arbitraryRecord), (senseId, records) => {
    expect(JSON.parse(serializeSuggestions(senseId, JSON.stringify(records)))).toEqual(
      records.map(([term, score, relation, register]) => ({
        term,
        score,
        relation,
        register,
        senseId,
      }))
    );
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
