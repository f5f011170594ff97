import { expect, test } from "vitest";

import { formatGloss } from "./gloss";

test("an aside is removed", () => {
  expect(formatGloss("(of a liquid) free from cloudiness")).toBe("Free from cloudiness");
});

test("two short clauses stay", () => {
  expect(formatGloss("stay clear from; keep away from; keep out of the way")).toBe(
    "Stay clear from; keep away from"
  );
});

test("a very short definition keeps its aside", () => {
  expect(formatGloss("sloping land (especially beside water)")).toBe(
    "Sloping land, especially beside water"
  );
});

test("a single word keeps its object", () => {
  expect(formatGloss("require (time or space)")).toBe("Require time or space");
});

test("a long clause ends before a subordinate part", () => {
  const definition =
    "a formal recommendation by a former employer that describes the qualifications and dependability of a person";

  expect(formatGloss(definition)).toBe("A formal recommendation by a former employer");
});

test("an aside between dashes is removed", () => {
  expect(formatGloss("all the traits--mental and physical--of a person")).toBe(
    "All the traits of a person"
  );
});

test("a long clause does not end with a participle that needs its complement", () => {
  const definition =
    "plants with sword-shaped leaves and erect stalks bearing bright-colored flowers composed of three petals";

  expect(formatGloss(definition)).toBe("Plants with sword-shaped leaves");
});
