import { expect, test } from "vitest";

import { OffensiveTerms } from "../lexicon/offensive-terms";
import { buildGroup, listTerms } from "../testing/builders";
import { finalizeGroups, selectGroups } from "./select-groups";

function prune(termsByHeadword) {
  const groups = new Map(
    Object.entries(termsByHeadword).map(([headword, terms]) => [
      headword,
      [buildGroup(headword, terms)],
    ])
  );
  finalizeGroups(
    groups,
    [],
    new OffensiveTerms([
      ["damn", "profanity"],
      ["shit", "profanity"],
    ])
  );
  return Object.fromEntries([...groups].map(([headword, [group]]) => [headword, listTerms(group)]));
}

test("a term whose only suggestion has no results is removed in turn", () => {
  expect(prune({ avoid: ["shun", "elude"], shun: ["avoid"], elude: ["unknown"] })).toEqual({
    avoid: ["shun"],
    shun: ["avoid"],
  });
});

test("a profanity is not bold for an ordinary headword", () => {
  expect(prune({ curse: ["damn", "swear"], swear: ["curse"], damn: ["curse"] }).curse).toEqual([
    "swear",
  ]);
});

test("a profanity may be bold for a profane headword", () => {
  expect(prune({ damn: ["shit"], shit: ["damn"] }).damn).toEqual(["shit"]);
});

test("an undersized minor group is dropped", () => {
  const groups = [
    buildGroup("bank", ["a"], { usageWeight: 0.1 }),
    buildGroup("bank", ["b", "c", "d"]),
  ];

  expect(selectGroups(groups).map(listTerms)).toEqual([["b", "c", "d"]]);
});

test("a term with a single synonym keeps its group", () => {
  expect(selectGroups([buildGroup("tollhouse", ["tollbooth"])]).map(listTerms)).toEqual([
    ["tollbooth"],
  ]);
});
