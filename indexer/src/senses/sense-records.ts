import { createHash } from "node:crypto";

import { compareByRelevance } from "@akin/contract";
import type { SenseRecord } from "@akin/contract/index-files";

import { memoize } from "../utils/memoize";
import type { SenseGroup } from "./sense-group";

const ID_LENGTH = 12;
/** How much a meaning's use counts in the scores, which rank the merged list of all meanings. */
const USAGE_EXPONENT = 0.5;
/** The fit that scores 1. */
const BEST_FIT = 0.65;
/** Fits fall steeply; this spreads them over the relevance bar. */
const SCORE_EXPONENT = 0.4;

export const getSenseId = memoize(({ headword, pos, key }: SenseGroup) =>
  createHash("sha256").update(`${headword}\n${pos}\n${key}`).digest("hex").slice(0, ID_LENGTH)
);

function computeScore(fit: number, relativeUsage: number): number {
  const score = Math.min(1, (fit * relativeUsage ** USAGE_EXPONENT) / BEST_FIT) ** SCORE_EXPONENT;
  return Math.round(score * 1000) / 1000;
}

/** `groups` are those of one headword, the most used first. */
export function buildSenseRecords(groups: SenseGroup[]): SenseRecord[] {
  return groups.map((group) => ({
    id: getSenseId(group),
    headword: group.headword,
    pos: group.pos,
    gloss: group.gloss,
    suggestions: group.terms
      .map((groupTerm) => ({
        term: groupTerm.displayText,
        relation: groupTerm.relation,
        register: groupTerm.register,
        score: computeScore(groupTerm.fit, group.usageWeight / groups[0].usageWeight),
      }))
      .sort(compareByRelevance)
      .map(({ term, score, relation, register }) => [term, score, relation, register]),
  }));
}
