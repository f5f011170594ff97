import { expect, test } from "vitest";

import { parseGcideDefinitions } from "./gcide-definitions";

const HEADER = "Shun \\Shun\\, v. t. [imp. & p. p. {Shunned}.] [AS. sc[=u]nian.]\n";

function parseDefinitions(body: string): string[] | undefined {
  return parseGcideDefinitions(HEADER + body)?.definitions;
}

test("reads a definition without the header and etymology", () => {
  expect(parseDefinitions("   To avoid; to\n   eschew.\n   [1913 Webster]\n")).toEqual([
    "To avoid; to eschew",
  ]);
});

test("skips an example", () => {
  expect(parseDefinitions("   To avoid; as, to shun vice.\n")).toEqual(["To avoid"]);
});

test("skips quotations and sub-entries", () => {
  const body = "   1. To avoid.\n\n         Want shall shun you.\n\n   {To shun off}, to repel.\n";
  expect(parseDefinitions(body)).toEqual(["To avoid"]);
});

test("skips an obsolete sense", () => {
  expect(parseDefinitions("   1. To shove. [Obs.]\n\n   2. To avoid.\n")).toEqual(["To avoid"]);
});

test("skips the qualifier of a clause", () => {
  expect(parseDefinitions("   Fig.: To flee; hence, to avoid.\n")).toEqual(["To flee; to avoid"]);
});

test("reads the synonym list", () => {
  const body = "   To flee.\n\n   Syn: To avoid; evade,\n        elude.\n        [1913 Webster]\n";
  expect(parseGcideDefinitions(HEADER + body)?.synonyms).toEqual(["avoid", "evade", "elude"]);
});
