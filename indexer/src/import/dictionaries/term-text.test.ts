import { expect, test } from "vitest";

import { expandAlternatives, removeAnnotations, splitTerms } from "./term-text";

test("removes nested annotations of every kind", () => {
  expect(removeAnnotations("go {went} (on (foot)) [Br.] <goe> out")).toBe("go out");
});

test("does not split inside brackets", () => {
  expect(splitTerms("foot (oil; beer), base; root")).toEqual(["foot (oil; beer)", "base", "root"]);
});

test("expands a slash between words", () => {
  expect(expandAlternatives("put/throw off")).toEqual(["put off", "throw off"]);
});

test("returns no phrase for a spaced slash", () => {
  expect(expandAlternatives("a hard / tough nut")).toEqual([]);
});

test("returns no phrase for more than 8 combinations", () => {
  expect(expandAlternatives("a/b/c d/e/f")).toEqual([]);
});
