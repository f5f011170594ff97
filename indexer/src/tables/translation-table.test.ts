import { expect, test } from "vitest";

import { decodeTranslations, encodeTranslations } from "./translation-table";

test("decoding encoded translations returns them", () => {
  const translations = { fr: ["éviter", "fuir"], ja: ["避ける"] };
  expect(decodeTranslations(encodeTranslations(translations))).toEqual(translations);
});

test("rejects a table that was written for other languages", () => {
  expect(() => decodeTranslations(["éviter"])).toThrow('run the import step "translations"');
});
