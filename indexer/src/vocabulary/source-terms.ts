import type { Reading } from "../lexicon/lemmatizer";
import type { UsageLabel } from "../tables/dictionary-table";

export type LabelCounts = Partial<Record<UsageLabel, number>>;

/** An English term of the dictionaries or the parallel text, shared by all of its occurrences. */
export interface SourceTerm {
  id: number;
  text: string;
  readings: Reading[];
  /** The number of dictionary senses that list the term. */
  senseCount: number;
  /** The number of those in which the term itself carries each label. */
  directLabelCounts: LabelCounts;
  /** The number of those in which its first translation carries each label. */
  foreignLabelCounts: LabelCounts;
}

export class SourceTerms {
  readonly termsByText = new Map<string, SourceTerm>();

  constructor(private readonly readingsByForm: Map<string, Reading[]>) {}

  findOrAddTerm(text: string): SourceTerm {
    let term = this.termsByText.get(text);
    if (!term) {
      term = {
        id: this.termsByText.size,
        text,
        readings: this.readingsByForm.get(text) ?? [],
        senseCount: 0,
        directLabelCounts: {},
        foreignLabelCounts: {},
      };
      this.termsByText.set(text, term);
    }
    return term;
  }
}

export function countLabels(counts: LabelCounts, labels: UsageLabel[]): void {
  for (const label of labels) {
    counts[label] = (counts[label] ?? 0) + 1;
  }
}
