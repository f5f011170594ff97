import { expect, test } from "vitest";

import { measureTranslationCoverage } from "./translation-coverage";

test("measures the share of the lemmas that have a translation", () => {
  const records = [
    { headword: "dog", translations: { fr: ["chien"] } },
    { headword: "quagga", translations: { fr: ["couagga"] } },
  ];
  expect(measureTranslationCoverage(records, ["dog", "cat"])).toContainEqual({
    language: "fr",
    coverage: 0.5,
    target: 0.8,
  });
});
