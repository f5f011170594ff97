import { expect, test } from "vitest";

import { parseDingEntry } from "./ding-entry";

function parseTranslations(line: string): string[][] {
  return parseDingEntry(line).map((sense) => sense.translations);
}

test("returns the synonyms of both sides", () => {
  expect(parseDingEntry("kuschelig; gemütlich {adj} :: cosy; snug")).toEqual([
    {
      headwords: ["kuschelig", "gemütlich {adj}"],
      pos: "adj",
      labels: [],
      translations: ["cosy", "snug"],
    },
  ]);
});

test("skips plurals", () => {
  expect(parseTranslations("Maus {f} | Mäuse {pl} :: mouse | mice")).toEqual([["mouse"]]);
});

test("skips conjugated forms", () => {
  const line = "gehen {vi} | gehend | ging :: to go | going | went";
  expect(parseTranslations(line)).toEqual([["to go"]]);
});

test("keeps an infinitive after conjugated forms", () => {
  const line = "gehen {vi} | gehend | ging | baden gehen :: to go | going | went | to go under";
  expect(parseTranslations(line)).toEqual([["to go"], ["to go under"]]);
});

test("skips comparatives and superlatives", () => {
  expect(parseTranslations("gut {adj} | besser | am besten :: good | better | best")).toEqual([
    ["good"],
  ]);
});

test("skips sentences", () => {
  expect(parseTranslations("Tür {f} | Die Tür ist zu. :: door | The door is shut.")).toEqual([
    ["door"],
  ]);
});

test("keeps an idiom under a noun", () => {
  expect(parseTranslations("Nu {m} | im Nu :: instant | in no time")).toEqual([
    ["instant"],
    ["in no time"],
  ]);
});

test("applies the subject field to all German synonyms", () => {
  expect(parseDingEntry("Mykose {f}; Pilzbefall {m} [med.] :: mycosis")[0].labels).toEqual([
    "technical",
  ]);
});

test.each(["# Version :: 1.9", "", "eins | zwei :: one"])("skips the line '%s'", (line) => {
  expect(parseDingEntry(line)).toEqual([]);
});
