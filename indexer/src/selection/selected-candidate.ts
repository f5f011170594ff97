import type { Relation } from "@akin/contract";

import type { ScoredCandidate } from "../ranking/score-senses";

/** A row of a suggestion list. */
export interface SelectedCandidate extends ScoredCandidate {
  relation: Relation;
  /** See `computeExpectedRecalls`. */
  expectedRecall: number;
}
