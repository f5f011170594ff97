import fc from "fast-check";
import { expect, test } from "vitest";

import { compareByRelevance } from "./suggestion-order";

test("a higher score comes first", () => {
  const suggestions = [
    { term: "avert", score: 0.2 },
    { term: "shun", score: 0.9 },
  ];
  expect(suggestions.sort(compareByRelevance).map(({ term }) => term)).toEqual(["shun", "avert"]);
});

test("equal scores are ordered by term", () => {
  const suggestions = [
    { term: "shun", score: 0.5 },
    { term: "avert", score: 0.5 },
  ];
  expect(suggestions.sort(compareByRelevance).map(({ term }) => term)).toEqual(["avert", "shun"]);
});

test("the order does not depend on the input order", () => {
  const suggestion = fc.record({
    term: fc.stringMatching(/^[abAB]{1,2}$/),
    score: fc.constantFrom(0, 0.5, 1),
  });
  fc.assert(
    fc.property(fc.array(suggestion), (suggestions) => {
      expect([...suggestions].reverse().sort(compareByRelevance)).toEqual(
        [...suggestions].sort(compareByRelevance)
      );
    }),
    { seed: 1, numRuns: 500 }
  );
});
