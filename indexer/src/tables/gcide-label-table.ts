import path from "node:path";

import type { PartOfSpeech } from "@akin/contract";

import type { UsageLabel } from "./dictionary-table";
import { DATA_DIRECTORY, readCompressedTable, type TableRow } from "./table-file";

export const GCIDE_LABEL_TABLE_PATH = path.join(DATA_DIRECTORY, "labels", "gcide.tsv.br");

/** How many of the GCIDE senses of one term and part of speech carry `label`. */
export interface GcideLabel {
  /** Lowercase. */
  term: string;
  pos: PartOfSpeech;
  label: UsageLabel;
  labelledSenseCount: number;
  senseCount: number;
}

export function encodeGcideLabel(record: GcideLabel): TableRow {
  const { term, pos, label, labelledSenseCount, senseCount } = record;
  return [term, pos, label, String(labelledSenseCount), String(senseCount)];
}

export function readGcideLabels(): GcideLabel[] {
  return readCompressedTable(GCIDE_LABEL_TABLE_PATH).map(
    ([term, pos, label, labelledSenseCount, senseCount]) => ({
      term,
      pos: pos as PartOfSpeech,
      label: label as UsageLabel,
      labelledSenseCount: Number(labelledSenseCount),
      senseCount: Number(senseCount),
    })
  );
}
