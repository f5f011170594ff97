import { expect, test } from "vitest";

import { createTokenizer, splitSentences } from "./tokenizer";

test("lowercases words", () => {
  expect(createTokenizer("de")("Die Häuser")).toEqual(["die", "häuser"]);
});

test("drops numbers and punctuation", () => {
  expect(createTokenizer("de")("nur 3, bitte!")).toEqual(["nur", "bitte"]);
});

test("separates an elided article from its noun", () => {
  expect(createTokenizer("fr")("l’eau")).toEqual(["l", "eau"]);
});

test("lowercases the Turkish dotless I", () => {
  expect(createTokenizer("tr")("Işık")).toEqual(["ışık"]);
});

test("segments Japanese, which has no spaces", () => {
  expect(createTokenizer("ja")("水を飲む。")).toEqual(["水", "を", "飲む"]);
});

test("splits sentences at terminal punctuation", () => {
  expect(splitSentences("Stop! Who is there? A friend.")).toHaveLength(3);
});

test("does not split before a lowercase word", () => {
  expect(splitSentences("Bring food, e.g. bread.")).toHaveLength(1);
});
