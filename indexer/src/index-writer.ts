import { createHash } from "node:crypto";
import { closeSync, mkdirSync, openSync, rmSync, writeFileSync } from "node:fs";
import path from "node:path";

import {
  type ExampleRecord,
  type FormRecord,
  INDEX_FILE_NAMES,
  type Manifest,
  type SenseRecord,
  type TranslationRecord,
} from "@akin/contract/index-files";

export interface IndexRecords {
  forms: FormRecord[];
  senses: SenseRecord[];
  translations: TranslationRecord[];
  examples: ExampleRecord[];
}

const RECORDS_PER_WRITE = 5000;

/** Writes the record files, and then the manifest that marks the index as complete. */
export function writeIndex(
  outputDirectory: string,
  records: IndexRecords,
  sourceFingerprint: string
): Manifest {
  const manifestPath = path.join(outputDirectory, INDEX_FILE_NAMES.manifest);
  mkdirSync(outputDirectory, { recursive: true });
  rmSync(manifestPath, { force: true });
  const hash = createHash("sha256");

  function writeRecords(name: keyof IndexRecords): number {
    const file = openSync(path.join(outputDirectory, INDEX_FILE_NAMES[name]), "w");
    for (let start = 0; start < records[name].length; start += RECORDS_PER_WRITE) {
      const batch = records[name].slice(start, start + RECORDS_PER_WRITE);
      const text = batch.map((record) => `${JSON.stringify(record)}\n`).join("");
      hash.update(text);
      writeFileSync(file, text);
    }
    closeSync(file);
    return records[name].length;
  }

  const recordCounts = {
    forms: writeRecords("forms"),
    senses: writeRecords("senses"),
    translations: writeRecords("translations"),
    examples: writeRecords("examples"),
  };
  const manifest = { version: hash.digest("hex").slice(0, 16), sourceFingerprint, recordCounts };
  writeFileSync(manifestPath, `${JSON.stringify(manifest, null, 2)}\n`);
  return manifest;
}
