import { Presets, SingleBar } from "cli-progress";

import { auditActiveCorrections } from "../corrections/audit-corrections";
import { withDatabase } from "../database/database";
import { formatCorrections } from "../editor/format-corrections";
import { loadIndex } from "./load-index";

async function printInapplicableCorrections(databaseUrl: string): Promise<void> {
  const { inapplicableCorrections } = await withDatabase(databaseUrl, auditActiveCorrections);
  if (inapplicableCorrections.length > 0) {
    console.warn("These corrections are kept, but do not apply to the new index:");
    console.warn(formatCorrections(inapplicableCorrections));
  }
}

/** `loadIndex` for a terminal: shows a progress bar, then the corrections that no longer apply. */
export async function loadIndexWithProgress(
  databaseUrl: string,
  indexDirectory: string
): Promise<void> {
  const progressBar = new SingleBar(
    { format: "Loading the index {bar} {percentage}%", noTTYOutput: true, linewrap: true },
    Presets.shades_classic
  );
  progressBar.start(1, 0);
  const version = await loadIndex(databaseUrl, indexDirectory, (loadedRowCount, totalRowCount) =>
    progressBar.update(loadedRowCount / totalRowCount)
  ).finally(() => progressBar.stop());
  console.log(`Loaded index ${version}.`);
  await printInapplicableCorrections(databaseUrl);
}
