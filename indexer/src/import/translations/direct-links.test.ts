import { expect, test } from "vitest";

import type { DictionarySense, LabelledTerm, UsageLabel } from "../../tables/dictionary-table";
import { addDirectLinks, type DirectLinks } from "./direct-links";

function createTerm(text: string, ...labels: UsageLabel[]): LabelledTerm {
  return { text, labels };
}

function linkSense(overrides: Partial<DictionarySense>): DirectLinks {
  const links: DirectLinks = new Map();
  const sense: DictionarySense = {
    pos: "noun",
    senseIndex: 0,
    english: [createTerm("cake")],
    foreign: [createTerm("Kuchen")],
  };
  addDirectLinks(links, { ...sense, ...overrides }, "both");
  return links;
}

test("the first translation of a first sense has weight 1", () => {
  expect(linkSense({}).get("cake")).toEqual([
    { foreign: "Kuchen", termClass: "noun", weight: 1, registerFactor: 1 },
  ]);
});

test("a later sense weighs less", () => {
  expect(linkSense({ senseIndex: 2 }).get("cake")?.[0].weight).toBeLessThan(1);
});

test("a slang sense weighs less", () => {
  expect(
    linkSense({ english: [createTerm("cake", "slang")] }).get("cake")?.[0].weight
  ).toBeLessThan(1);
});

test("the idiomatic sense of a phrase weighs more", () => {
  const links = linkSense({ english: [createTerm("piece of cake", "colloquial")] });
  expect(links.get("piece of cake")?.[0].weight).toBeGreaterThan(1);
});

test("a regional translation has a lower register factor", () => {
  const links = linkSense({ foreign: [createTerm("Wähe", "regional")] });
  expect(links.get("cake")?.[0].registerFactor).toBeLessThan(1);
});

test("a capitalized English term is a name", () => {
  expect(linkSense({ english: [createTerm("March")] }).get("march")?.[0].termClass).toBe("name");
});
