import type { LanguageCode } from "@akin/contract";
import { expect, test } from "vitest";

import { createTermCorrector } from "./term-corrections";

function correctTerm(
  language: LanguageCode,
  term: string,
  referenceCounts: Record<string, number> = {}
): string {
  return createTermCorrector(
    language,
    new Set([term]),
    new Map(Object.entries(referenceCounts))
  )(term);
}

test("restores spaces from one other dictionary", () => {
  expect(correctTerm("es", "copodenieve", { "copo de nieve": 1 })).toBe("copo de nieve");
});

test("rejects a Spanish word that no other dictionary has", () => {
  expect(correctTerm("es", "cubiertodeverdor")).toBe("");
});

test("restores accents on which two dictionaries agree", () => {
  expect(correctTerm("tr", "magara", { mağara: 2 })).toBe("mağara");
});

test("does not take accents from a single dictionary", () => {
  expect(correctTerm("tr", "dipsiz", { dipsız: 1 })).toBe("dipsiz");
});

test("keeps a spelling that another dictionary has too", () => {
  expect(correctTerm("es", "publico", { publico: 1, público: 5 })).toBe("publico");
});

test.each([
  ["eloqüente", "eloquente"],
  ["idéia", "ideia"],
  ["vôo", "voo"],
  ["papéis", "papéis"],
])("spells the Portuguese %s as %s", (term, expectedTerm) => {
  expect(correctTerm("pt", term)).toBe(expectedTerm);
});

test.each([
  ["Iiyakat", "liyakat"],
  ["takad- düm", "takaddüm"],
  ["Irak", "Irak"],
])("spells the scanned Turkish %s as %s", (term, expectedTerm) => {
  expect(correctTerm("tr", term)).toBe(expectedTerm);
});

test("rejects a single hiragana", () => {
  expect(correctTerm("ja", "し")).toBe("");
});

test("rejects a Turkish definition", () => {
  expect(correctTerm("tr", "dansta adım veya figür")).toBe("");
});

test("rejects a slur", () => {
  expect(correctTerm("de", "Weibsstück")).toBe("");
});

test.each([
  ["cs", "zbavit se čeho", "zbavit se"],
  ["pl", "uwalniać się od czegoś", "uwalniać się"],
] as const)("removes the %s placeholder of %s", (language, term, expectedTerm) => {
  expect(correctTerm(language, term)).toBe(expectedTerm);
});

test("lowercases a Czech adjective that is also listed in lowercase", () => {
  const corrector = createTermCorrector("cs", new Set(["Africký", "africký"]), new Map());
  expect(corrector("Africký")).toBe("africký");
});

test("keeps the capital of a Czech surname", () => {
  expect(correctTerm("cs", "Čajkovský")).toBe("Čajkovský");
});
