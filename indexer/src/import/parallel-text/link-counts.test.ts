import { expect, test } from "vitest";

import { countLinks } from "./link-counts";
import type { TokenizedPair } from "./segment-pair";

const REPETITION_COUNT = 20;

function createCorpus(...sentences: [string, string][]): TokenizedPair[] {
  const pairs = sentences.map(([english, foreign]) => ({
    english: english.split(" "),
    foreign: foreign.split(" "),
  }));
  return Array.from({ length: REPETITION_COUNT }, () => pairs).flat();
}

function getLinkedWords(corpus: TokenizedPair[], englishWord: string): string[] {
  return countLinks(corpus)
    .filter(({ english }) => english === englishWord)
    .map(({ foreign }) => foreign);
}

test("links words that occur together, against the word order", () => {
  const corpus = createCorpus(
    ["red house", "maison rouge"],
    ["red car", "voiture rouge"],
    ["blue house", "maison bleue"],
    ["house", "maison"],
    ["car", "voiture"]
  );
  expect(getLinkedWords(corpus, "red")).toEqual(["rouge"]);
});

test("uses the position where co-occurrence is ambiguous", () => {
  expect(getLinkedWords(createCorpus(["dogs bark", "hunde bellen"]), "bark")).toEqual(["bellen"]);
});

test("a rare inflection is linked through the stem of a common one", () => {
  const corpus = [
    ...createCorpus(["avoid", "vermeiden"], ["risk", "risiko"], ["always", "immer"]),
    { english: ["always", "avoid"], foreign: ["vermeidest", "stets"] },
  ];
  expect(getLinkedWords(corpus, "avoid")).toEqual(["vermeiden", "vermeidest"]);
});

test("counts each occurrence of a link", () => {
  expect(countLinks(createCorpus(["water", "eau"]))).toEqual([
    { english: "water", foreign: "eau", linkCount: REPETITION_COUNT },
  ]);
});
