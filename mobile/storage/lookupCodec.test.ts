import { PARTS_OF_SPEECH, REGISTERS, RELATIONS } from "@akin/contract";
import fc from "fast-check";

import { buildLookupResult, buildSense } from "../services/fakes/builders";
import { lookupCodec } from "./lookupCodec";

const SENSE = buildSense({
  terms: [{ term: "eschew", score: 0.5, relation: "analogy", register: "literary" }],
});
const ENCODED_LOOKUP = lookupCodec.encode(buildLookupResult("avoid", [SENSE]));

test("decoding restores any encoded result, marked as cached", () => {
  const text = fc.string({ unit: "binary" });
  const suggestion = fc.record({
    term: text,
    score: fc.double({ min: 0, max: 1, noNaN: true }),
    relation: fc.constantFrom(...RELATIONS),
    register: fc.constantFrom(...REGISTERS),
  });
  const sense = fc
    .record({
      id: text,
      pos: fc.constantFrom(...PARTS_OF_SPEECH),
      gloss: text,
      headword: fc.option(text, { nil: undefined }),
      terms: fc.array(suggestion),
    })
    .map(buildSense);

  fc.assert(
    fc.property(fc.array(sense), (senses) => {
      const result = buildLookupResult("avoid", senses);
      const decodedResult = lookupCodec.decode(lookupCodec.encode(result));
      expect(decodedResult).toEqual({ ...result, source: "cache" });
    }),
    { seed: 1 }
  );
});

test("version 1 stores a suggestion as term, score, relation index and register index", () => {
  expect(ENCODED_LOOKUP).toContain('["eschew",0.5,1,0]');
});

test("a truncated entry decodes to null", () => {
  expect(lookupCodec.decode(ENCODED_LOOKUP.slice(0, -10))).toBeNull();
});

test("an entry with an unknown register decodes to null", () => {
  expect(lookupCodec.decode(ENCODED_LOOKUP.replace("0.5,1,0", "0.5,1,4"))).toBeNull();
});
