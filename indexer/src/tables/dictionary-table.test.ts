import { existsSync } from "node:fs";

import { getQueryError } from "@akin/contract";
import { expect, test } from "vitest";

import {
  decodeSense,
  DICTIONARIES,
  type DictionarySense,
  encodeSense,
  getDictionaryPath,
  readDictionary,
} from "./dictionary-table";

test("decoding an encoded sense returns it", () => {
  const sense: DictionarySense = {
    pos: null,
    senseIndex: 2,
    english: [
      { text: "quid", labels: ["british", "slang"] },
      { text: "pound", labels: [] },
    ],
    foreign: [{ text: "Pfund", labels: [] }],
  };
  expect(decodeSense(encodeSense(sense))).toEqual(sense);
});

test("every dictionary has a table", () => {
  expect(DICTIONARIES.filter(({ name }) => !existsSync(getDictionaryPath(name)))).toEqual([]);
});

test("every English term of a table is a valid query", () => {
  const terms = readDictionary("eng-pol").flatMap((sense) => sense.english);
  expect(terms.filter(({ text }) => getQueryError(text) !== null)).toEqual([]);
});
