import { expect, test } from "vitest";

import type { Dictionary } from "../../tables/dictionary-table";
import { cleanEntry } from "./clean-entry";
import type { RawSense } from "./raw-sense";

const FROM_ENGLISH: Dictionary = { name: "eng-deu", language: "de", direction: "from-english" };
const TO_ENGLISH: Dictionary = { name: "deu-eng", language: "de", direction: "to-english" };

function createSense(headword: string, translations: string[]): RawSense {
  return { pos: null, headwords: [headword], labels: [], translations };
}

test("gives a sense's labels to its headword only", () => {
  const sense: RawSense = { ...createSense("Knete", ["dough [coll.]"]), labels: ["slang"] };
  expect(cleanEntry([sense], TO_ENGLISH)).toEqual([
    {
      pos: null,
      senseIndex: 0,
      english: [{ text: "dough", labels: ["colloquial"] }],
      foreign: [{ text: "Knete", labels: ["slang"] }],
    },
  ]);
});

test("makes a sense with an infinitive a verb", () => {
  expect(cleanEntry([createSense("to run", ["laufen"])], FROM_ENGLISH)[0].pos).toBe("verb");
});

test("lists terms that clean to the same text once", () => {
  const [sense] = cleanEntry([createSense("sehen", ["to see sb.", "to see sth."])], TO_ENGLISH);
  expect(sense.english).toEqual([{ text: "see", labels: [] }]);
});

test("drops a sense without a valid term", () => {
  expect(cleanEntry([createSense("one", ["1"])], FROM_ENGLISH)).toEqual([]);
});

test("keeps the index of a sense that follows a dropped one", () => {
  const senses = cleanEntry([createSense("one", ["1"]), createSense("one", ["man"])], FROM_ENGLISH);
  expect(senses.map((sense) => sense.senseIndex)).toEqual([1]);
});

test("adds the complement of be as a sense without a part of speech", () => {
  expect(
    cleanEntry([createSense("to be under the weather", ["kränkeln"])], FROM_ENGLISH)
  ).toMatchObject([
    { pos: "verb", english: [{ text: "be under the weather" }] },
    { pos: null, english: [{ text: "under the weather" }] },
  ]);
});
