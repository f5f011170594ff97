import { expect, test } from "vitest";

import { buildGroup } from "../testing/builders";
import { demoteIneligibleRows } from "./bold-rows";

function demote(terms) {
  return demoteIneligibleRows(buildGroup("", terms).terms, ({ term }) => term !== "x").map(
    ({ term }) => term
  );
}

test("an ineligible row moves below the fifth row", () => {
  expect(demote(["x", "a", "b", "c", "d", "e", "f"])).toEqual(["a", "b", "c", "d", "e", "x", "f"]);
});

test("an ineligible row leaves a list that has no rows below the bold ones", () => {
  expect(demote(["x", "a", "b"])).toEqual(["a", "b"]);
});

test("demoted rows keep distinct fits", () => {
  const { terms } = buildGroup("", ["x", "x", "x", "a", "b", "c", "d", "e"]);

  const fits = demoteIneligibleRows(terms, ({ term }) => term !== "x").map(({ fit }) => fit);

  expect(new Set(fits).size).toBe(terms.length);
});

test("a second demotion changes nothing", () => {
  const mayBeBold = ({ term }) => term !== "x";
  const rows = demoteIneligibleRows(buildGroup("", [..."xabcde"]).terms, mayBeBold);

  expect(demoteIneligibleRows(rows, mayBeBold)).toEqual(rows);
});
