import { expect, test } from "vitest";

import { parseGloss } from "./wordnet";

test("a gloss splits into its definition and its examples", () => {
  expect(parseGloss('move fast; hurry; "she ran"; "run!"  ')).toEqual({
    definition: "move fast; hurry",
    examples: ["she ran", "run!"],
  });
});

test("a gloss without quotations has no examples", () => {
  expect(parseGloss("move fast  ")).toEqual({ definition: "move fast", examples: [] });
});
