import type { SenseRecord } from "@akin/contract/index-files";
import { z } from "zod";

import { BOLD_ROW_COUNT } from "../selection/bold-rows";
import { readTextTable } from "../tables/table-file";
import { mergeSuggestions } from "./index-reader";

const caseSchema = z.object({
  category: z.string(),
  query: z.string(),
  assertion: z.enum([
    "has_results",
    "contains",
    "excludes",
    "top5_contains",
    "top5_excludes",
    "separate_groups",
    "group_count",
    "literary",
    "neutral",
    "familiar_or_slang",
  ]),
  value: z.string().default(""),
});

export type RankingCase = z.infer<typeof caseSchema>;

export function readCases(filePath: string): RankingCase[] {
  return readTextTable(filePath)
    .slice(1)
    .map(([category, query, assertion, value]) =>
      caseSchema.parse({ category, query, assertion, value })
    );
}

/** `senses` is the lookup's result for the case's query. Assertions apply to the merged list. */
export function checkCase({ assertion, value }: RankingCase, senses: SenseRecord[]): boolean {
  const merged = mergeSuggestions(senses);
  const rank = merged.findIndex(({ term }) => term === value);
  const register = rank === -1 ? undefined : merged[rank].register;
  const isBold = rank >= 0 && rank < BOLD_ROW_COUNT;
  switch (assertion) {
    case "has_results":
      return merged.length > 0;
    case "contains":
      return rank >= 0;
    case "excludes":
      return rank === -1;
    case "top5_contains":
      return isBold;
    case "top5_excludes":
      return !isBold;
    case "separate_groups": {
      const [firstId, secondId] = value
        .split("|")
        .map((expectedTerm) => merged.find(({ term }) => term === expectedTerm)?.senseId);
      return firstId !== undefined && secondId !== undefined && firstId !== secondId;
    }
    case "group_count":
      return senses.length === Number(value);
    case "literary":
    case "neutral":
      return register === assertion;
    case "familiar_or_slang":
      return register === "familiar" || register === "slang";
  }
}
