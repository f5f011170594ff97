import { createHash } from "node:crypto";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const REPOSITORY_DIRECTORY = path.join(import.meta.dirname, "../..");
const SOURCE_DIRECTORIES = ["contract/src", "indexer/src", "indexer/data"];
const IRRELEVANT_FILE = /\.test\.ts$|\.md$/;

function listSourceFiles(directory: string): string[] {
  return readdirSync(path.join(REPOSITORY_DIRECTORY, directory), {
    recursive: true,
    withFileTypes: true,
  })
    .filter((file) => file.isFile() && !IRRELEVANT_FILE.test(file.name))
    .map((file) => path.join(file.parentPath, file.name))
    .sort();
}

/** Hashes the code, the data and the dependency list, which pins the data packages exactly. */
export function computeSourceFingerprint(): string {
  const hash = createHash("sha256");
  const packageFile = path.join(REPOSITORY_DIRECTORY, "indexer/package.json");
  for (const filePath of [packageFile, ...SOURCE_DIRECTORIES.flatMap(listSourceFiles)]) {
    hash.update(readFileSync(filePath));
  }
  return hash.digest("hex").slice(0, 16);
}
