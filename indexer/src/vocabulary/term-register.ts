import type { Register } from "@akin/contract";

import type { UsageLabel } from "../tables/dictionary-table";
import type { GcideLabel } from "../tables/gcide-label-table";
import { computeSum } from "../utils/collections";
import type { SourceTerm, SourceTerms } from "./source-terms";
import type { Entry, Vocabulary } from "./vocabulary";

const LABELS_BY_REGISTER: [Register, UsageLabel[]][] = [
  ["slang", ["slang", "vulgar"]],
  ["familiar", ["colloquial", "slang"]],
  ["literary", ["formal", "literary", "archaic"]],
];

/** A label on a translation is this much evidence, against 1 for a label on the term itself. */
const FOREIGN_LABEL_WEIGHT = 0.7;
/** The share of a term's dictionary senses that must carry a label for the term to take it. */
const MIN_LABELLED_SHARE = 0.22;
/** A word this many Zipf units more frequent in speech than in writing is conversational. */
const MIN_SPOKEN_EXCESS = 1.7;
/** The written frequency list is unreliable below this. */
const MIN_WRITTEN_ZIPF = 1.5;
/** A word that GCIDE marked as archaic in 1913 has come back into use if it is this frequent. */
const REVIVED_ZIPF = 2.5;

function findDictionaryRegister(term: SourceTerm): Register | undefined {
  return LABELS_BY_REGISTER.find(([, labels]) => {
    const labelledCount = computeSum(
      labels.map(
        (label) =>
          (term.directLabelCounts[label] ?? 0) +
          FOREIGN_LABEL_WEIGHT * (term.foreignLabelCounts[label] ?? 0)
      )
    );
    return labelledCount >= Math.max(1, MIN_LABELLED_SHARE * term.senseCount);
  })?.[0];
}

function isConversational({ words, spokenZipf, writtenZipf }: Entry): boolean {
  return (
    words.length === 1 && spokenZipf - Math.max(MIN_WRITTEN_ZIPF, writtenZipf) >= MIN_SPOKEN_EXCESS
  );
}

/** Sets the register that each entry has in the senses for which no source says otherwise. */
export function assignTermRegisters(
  vocabulary: Vocabulary,
  sourceTerms: SourceTerms,
  gcideLabels: GcideLabel[]
): void {
  for (const { term, pos, label, labelledSenseCount, senseCount } of gcideLabels) {
    const entry = vocabulary.findEntries(term).find((termEntry) => termEntry.pos === pos);
    const isLiterary =
      (label === "literary" || label === "archaic") && labelledSenseCount === senseCount;
    if (entry && isLiterary && Math.max(entry.spokenZipf, entry.writtenZipf) < REVIVED_ZIPF) {
      entry.register = "literary";
    }
  }
  for (const entry of vocabulary.entries) {
    const term = sourceTerms.termsByText.get(entry.term);
    entry.register =
      (term && findDictionaryRegister(term)) ??
      (isConversational(entry) ? "familiar" : entry.register);
  }
}
