import { expect, test } from "vitest";

import { buildGroup, listTerms } from "../testing/builders";
import { addFunctionWordGroups } from "./function-word-groups";

const SET = {
  gloss: "In contrast",
  members: ["but", "yet", "however", "still"].map((term) => ({ term, register: "neutral" })),
};

function addSet(headword, rankedTerms) {
  const groups = new Map([[headword, [buildGroup(headword, rankedTerms, { pos: "adv" })]]]);
  addFunctionWordGroups(groups, [SET]);
  return groups;
}

test("each member gets a group of the others", () => {
  expect(addSet("but", ["only"]).get("yet").map(listTerms)).toEqual([["but", "however", "still"]]);
});

test("a set joins the adverb group with the same meaning", () => {
  const groups = addSet("however", ["yet", "still"]).get("however");

  expect(groups.map(listTerms)).toEqual([["yet", "still", "but"]]);
});

test("a conjunction removes its terms from the adverb group", () => {
  const groups = addSet("but", ["only", "yet", "however"]).get("but");

  expect(groups.map(listTerms)).toEqual([["only"], ["yet", "however", "still"]]);
});
