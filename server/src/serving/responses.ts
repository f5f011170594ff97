import {
  LOOKUP_SUGGESTION_LIMIT,
  normalizeQuery,
  type Sense,
  type Suggestion,
} from "@akin/contract";
import type { SenseRecord } from "@akin/contract/index-files";

export function sliceSuggestions(sense: SenseRecord, offset: number, limit: number): Suggestion[] {
  return sense.suggestions
    .slice(offset, offset + limit)
    .map(([term, score, relation, register]) => ({
      term,
      score,
      relation,
      register,
      senseId: sense.id,
    }));
}

export function buildSenseResponse(sense: SenseRecord, normalizedQuery: string): Sense {
  return {
    id: sense.id,
    pos: sense.pos,
    gloss: sense.gloss,
    headword: normalizeQuery(sense.headword) === normalizedQuery ? undefined : sense.headword,
    suggestions: sliceSuggestions(sense, 0, LOOKUP_SUGGESTION_LIMIT),
    total: sense.suggestions.length,
  };
}
