import { expect, test } from "vitest";

import { foldSpelling } from "./cognates";
import { selectTranslations } from "./select-translations";

function selectByScore(scores: Record<string, number>, isTriangulated = false): string[] {
  return selectTranslations(
    Object.entries(scores).map(([foreign, score]) => ({
      foreign,
      spelling: foldSpelling(foreign),
      score,
      isTriangulated,
    }))
  );
}

test("lists the best four", () => {
  expect(selectByScore({ un: 5, deux: 6, trois: 7, quatre: 8, cinq: 9 })).toEqual([
    "cinq",
    "quatre",
    "trois",
    "deux",
  ]);
});

test("omits a much weaker translation", () => {
  expect(selectByScore({ maison: 10, boîte: 1 })).toEqual(["maison"]);
});

test("omits a paraphrase", () => {
  expect(selectByScore({ éviter: 2, "se tenir à distance": 1.5 })).toEqual(["éviter"]);
});

test("omits a typo of a listed term", () => {
  expect(selectByScore({ embriagar: 2, embraigar: 1.5 })).toEqual(["embriagar"]);
});

test("keeps a similar term that other languages confirm", () => {
  expect(selectByScore({ banco: 2, banca: 1.5 }, true)).toEqual(["banco", "banca"]);
});

test("omits a variant in letter case", () => {
  expect(selectByScore({ bíblia: 1.5, Bíblia: 2 }, true)).toEqual(["Bíblia"]);
});
