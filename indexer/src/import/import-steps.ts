import { importDictionaries } from "./dictionaries/import-dictionaries";
import { importGcideLabels } from "./gcide/import-gcide-labels";

/** Regenerates tables in indexer/data from the Debian packages unpacked in `packageDirectory`. */
export type ImportStep = (packageDirectory: string) => void | Promise<void>;

/** In execution order: a step may read the tables of the steps before it. */
export const IMPORT_STEPS: Record<string, ImportStep> = {
  dictionaries: importDictionaries,
  labels: importGcideLabels,
};
