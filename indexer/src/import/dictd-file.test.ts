import { expect, test } from "vitest";

import { readDictdEntries, splitDictdEntries } from "./dictd-file";

test("returns entries in file order, by byte offset", () => {
  const content = Buffer.from("été\nbe\n");
  expect(splitDictdEntries("be\tG\tD\nete\tA\tG\n", content)).toEqual(["été\n", "be\n"]);
});

test("decodes offsets of several base64 digits", () => {
  const content = Buffer.from(`${" ".repeat(65)}go`);
  expect(splitDictdEntries("go\tBB\tC\n", content)).toEqual(["go"]);
});

test("returns an entry with several headwords once", () => {
  expect(splitDictdEntries("color\tA\tD\ncolour\tA\tD\n", Buffer.from("hue"))).toEqual(["hue"]);
});

test("skips the database's metadata entries", () => {
  expect(splitDictdEntries("00databaseinfo\tA\tE\n", Buffer.from("info"))).toEqual([]);
});

test("names the package of a missing file", () => {
  expect(() => readDictdEntries(import.meta.dirname, "gcide")).toThrow("unpack dict-gcide");
});
