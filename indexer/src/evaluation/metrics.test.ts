import { expect, test } from "vitest";

import { parseBaseline } from "./baseline";
import { parseSubstitutes } from "./gold";
import { computeNdcg, computePrecision, computeRecall, measureRanking } from "./metrics";

const VOTES = new Map([
  ["give", 3],
  ["provide", 1],
]);

test("nDCG discounts a gain of log2(1 + votes) by its rank", () => {
  expect(computeNdcg(["provide", "give"], VOTES, 10)).toBeCloseTo(
    (1 + 2 / Math.log2(3)) / (2 + 1 / Math.log2(3))
  );
});

test("precision counts missing rows as misses", () => {
  expect(computePrecision(["give"], VOTES, 5)).toBe(0.2);
});

test("recall is the share of votes", () => {
  expect(computeRecall(["give"], VOTES, 60)).toBe(0.75);
});

test("the lemma itself is dropped from the gold", () => {
  const [{ contexts }] = parseSubstitutes(["offer.V 1 :: give 3;offer 2;provide 1;"]);

  expect(contexts).toEqual([VOTES]);
});

test("group nDCG takes the best group for each sentence", () => {
  const gold = parseSubstitutes(["offer.V 1 :: give 1;", "offer.V 2 :: bid 1;"]);

  const metrics = measureRanking(() => ({ merged: [], groups: [["give"], ["bid"]] }), gold);

  expect(metrics.groupNdcgAt5).toBe(1);
});

test("the baseline lists terms in file order without antonyms or duplicates", () => {
  const baseline = parseBaseline(
    "UTF-8\navoid|2\n(verb)|shun|face (antonym)\n(verb)|stop (generic term)|shun\n"
  );

  expect(baseline("avoid", "verb").merged).toEqual(["shun", "stop"]);
});
