import { expect, test } from "vitest";

import type { Reading } from "../../lexicon/lemmatizer";
import { createEnglishTokenizer } from "./english-tokenizer";

const tokenize = createEnglishTokenizer(
  new Map<string, Reading[]>([
    ["hopes", [{ lemma: "hope", pos: "noun", tagCount: 10 }]],
    ["gave up", [{ lemma: "give up", pos: "verb", tagCount: 10 }]],
    ["went to", [{ lemma: "go to", pos: "verb", tagCount: 10 }]],
    ["light on", [{ lemma: "light on", pos: "verb", tagCount: 0 }]],
    [
      "building",
      [
        { lemma: "build", pos: "verb", tagCount: 140 },
        { lemma: "building", pos: "noun", tagCount: 50 },
      ],
    ],
  ])
);

test("reduces a word to its lemma", () => {
  expect(tokenize("Hopes")).toEqual(["hope"]);
});

test("joins an inflected phrasal verb into one token", () => {
  expect(tokenize("She gave up")).toEqual(["she", "give up"]);
});

test("does not join a free combination", () => {
  expect(tokenize("went to")).toEqual(["went", "to"]);
});

test("does not read a phrasal verb after a determiner", () => {
  expect(tokenize("the light on")).toEqual(["the", "light", "on"]);
});

test("prefers a common noun to a rare inflection of a more common verb", () => {
  expect(tokenize("building")).toEqual(["building"]);
});
