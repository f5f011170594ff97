import { compareByRelevance } from "@akin/contract";
import type { SenseRecord, SuggestionRecord } from "@akin/contract/index-files";

import { type CorrectionStatus, getNewTerm, type SenseChange } from "./correction";

export type SenseChangeResult =
  | { status: "applied"; suggestions: SuggestionRecord[] }
  | { status: Exclude<CorrectionStatus, "applied"> };

function isSameTerm(firstTerm: string, secondTerm: string): boolean {
  return firstTerm.toLowerCase() === secondTerm.toLowerCase();
}

/** Inserts `suggestion` in relevance order. Of two entries for one term, the better one stays. */
function insertSuggestion(
  suggestions: SuggestionRecord[],
  suggestion: SuggestionRecord
): SuggestionRecord[] {
  const sorted = [...suggestions, suggestion].sort((first, second) =>
    compareByRelevance({ term: first[0], score: first[1] }, { term: second[0], score: second[1] })
  );
  const [, duplicate] = sorted.filter(([term]) => isSameTerm(term, suggestion[0]));
  return sorted.filter((entry) => entry !== duplicate);
}

/** Returns the suggestions of `sense` after `change`, or why `change` does not apply. */
export function applySenseChange(sense: SenseRecord, change: SenseChange): SenseChangeResult {
  const newTerm = getNewTerm(change);
  if (newTerm !== undefined && isSameTerm(newTerm, sense.headword)) {
    return { status: "new_term_is_headword" };
  }

  const listed = sense.suggestions.find(([term]) => isSameTerm(term, change.term));
  const others = sense.suggestions.filter((suggestion) => suggestion !== listed);

  if (change.kind === "add") {
    if (listed !== undefined) {
      return { status: "already_listed" };
    }
    const added: SuggestionRecord = [change.term, change.score, change.relation, change.register];
    return { status: "applied", suggestions: insertSuggestion(others, added) };
  }

  if (listed === undefined) {
    return { status: "suggestion_missing" };
  }
  if (change.kind === "remove") {
    return { status: "applied", suggestions: others };
  }

  const [term, score, relation, register] = listed;
  const replacement: SuggestionRecord =
    change.kind === "respell"
      ? [change.newTerm, score, relation, register]
      : [term, score, change.relation ?? relation, change.register ?? register];
  return { status: "applied", suggestions: insertSuggestion(others, replacement) };
}
