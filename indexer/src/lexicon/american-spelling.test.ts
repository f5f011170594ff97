import { expect, test } from "vitest";

import { convertToAmerican } from "./american-spelling";

test.each([
  ["humour", "humor"],
  ["organise", "organize"],
  ["analyse", "analyze"],
  ["centre", "center"],
  ["traveller", "traveler"],
  ["manoeuvre", "maneuver"],
  ["off-colour", "off-color"],
])("%s becomes %s", (british, expected) => {
  expect(convertToAmerican(british)).toBe(expected);
});

test.each(["surprise", "four", "acre"])("%s, which all dialects share, stays", (word) => {
  expect(convertToAmerican(word)).toBe(word);
});
