import type { PartOfSpeech } from "@akin/contract";
import { expect, test } from "vitest";

import { cleanEnglishTerm, getCopulaComplement } from "./english-terms";

function cleanToTexts(rawTerm: string, pos: PartOfSpeech | null = null): string[] {
  return cleanEnglishTerm(rawTerm, pos).map((term) => term.text);
}

test.each([
  ["to dispose of sth.", "dispose of"],
  ["to get rid of sb./sth.", "get rid of"],
  ["to cast off <> sb./sth.", "cast off"],
  ["to take sth. into account", "take into account"],
  ["to prevent sb. from doing sth.", "prevent from"],
  ["to keep a tight rein on sy", "keep a tight rein on"],
  ["to look after someone", "look after"],
])("removes the placeholders of %s", (rawTerm, expectedText) => {
  expect(cleanToTexts(rawTerm)).toEqual([expectedText]);
});

test("generalizes a possessive placeholder", () => {
  expect(cleanToTexts("to pull sb.’s leg")).toEqual(["pull one's leg"]);
});

test("keeps a pronoun that is not the object of a verb", () => {
  expect(cleanToTexts("really something")).toEqual(["really something"]);
});

test("reports the infinitive marker", () => {
  expect(cleanEnglishTerm("to run", null)).toEqual([{ text: "run", isInfinitive: true }]);
});

test("keeps the preposition to before a determiner", () => {
  expect(cleanToTexts("to the nines")).toEqual(["to the nines"]);
});

test("keeps the preposition to in an adverb", () => {
  expect(cleanToTexts("to boot", "adv")).toEqual(["to boot"]);
});

test("expands alternative verbs", () => {
  expect(cleanToTexts("to have/take a look")).toEqual(["have a look", "take a look"]);
});

test("splits alternative infinitives at a spaced slash", () => {
  expect(cleanToTexts("to nod off / to doze")).toEqual(["nod off", "doze"]);
});

test("removes an optional part", () => {
  expect(cleanToTexts("(postal) money order")).toEqual(["money order"]);
});

test("removes an abbreviation between slashes", () => {
  expect(cleanToTexts("money order /MO/")).toEqual(["money order"]);
});

test("removes the article of a noun phrase", () => {
  expect(cleanToTexts("a piece of cake")).toEqual(["piece of cake"]);
});

test("keeps the article of a fixed expression", () => {
  expect(cleanToTexts("the other day")).toEqual(["the other day"]);
});

test("keeps letter case", () => {
  expect(cleanToTexts("Dutch courage")).toEqual(["Dutch courage"]);
});

test.each(["MP3 player", "xeno-", "cups etc", "слово", "one two three four five six seven eight"])(
  "rejects %s",
  (rawTerm) => {
    expect(cleanToTexts(rawTerm)).toEqual([]);
  }
);

test.each([
  ["be under the weather", "under the weather"],
  ["be a piece of cake", "piece of cake"],
  ["be over", null],
  ["be afraid of", null],
  ["give up hope", null],
])("the copula complement of %s is %s", (term, expectedComplement) => {
  expect(getCopulaComplement(term)).toBe(expectedComplement);
});
