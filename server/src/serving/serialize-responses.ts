import {
  LOOKUP_SUGGESTION_LIMIT,
  type LookupResponse,
  normalizeQuery,
  type Sense,
} from "@akin/contract";

import type { SerializedSense } from "../search-index/serialized-sense";

/** A SuggestionRecord as JSON.stringify writes it: `["shun",0.5,"synonym","neutral"]`. */
const SUGGESTION_RECORD = /\[("(?:[^"\\]|\\.)*"),([^,]+),("\w+"),("\w+")\]/g;

/** Returns the JSON of `object` with one more property, whose value is already JSON. */
function serializeWithProperty(object: object, name: string, valueJson: string): string {
  return `${JSON.stringify(object).slice(0, -1)},"${name}":${valueJson}}`;
}

/**
 * Rewrites the JSON of a SuggestionRecord array as the JSON of a Suggestion array. This takes less
 * than half the time of JSON.parse and JSON.stringify.
 */
export function serializeSuggestions(senseId: string, recordsJson: string): string {
  // A replacement pattern needs each literal "$" doubled.
  const senseIdPattern = JSON.stringify(senseId).split("$").join("$$");
  return recordsJson.replace(
    SUGGESTION_RECORD,
    `{"term":$1,"score":$2,"relation":$3,"register":$4,"senseId":${senseIdPattern}}`
  );
}

function serializeSense(sense: SerializedSense, normalizedQuery: string): string {
  const { id, pos, gloss, headword, total, suggestionsJson } = sense;
  const isOwnSense = headword === normalizedQuery || normalizeQuery(headword) === normalizedQuery;
  const fields: Omit<Sense, "suggestions"> = {
    id,
    pos,
    gloss,
    headword: isOwnSense ? undefined : headword,
    total,
  };
  const recordsJson =
    total <= LOOKUP_SUGGESTION_LIMIT
      ? suggestionsJson
      : JSON.stringify(JSON.parse(suggestionsJson).slice(0, LOOKUP_SUGGESTION_LIMIT));
  return serializeWithProperty(fields, "suggestions", serializeSuggestions(id, recordsJson));
}

/** Returns the JSON of a LookupResponse. */
export function serializeLookup(query: LookupResponse["query"], senses: SerializedSense[]): string {
  const senseJsons = senses.map((sense) => serializeSense(sense, query.normalized));
  return serializeWithProperty({ query }, "senses", `[${senseJsons.join(",")}]`);
}
