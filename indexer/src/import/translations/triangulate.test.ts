import type { PartOfSpeech } from "@akin/contract";
import { expect, test } from "vitest";

import { createLink, createLinks } from "./test-links";
import { type Route, triangulateTranslations } from "./triangulate";

function createRoute(
  intermediates: string[],
  target: string,
  pos: PartOfSpeech | null = null
): Route {
  return {
    directLinks: createLinks({ lock: intermediates.map((term) => createLink(term)) }),
    bridgeLinks: new Map(intermediates.map((term) => [term, [{ target, pos, weight: 1 }]])),
  };
}

test("returns a term on which two languages agree", () => {
  const routes = [createRoute(["Schloss"], "serrure"), createRoute(["lukko"], "serrure")];
  expect(triangulateTranslations("lock", routes)).toEqual([
    { foreign: "serrure", termClass: "noun", support: 2 },
  ]);
});

test("rejects terms on which the languages disagree", () => {
  expect(
    triangulateTranslations("lock", [
      createRoute(["Schloss"], "château"),
      createRoute(["lukko"], "serrure"),
    ])
  ).toEqual([]);
});

test("counts two words of one language as one language", () => {
  expect(
    triangulateTranslations("lock", [createRoute(["Schloss", "Verschluss"], "serrure")])
  ).toEqual([]);
});

test("ignores a path whose part of speech changes", () => {
  const routes = [createRoute(["slot"], "fermer", "verb"), createRoute(["lås"], "fermer", "verb")];
  expect(triangulateTranslations("lock", routes)).toEqual([]);
});
