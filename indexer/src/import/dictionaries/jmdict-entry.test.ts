import { expect, test } from "vitest";

import { isCommonJmdictEntry, parseJmdictEntry } from "./jmdict-entry";

const HEADER = " [ichi1]  避ける /sakeru/,  [ichi1] さける /sakeru/";
const NOUN = "(noun (common) (futsuumeishi))";

test("uses the first spelling as the headword", () => {
  expect(parseJmdictEntry(`${HEADER}\n(Ichidan verb)\nto avoid, to avert\n`)).toEqual([
    { headwords: ["避ける"], pos: "verb", labels: [], translations: ["to avoid", "to avert"] },
  ]);
});

test("uses the kana spelling where a note says that it is usual", () => {
  const entry = `${HEADER}\n${NOUN}\n\n         Note: word usually written using kana alonesplit\n`;
  expect(parseJmdictEntry(entry)).toMatchObject([
    { headwords: ["さける"], translations: ["split"] },
  ]);
});

test("separates a label from the translation that is joined to it", () => {
  expect(parseJmdictEntry(`${HEADER}\n${NOUN}\n\n         Note: slangescape\n`)).toMatchObject([
    { labels: ["slang"], translations: ["escape"] },
  ]);
});

test("a sense without grammar lines inherits the part of speech", () => {
  const senses = parseJmdictEntry(`${HEADER}\n1. ${NOUN}\nhusband\n2. groom\n`);
  expect(senses.map((sense) => sense.pos)).toEqual(["noun", "noun"]);
});

test("has no part of speech where the grammar lines conflict", () => {
  const entry = `${HEADER}\n(adverb (fukushi))\n ${NOUN}\ntoday\n`;
  expect(parseJmdictEntry(entry)[0].pos).toBeNull();
});

test.each([
  [HEADER, true],
  [" [news2] 修整 /shusei/", false],
])("isCommonJmdictEntry of the header %s is %s", (header, expected) => {
  expect(isCommonJmdictEntry(`${header}\nword\n`)).toBe(expected);
});
