import { expect, test } from "vitest";

import { expandAlternatives, removeAnnotations, splitTerms } from "./annotations";

test("removes nested annotations of every kind", () => {
  expect(removeAnnotations("go {went} (on (foot)) [Br.] <goe> out")).toBe("go out");
});

test("does not split inside brackets", () => {
  expect(splitTerms("foot (oil; beer), base; root")).toEqual(["foot (oil; beer)", "base", "root"]);
});

test("expands a slash between words", () => {
  expect(expandAlternatives("put/throw off")).toEqual(["put off", "throw off"]);
});

test("gives up on a spaced slash", () => {
  expect(expandAlternatives("a hard / tough nut")).toEqual([]);
});

test("gives up on too many combinations", () => {
  expect(expandAlternatives("a/b/c d/e/f")).toEqual([]);
});
