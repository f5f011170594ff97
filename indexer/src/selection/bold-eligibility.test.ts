import { expect, test } from "vitest";

import { buildCandidate, buildEntry, buildScored } from "../testing/builders";
import { findBoldEligibleRows } from "./bold-eligibility";

function buildRows(count, overrides) {
  return Array.from({ length: count }, () => ({
    ...buildScored(buildCandidate(buildEntry("term"), { neighborCosine: 0.2 }), {
      acceptance: 0.08,
      link: { thesaurusSupport: 0.5 },
    }),
    relation: "analogy",
    expectedRecall: 0.001,
    ...overrides,
  }));
}

const THREE_SYNONYMS = buildRows(3, { relation: "synonym" });

test("an analogy that people accept as a replacement may be bold", () => {
  expect(findBoldEligibleRows(buildRows(1, { acceptance: 0.4 })).size).toBe(1);
});

test("analogies that few people think of are not promoted", () => {
  const rows = [...THREE_SYNONYMS, ...buildRows(10, {})];

  expect([...findBoldEligibleRows(rows)]).toEqual(THREE_SYNONYMS);
});

test("analogies that many people think of fill the remaining bold rows", () => {
  const rows = [...THREE_SYNONYMS, ...buildRows(10, { expectedRecall: 0.03 })];

  expect(findBoldEligibleRows(rows).size).toBe(5);
});

test("no analogy is promoted beside five synonyms", () => {
  const synonyms = buildRows(5, { relation: "synonym" });
  const rows = [...buildRows(10, { expectedRecall: 0.03 }), ...synonyms];

  expect([...findBoldEligibleRows(rows)]).toEqual(synonyms);
});

test("a broader noun that some people think of may be bold", () => {
  const rodent = buildScored(buildCandidate(buildEntry("rodent", { pos: "noun" })), {
    acceptance: 0.15,
    link: { relation: "hypernym" },
  });

  expect(findBoldEligibleRows(buildRows(1, { ...rodent, expectedRecall: 0.039 })).size).toBe(1);
});

test("a generic hypernym is not bold beside five specific replacements", () => {
  const synonyms = buildRows(5, { relation: "synonym" });
  const link = {
    relation: "hypernym",
    relatedPointerCount: 100,
    relativeCloseness: 1,
    pivotScore: 0,
  };
  const rows = [...buildRows(1, { acceptance: 0.5, link }), ...synonyms];

  expect([...findBoldEligibleRows(rows)]).toEqual(synonyms);
});
