import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

/** Reads `relativePath`, a file of the package `packageName`, from `packageDirectory`. */
export function readPackageFile(
  packageDirectory: string,
  packageName: string,
  relativePath: string
): Buffer {
  const filePath = path.join(packageDirectory, relativePath);
  if (!existsSync(filePath)) {
    throw new Error(`${filePath} does not exist: unpack ${packageName} into ${packageDirectory}`);
  }
  return readFileSync(filePath);
}
