import { expect, test } from "vitest";

import { parsePlainEntry, parseTranslationListEntry } from "./plain-entry";

test("returns one sense for each numbered line", () => {
  expect(parsePlainEntry("light /lait/ <v>\n1. allumer, enflammer\n2. éclairer\n")).toEqual([
    { headwords: ["light"], pos: "verb", labels: [], translations: ["allumer", "enflammer"] },
    { headwords: ["light"], pos: "verb", labels: [], translations: ["éclairer"] },
  ]);
});

test("skips indented lines", () => {
  const senses = parsePlainEntry(
    'king\nkaralius\n      "Long live the king."\n   See also: {Rex}\n'
  );
  expect(senses.map((sense) => sense.translations)).toEqual([["karalius"]]);
});

test("gives a leading label to the sense", () => {
  expect(parsePlainEntry("buck\n [hovor] dolar\n")).toMatchObject([
    { labels: ["colloquial"], translations: ["dolar"] },
  ]);
});

test("joins the lines of a translation list into one sense", () => {
  expect(parseTranslationListEntry("upshot\n1. eredmény\n2. kimenetel\n")).toMatchObject([
    { translations: ["eredmény", "kimenetel"] },
  ]);
});
