import { z } from "zod";

import { memoize } from "../utils/memoize";
import { readLexiconFile, splitTermList } from "./lexicon-file";

const categorySchema = z.enum(["slur", "profanity", "sense", "sensitive"]);

/** The model-labelled list of terms that the app must not offer, or offers only as slang. */
export class OffensiveTerms {
  private readonly slurs = new Set<string>();
  private readonly profanities = new Set<string>();
  private readonly sensitiveTerms = new Set<string>();
  private readonly demeaningContexts = new Map<string, string[]>();

  /** True if `term` or one of its words is a slur. */
  readonly isSlur = memoize((term: string) => hasTermOrWord(this.slurs, term));

  /** True if `term` or one of its words is a profanity. */
  readonly isProfanity = memoize((term: string) => hasTermOrWord(this.profanities, term));

  constructor(rows: string[][]) {
    for (const [term, category, contexts] of rows) {
      switch (categorySchema.parse(category)) {
        case "slur":
          this.slurs.add(term);
          break;
        case "profanity":
          this.profanities.add(term);
          break;
        case "sense":
          this.demeaningContexts.set(term, splitTermList(contexts));
          break;
        case "sensitive":
          this.sensitiveTerms.add(term);
          break;
      }
    }
  }

  isOffensive(term: string): boolean {
    return this.isSlur(term) || this.isProfanity(term);
  }

  /** True for a neutral name for a group of people or an intimate body part. */
  isSensitive(term: string): boolean {
    return this.sensitiveTerms.has(term);
  }

  /** True if `term` is an ordinary word that demeans when it stands for one of `contextTerms`. */
  isDemeaningFor(term: string, contextTerms: string[]): boolean {
    return (
      this.demeaningContexts.get(term)?.some((context) => contextTerms.includes(context)) ?? false
    );
  }
}

function hasTermOrWord(terms: Set<string>, term: string): boolean {
  return terms.has(term) || term.split(/[ -]/).some((word) => terms.has(word));
}

export function readOffensiveTerms(): OffensiveTerms {
  return new OffensiveTerms(readLexiconFile("offensive.tsv"));
}
