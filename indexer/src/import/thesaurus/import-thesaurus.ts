import { readFileSync } from "node:fs";
import path from "node:path";

import { getQueryError } from "@akin/contract";

import { writeThesaurus } from "../../tables/thesaurus-table";

function isCommonTerm(term: string): boolean {
  return getQueryError(term) === null && term === term.toLowerCase();
}

/** Returns the linked pairs. Each line of the Moby Thesaurus is a root term and its related terms. */
export function parseThesaurus(text: string): [string, string][] {
  return text.split(/\r?\n/).flatMap((line) => {
    const [rootTerm, ...terms] = line.split(",");
    const relatedTerms = isCommonTerm(rootTerm) ? terms.filter(isCommonTerm) : [];
    return relatedTerms
      .filter((term) => term !== rootTerm)
      .map((term): [string, string] => [rootTerm, term]);
  });
}

export function importThesaurus(packagesDirectory: string): void {
  const text = readFileSync(path.join(packagesDirectory, "moby", "words.txt"), "utf8");
  writeThesaurus(parseThesaurus(text));
}
