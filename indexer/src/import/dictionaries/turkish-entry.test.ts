import { expect, test } from "vitest";

import { parseTurkishEntry } from "./turkish-entry";

function parseTranslations(entry: string): string[][] {
  return parseTurkishEntry(entry).map((sense) => sense.translations);
}

test("stops at a derived word after a full stop", () => {
  const entry = "deny\n1. inkar etmek\n2. (huk.) reddetmek. denial  inkar\n3. ret.\n";
  expect(parseTranslations(entry)).toEqual([["inkar etmek"], ["reddetmek"]]);
});

test("stops at a phrase that follows without a full stop", () => {
  expect(parseTranslations("light\n1. inmek light into azarlamak\n2. saldırmak.\n")).toEqual([
    ["inmek"],
  ]);
});

test("keeps a loanword that equals the headword", () => {
  expect(parseTranslations("largo\n1. ağır, largo.\n")).toEqual([["ağır", "largo"]]);
});

test("reads a marker without parentheses as a label", () => {
  expect(parseTurkishEntry("quid\n1. ing. argo sterlin.\n")).toMatchObject([
    { labels: ["british", "slang"], translations: ["sterlin"] },
  ]);
});

test("skips a cross-reference", () => {
  expect(parseTurkishEntry("pron\n1. (kıs.) pronoun.\n")).toEqual([]);
});

test("removes a scientific name", () => {
  expect(parseTranslations("oak\n1. meşe, (bot.) Quercus robur\n")).toEqual([["meşe"]]);
});

test("infers a verb from the infinitive suffix", () => {
  expect(parseTurkishEntry("deck\n1. donatmak, süslemek.\n")[0].pos).toBe("verb");
});
