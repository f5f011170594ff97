import { expect, test } from "vitest";

import { removeMarkup } from "./markup";

test.each([
  ["tags", "<b>Run</b> <color_red>home</color>"],
  ["printf placeholders", "Run %1$s %(count)d home %.2f"],
  ["brace placeholders", "Run {name} home"],
  ["variables", "Run $unit.name| home"],
  ["a Wesnoth context prefix", "female^Run home"],
  ["a Freeciv context prefix", "?verb:Run home"],
  ["URLs", "Run https://example.org/a home"],
  ["emphasis codes", "[b]Run[/b] \u001brhome\u001b0"],
])("removes %s", (_, text) => {
  expect(removeMarkup(text).trim().split(/\s+/)).toEqual(["Run", "home"]);
});

test("keeps the word after a percentage", () => {
  expect(removeMarkup("50% damage")).toBe("50% damage");
});
