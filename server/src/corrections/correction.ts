import type { Register, Relation } from "@akin/contract";

interface SuggestionReference {
  senseId: string;
  term: string;
}

/** A change to one suggestion of one sense. */
export type SenseChange = SuggestionReference &
  (
    | { kind: "remove" }
    | { kind: "add"; score: number; relation: Relation; register: Register }
    | { kind: "respell"; newTerm: string }
    | { kind: "relabel"; relation?: Relation; register?: Register }
  );

export type SuggestionChange = SenseChange | { kind: "block"; term: string };

export interface Correction {
  id: number;
  change: SuggestionChange;
  createdAt: Date;
}

/** The statuses of a correction against the loaded index. Only "applied" has an effect. */
export const CORRECTION_STATUS_DESCRIPTIONS = {
  applied: "applied",
  sense_missing: "the sense is not in the index",
  suggestion_missing: "the sense does not list the term",
  already_listed: "the sense already lists the term",
  new_term_is_headword: "the new term is the headword of the sense",
  new_term_without_results: "a lookup of the new term has no results",
} as const;

export type CorrectionStatus = keyof typeof CORRECTION_STATUS_DESCRIPTIONS;

export interface AuditedCorrection extends Correction {
  status: CorrectionStatus;
}

/** Returns the term that `change` introduces as a suggestion, if any. */
export function getNewTerm(change: SuggestionChange): string | undefined {
  if (change.kind === "add") {
    return change.term;
  }
  return change.kind === "respell" ? change.newTerm : undefined;
}
