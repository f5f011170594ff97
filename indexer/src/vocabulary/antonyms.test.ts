import { expect, test } from "vitest";

import { findOppositePhrases } from "./antonyms";
import { Vocabulary } from "./vocabulary";

function findOpposites([word, antonym], [phrase, otherPhrase]) {
  const vocabulary = new Vocabulary();
  vocabulary.addEntry(word, "adj").antonyms.push(antonym);
  vocabulary.addEntry(otherPhrase, "noun");
  return findOppositePhrases(vocabulary, vocabulary.addEntry(phrase, "noun"));
}

test("phrases that differ in an opposite word are opposites", () => {
  expect(findOpposites(["high", "low"], ["high tide", "low tide"])).toEqual(["low tide"]);
});

test("phrases that differ in an opposite particle are not", () => {
  expect(findOpposites(["down", "up"], ["slow down", "slow up"])).toEqual([]);
});
