import { expect, test } from "vitest";

import { buildCandidate, buildEntry, buildScored } from "../testing/builders";
import { computeExpectedRecalls } from "./expected-recall";

function computeExpectedRecall(headwordZipf) {
  const headword = buildEntry("headword", {
    spokenZipf: headwordZipf,
    writtenZipf: headwordZipf,
    languageCount: 10,
  });
  const candidate = buildCandidate(buildEntry("term"));
  const clusters = [
    { seeds: [], probability: 0.75, candidates: [buildScored(candidate, { recall: 0.4 })] },
    { seeds: [], probability: 0.25, candidates: [buildScored(candidate, { recall: 0.2 })] },
  ];
  return computeExpectedRecalls(headword, clusters).get(candidate.entry);
}

test("each meaning counts by its probability", () => {
  expect(computeExpectedRecall(5)).toBeCloseTo(0.35);
});

test("the prediction for a rare headword is discounted", () => {
  expect(computeExpectedRecall(1)).toBeCloseTo(0.035);
});

test("only the 60 likeliest candidates have an expected recall", () => {
  const candidates = Array.from({ length: 61 }, (_, index) =>
    buildScored(buildCandidate(buildEntry(`term ${index}`)), { recall: index / 100 })
  );

  const expectedRecalls = computeExpectedRecalls(buildEntry("headword"), [
    { seeds: [], probability: 1, candidates },
  ]);

  expect(expectedRecalls.has(candidates[0].candidate.entry)).toBe(false);
});
