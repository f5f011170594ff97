import { COMPLETION_LIMIT } from "@akin/contract";

export interface SuggestTerm {
  form: string;
  zipfFrequency: number;
  suggestMode: "completion" | "correction";
}

export interface Suggester {
  suggestTerms(normalizedQuery: string): string[];
}

export function createSuggester(terms: SuggestTerm[]): Suggester {
  const completions = terms
    .filter((term) => term.suggestMode === "completion")
    .sort((first, second) => second.zipfFrequency - first.zipfFrequency)
    .map((term) => term.form);
  return {
    suggestTerms: (normalizedQuery) =>
      completions.filter((form) => form.startsWith(normalizedQuery)).slice(0, COMPLETION_LIMIT),
  };
}
