import {
  encodeGcideLabel,
  GCIDE_LABEL_TABLE_PATH,
  type GcideLabel,
} from "../../tables/gcide-label-table";
import { writeCompressedTable } from "../../tables/table-file";
import { readDictdEntries } from "../dictd-file";
import { mergeLabels } from "../usage-labels";
import { type GcideEntry, parseGcideEntry } from "./gcide-entry";

/** Counts the senses that carry each label, over all `entries` of a term and part of speech. */
export function countLabelledSenses(entries: GcideEntry[]): GcideLabel[] {
  const mergedEntries = new Map<string, GcideEntry>();
  for (const entry of entries) {
    const key = `${entry.term}\t${entry.pos}`;
    const previousLabels = mergedEntries.get(key)?.senseLabels ?? [];
    mergedEntries.set(key, { ...entry, senseLabels: [...previousLabels, ...entry.senseLabels] });
  }
  return [...mergedEntries.values()].flatMap(({ term, pos, senseLabels }) =>
    mergeLabels(...senseLabels).map((label) => ({
      term,
      pos,
      label,
      labelledSenseCount: senseLabels.filter((labels) => labels.includes(label)).length,
      senseCount: senseLabels.length,
    }))
  );
}

export function importGcideLabels(packageDirectory: string): void {
  const entries = readDictdEntries(packageDirectory, "gcide").map(parseGcideEntry);
  const labels = countLabelledSenses(entries.filter((entry) => entry !== null));
  writeCompressedTable(GCIDE_LABEL_TABLE_PATH, labels.map(encodeGcideLabel));
  console.log(`  gcide: ${labels.length} labels`);
}
