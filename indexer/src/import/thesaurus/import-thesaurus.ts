import { getQueryError } from "@akin/contract";

import { writeThesaurus } from "../../tables/thesaurus-table";
import { readPackageFile } from "../package-file";

function isCommonTerm(term: string): boolean {
  return getQueryError(term) === null && term === term.toLowerCase();
}

/** Returns the linked pairs. Each line of the Moby Thesaurus is a root term and its related terms. */
function parseThesaurus(text: string): [string, string][] {
  return text.split(/\r?\n/).flatMap((line) => {
    const [rootTerm, ...terms] = line.split(",");
    const relatedTerms = isCommonTerm(rootTerm) ? terms.filter(isCommonTerm) : [];
    return relatedTerms
      .filter((term) => term !== rootTerm)
      .map((term): [string, string] => [rootTerm, term]);
  });
}

export function importThesaurus(packageDirectory: string): void {
  const text = readPackageFile(packageDirectory, "moby", "moby/words.txt").toString();
  writeThesaurus(parseThesaurus(text));
}
