import { expect, test } from "vitest";

import { buildCandidate, buildEntry, buildScored, buildSynset } from "../testing/builders";
import { mergeSenses } from "./merge-senses";

const [shun, evade, prevent] = ["shun", "evade", "prevent"].map((term, id) =>
  buildCandidate(buildEntry(term, { id }))
);

function buildSense(definition, probability, candidates, neighborAffinity = 0.5) {
  return {
    seed: { synset: buildSynset({ definition }), isBorrowed: false },
    probability,
    candidates: candidates.map((candidate) =>
      buildScored(candidate, { link: { neighborAffinity } })
    ),
  };
}

function listDefinitions(senses) {
  return mergeSenses(senses).map(({ seeds }) => seeds.map(({ synset }) => synset.definition));
}

test("senses with the same list merge", () => {
  const senses = [
    buildSense("first", 0.6, [shun, evade]),
    buildSense("second", 0.4, [shun, evade]),
  ];

  expect(listDefinitions(senses)).toEqual([["first", "second"]]);
});

test("senses with different lists stay apart, the more probable first", () => {
  const senses = [buildSense("rare", 0.2, [prevent]), buildSense("common", 0.8, [shun, evade])];

  expect(listDefinitions(senses)).toEqual([["common"], ["rare"]]);
});

test("the sense that resembles the leading terms gives the gloss", () => {
  const senses = [
    buildSense("distant", 0.6, [shun, evade], 0.02),
    buildSense("close", 0.4, [shun, evade]),
  ];

  expect(listDefinitions(senses)[0][0]).toBe("close");
});

test("senses with the same list stay apart if each resembles other terms of it", () => {
  const senses = [
    buildSense("first", 0.6, [shun, evade]),
    buildSense("second", 0.4, [shun, evade]),
  ];
  senses[0].candidates[1].link.neighborAffinity = 0;
  senses[1].candidates[0].link.neighborAffinity = 0;

  expect(listDefinitions(senses)).toEqual([["first"], ["second"]]);
});
