import { expect, test } from "vitest";

import { measureExampleCoverage } from "./example-coverage";

test("counts only the ranked lemmas that have a record", () => {
  const records = ["run", "zymurgy"].map((headword) => ({ headword, examples: [] }));
  expect(measureExampleCoverage(records, ["run", "walk"])).toBe(0.5);
});
