import type { SenseRecord } from "@akin/contract/index-files";

/** A SenseRecord as PostgreSQL stores it. A lookup sends most senses without parsing them. */
export interface SerializedSense extends Omit<SenseRecord, "suggestions"> {
  /** The output of JSON.stringify for `SenseRecord.suggestions`. */
  suggestionsJson: string;
  total: number;
}

/** The first string of each SuggestionRecord. */
const SUGGESTED_TERM = /(?<=\[")[^"]*/g;

export function getSuggestedTerms(sense: SerializedSense): string[] {
  return sense.suggestionsJson.match(SUGGESTED_TERM) ?? [];
}

export function parseSenseRecord(sense: SerializedSense): SenseRecord {
  const { id, headword, pos, gloss, suggestionsJson } = sense;
  return { id, headword, pos, gloss, suggestions: JSON.parse(suggestionsJson) };
}

export function serializeSenseRecord({ suggestions, ...fields }: SenseRecord): SerializedSense {
  return { ...fields, suggestionsJson: JSON.stringify(suggestions), total: suggestions.length };
}
