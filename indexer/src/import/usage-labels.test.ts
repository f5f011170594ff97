import { expect, test } from "vitest";

import { extractLabels, parseMarkers } from "./usage-labels";

test.each([
  ["quid [Br.] [coll.]", ["british", "colloquial"]],
  ["(potocznie, potoczny)", ["colloquial"]],
  ["(k.dili.)", ["colloquial"]],
  ["[BR nieform]", ["british", "colloquial"]],
])("normalizes the markers of %s", (text, expectedLabels) => {
  expect(extractLabels(text)).toEqual(expectedLabels);
});

test("ignores a marker that is one word of an explanation", () => {
  expect(extractLabels("gown (formal dress)")).toEqual([]);
});

test("ignores a marker outside brackets", () => {
  expect(extractLabels("slang")).toEqual([]);
});

test("reads alternative markers", () => {
  expect(parseMarkers("Obs. or Prov. Eng.")).toEqual(["archaic", "regional"]);
});
