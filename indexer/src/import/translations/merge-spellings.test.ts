import { expect, test } from "vitest";

import { mergeSpellings } from "./merge-spellings";

test("spellings with the same translations share their key's row", () => {
  const table = mergeSpellings(
    new Map([
      ["colour", { fr: ["couleur"] }],
      ["color", { fr: ["couleur"] }],
    ])
  );
  expect([...table.keys()]).toEqual(["color"]);
});

test("a spelling with other translations keeps its row", () => {
  const translationsByTerm = new Map([
    ["make-up", { fr: ["maquillage"] }],
    ["make up", { fr: ["inventer"] }],
  ]);
  expect(mergeSpellings(translationsByTerm)).toEqual(translationsByTerm);
});
