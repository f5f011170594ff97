import { sort } from "d3-array";

import { computeConfidence } from "../labels/relation";
import { computeSum } from "../utils/collections";
import { computeRelatedness } from "./analogies";
import { BOLD_ROW_COUNT } from "./bold-rows";
import { MIN_GROUP_SIZE } from "./select-groups";
import type { SelectedCandidate } from "./selected-candidate";

/** Either value alone makes an analogy bold, and so do shares of the two that sum to 1. */
const SUFFICIENT_CONFIDENCE = 0.24;
const SUFFICIENT_EXPECTED_RECALL = 0.2;
const MIN_PROMOTED_RELATEDNESS = 0.08;
/** The expected recall that the analogies of a list need in all, for each one that is promoted. */
const MIN_RECALL_PER_PROMOTION = 0.06;
const MIN_STRONG_FIT = 0.1;

function canReplaceHeadword(selected: SelectedCandidate): boolean {
  return (
    selected.relation === "synonym" ||
    computeConfidence(selected) / SUFFICIENT_CONFIDENCE +
      selected.expectedRecall / SUFFICIENT_EXPECTED_RECALL >=
      1
  );
}

/**
 * The leading rows are always bold, so a list with few replacements grows only if analogies are
 * promoted. That is worth doing if many people think of them, or if it keeps a strong group from
 * being dropped as undersized.
 */
function getPromotionCount(replacements: SelectedCandidate[], others: SelectedCandidate[]): number {
  const missingCount = Math.min(others.length, BOLD_ROW_COUNT - replacements.length);
  const totalRecall = computeSum(others.map(({ expectedRecall }) => expectedRecall));
  if (totalRecall >= MIN_RECALL_PER_PROMOTION * missingCount) {
    return Math.max(0, missingCount);
  }
  return Number(
    replacements.length === MIN_GROUP_SIZE - 1 && replacements[0].fit >= MIN_STRONG_FIT
  );
}

/** Returns the rows that may be bold. `rows` are one list, ordered by fit. */
export function findBoldEligibleRows(rows: SelectedCandidate[]): Set<SelectedCandidate> {
  const replacements = rows.filter(canReplaceHeadword);
  const others = rows.filter((row) => !canReplaceHeadword(row));
  const promotable = sort(
    others.filter((row) => computeRelatedness(row) >= MIN_PROMOTED_RELATEDNESS),
    ({ fit, acceptance }) => -fit * acceptance
  );
  const promotionCount = getPromotionCount(replacements, others);
  const promoted = promotable.length >= promotionCount ? promotable.slice(0, promotionCount) : [];
  return new Set([...replacements, ...promoted]);
}
