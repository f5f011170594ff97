import { expect, test } from "vitest";

import type { DictionarySense, UsageLabel } from "../../tables/dictionary-table";
import { isDingCollocation, removeFreePhrases } from "./free-phrases";

function isAttested(term: string): boolean {
  return term === "give up";
}

function createSense(
  texts: string[],
  senseIndex: number,
  labels: UsageLabel[] = []
): DictionarySense {
  const english = texts.map((text) => ({ text, labels }));
  return { pos: "verb", senseIndex, english, foreign: [{ text: "aufgeben", labels: [] }] };
}

test("removes only the phrases that no second source has", () => {
  const sense = removeFreePhrases(
    createSense(["quit", "give up", "stop trying to win"], 0),
    isAttested
  );
  expect(sense.english.map((term) => term.text)).toEqual(["quit", "give up"]);
});

test("an unattested phrase under another headword is a collocation", () => {
  expect(isDingCollocation(createSense(["close a shop"], 3), isAttested)).toBe(true);
});

test("a labelled phrase is not a collocation", () => {
  expect(isDingCollocation(createSense(["shut up shop"], 3, ["figurative"]), isAttested)).toBe(
    false
  );
});

test("a verb phrase that heads an entry is not a collocation", () => {
  expect(isDingCollocation(createSense(["shut up shop"], 0), isAttested)).toBe(false);
});
