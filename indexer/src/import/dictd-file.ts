import { gunzipSync } from "node:zlib";

import { readPackageFile } from "./package-file";

const BASE64_DIGITS = "ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/";
const METADATA_HEADWORD = /^00-?database/;

function decodeNumber(digits: string): number {
  return Array.from(digits).reduce((value, digit) => value * 64 + BASE64_DIGITS.indexOf(digit), 0);
}

/** Returns each entry of `content` that the dictd `index` points to, once, in file order. */
export function splitDictdEntries(index: string, content: Buffer): string[] {
  const lengthsByOffset = new Map<number, number>();
  for (const line of index.split("\n")) {
    const [headword, offset, length] = line.split("\t");
    if (length !== undefined && !METADATA_HEADWORD.test(headword)) {
      lengthsByOffset.set(decodeNumber(offset), decodeNumber(length));
    }
  }
  return [...lengthsByOffset]
    .sort(([firstOffset], [secondOffset]) => firstOffset - secondOffset)
    .map(([offset, length]) => content.toString("utf8", offset, offset + length));
}

/** Reads the entries of the dictd database `databaseName`, such as "freedict-eng-fra". */
export function readDictdEntries(packageDirectory: string, databaseName: string): string[] {
  const packageName = `dict-${databaseName}`;
  const basePath = `usr/share/dictd/${databaseName}`;
  const index = readPackageFile(packageDirectory, packageName, `${basePath}.index`);
  const content = readPackageFile(packageDirectory, packageName, `${basePath}.dict.dz`);
  return splitDictdEntries(index.toString("utf8"), gunzipSync(content));
}
