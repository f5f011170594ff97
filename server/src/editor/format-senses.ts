import type { SenseRecord, SuggestionRecord } from "@akin/contract/index-files";

import { formatTable } from "./terminal-output";

function describeSuggestion([term, score, relation, register]: SuggestionRecord): string {
  const labels = [relation, register].filter((label) => label !== "synonym" && label !== "neutral");
  return labels.length === 0 ? `${term} ${score}` : `${term} ${score} (${labels.join(", ")})`;
}

export function formatSenses(senses: SenseRecord[]): string {
  if (senses.length === 0) {
    return "No results.";
  }
  return formatTable<SenseRecord>(
    [
      {
        header: "Sense",
        width: 40,
        getLines: ({ id, headword, pos, gloss }) => [id, `${headword} (${pos}): ${gloss}`],
      },
      {
        header: "Suggestions",
        width: 64,
        getLines: ({ suggestions }) => [suggestions.map(describeSuggestion).join(", ")],
      },
    ],
    senses
  );
}
