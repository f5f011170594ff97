import { sort } from "d3-array";

import { computeConfidence, isGeneric } from "../labels/relation";
import { computeSum } from "../utils/collections";
import { computeRelatedness } from "./analogies";
import { BOLD_ROW_COUNT } from "./bold-rows";
import type { SelectedCandidate } from "./selected-candidate";

/** Either value alone makes an analogy bold, and so do shares of the two that sum to 1. */
const SUFFICIENT_CONFIDENCE = 0.24;
const SUFFICIENT_EXPECTED_RECALL = { broaderNoun: 0.1, other: 0.2 };
const MIN_PROMOTED_RELATEDNESS = 0.08;
/** The expected recall that the analogies of a list need in all, for each one that is promoted. */
const MIN_RECALL_PER_PROMOTION = 0.04;

/** A text can refer to a thing by its kind: "the rodent" for "the mouse". */
function isBroaderNoun(row: SelectedCandidate): boolean {
  return row.candidate.entry.pos === "noun" && row.link.relation === "hypernym" && !isGeneric(row);
}

function canReplaceHeadword(row: SelectedCandidate): boolean {
  const sufficientRecall = SUFFICIENT_EXPECTED_RECALL[isBroaderNoun(row) ? "broaderNoun" : "other"];
  return (
    row.relation === "synonym" ||
    computeConfidence(row) / SUFFICIENT_CONFIDENCE + row.expectedRecall / sufficientRecall >= 1
  );
}

/**
 * The leading rows are always bold, so a list with few replacements shows its other analogies only if
 * some of them are promoted. Returns `count` of `analogies`, or none if too few people think of them.
 */
function findPromotedAnalogies(analogies: SelectedCandidate[], count: number): SelectedCandidate[] {
  const totalRecall = computeSum(analogies.map(({ expectedRecall }) => expectedRecall));
  const promotable = analogies.filter((row) => computeRelatedness(row) >= MIN_PROMOTED_RELATEDNESS);
  return promotable.length >= count && totalRecall >= MIN_RECALL_PER_PROMOTION * count
    ? sort(promotable, (row) => -computeConfidence(row) * row.fit ** 0.3).slice(0, count)
    : [];
}

/** Returns the rows of one list that may be bold. */
export function findBoldEligibleRows(rows: SelectedCandidate[]): Set<SelectedCandidate> {
  const replacements = rows.filter(canReplaceHeadword);
  const specificReplacements = replacements.filter((row) => !isGeneric(row));
  if (specificReplacements.length >= BOLD_ROW_COUNT) {
    return new Set(specificReplacements);
  }
  const others = rows.filter((row) => !replacements.includes(row));
  const missingCount = Math.min(BOLD_ROW_COUNT, rows.length) - replacements.length;
  const promoted = missingCount > 0 ? findPromotedAnalogies(others, missingCount) : [];
  return new Set([...replacements, ...promoted]);
}
