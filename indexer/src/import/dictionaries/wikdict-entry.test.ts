import { expect, test } from "vitest";

import { parseWikdictDefinitions, parseWikdictEntry } from "./wikdict-entry";

function parseTranslations(entry: string): string[][] {
  return parseWikdictEntry(entry).map((sense) => sense.translations);
}

test("skips the definition of a single sense", () => {
  expect(parseTranslations("clamp <n>\npuristin\na tool\n")).toEqual([["puristin"]]);
});

test("skips the numbers of definitions that share translations", () => {
  const entry = "light <n>\n1. valo 2.\nradiation\n 3.\na lamp\n2. tuli, liekki\na flame\n";
  expect(parseTranslations(entry)).toEqual([["valo"], ["tuli", "liekki"]]);
});

test("skips a definition that is numbered itself", () => {
  expect(parseTranslations("huis <n>\ncasa\n1. een gebouw\n")).toEqual([["casa"]]);
});

test("reads the label that starts a definition", () => {
  const [sense] = parseWikdictEntry("forsa <n>\ndough\n(potocznie, potoczny) pieniądze (rzadki)\n");
  expect(sense.labels).toEqual(["colloquial"]);
});

test("skips a proverb with a comma", () => {
  expect(parseWikdictEntry("easy come, easy go <proverb>\nhelppo\n")).toEqual([]);
});

test("reads the definitions without translations and numbers", () => {
  const entry = "light <n>\n1. valo 2.\nradiation\n 3.\na lamp\n2. tuli, liekki\na flame\n";
  expect(parseWikdictDefinitions(entry)?.definitions).toEqual(["radiation", "a lamp", "a flame"]);
});
