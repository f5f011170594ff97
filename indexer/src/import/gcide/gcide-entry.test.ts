import { expect, test } from "vitest";

import { parseGcideEntry } from "./gcide-entry";

test("returns the labels of each numbered sense", () => {
  const entry = "Tin \\Tin\\ (t[i^]n), n. [AS. tin.]\n   1. A metal.\n\n   2. Money. [Slang]\n";
  expect(parseGcideEntry(entry)).toEqual({
    term: "tin",
    pos: "noun",
    senseLabels: [[], ["slang"]],
  });
});

test("treats an unnumbered definition as one sense", () => {
  const entry = 'Erst \\Erst"\\, adv.\n   Formerly. [R. or\n   Poetic]\n';
  expect(parseGcideEntry(entry)?.senseLabels).toEqual([["literary", "rare"]]);
});

test("applies a label before the first sense to all senses", () => {
  const entry = "Wend \\Wend\\, v. t. [Obs.]\n   1. To turn.\n\n   2. To go.\n";
  expect(parseGcideEntry(entry)?.senseLabels).toEqual([["archaic"], ["archaic"]]);
});

test("ignores the label of a phrase that follows the definition", () => {
  const entry = "Hat \\Hat\\, n.\n   Headwear.\n\n   {Old hat}, a stale thing. [Colloq.]\n";
  expect(parseGcideEntry(entry)?.senseLabels).toEqual([[]]);
});

test("rejects a headword with encoded characters", () => {
  expect(parseGcideEntry("Caf['e] \\Cafe\\, n.\n   A coffeehouse.\n")).toBeNull();
});
