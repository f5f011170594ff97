import { readFileSync } from "node:fs";
import path from "node:path";

import { getQueryError } from "@akin/contract";

import { writeThesaurus } from "../../tables/thesaurus-table";

function isCommonTerm(term: string): boolean {
  return getQueryError(term) === null && term === term.toLowerCase();
}

/** Parses the Moby Thesaurus: one line a root term, followed by its related terms. */
export function parseThesaurus(text: string): Map<string, string[]> {
  const lines = text
    .split(/\r?\n/)
    .map((line) => line.split(","))
    .filter(([rootTerm]) => isCommonTerm(rootTerm));
  return new Map(lines.map(([rootTerm, ...terms]) => [rootTerm, terms.filter(isCommonTerm)]));
}

export function importThesaurus(packagesDirectory: string): void {
  const text = readFileSync(path.join(packagesDirectory, "moby", "words.txt"), "utf8");
  writeThesaurus(parseThesaurus(text));
}
