import { describe, expect, test } from "vitest";

import { buildReadingsByForm } from "../lexicon/lemmatizer";
import { readWordNet, type WordClass } from "../lexicon/wordnet";
import { buildExamples } from "./build-examples";

const wordNet = readWordNet();
const readingsByForm = buildReadingsByForm(wordNet);

interface SynsetOptions {
  /** The term whose first synset of class `pos` receives the sentence. */
  member?: string;
  pos?: WordClass;
  definition?: string;
}

function findFirstSynset(member: string, pos: WordClass) {
  return wordNet.sensesByLemma.get(member)!.find(({ synset }) => synset.pos === pos)!.synset;
}

/** Returns the example that `headword` gets if `sentence` is the only one in WordNet. */
function findExample(headword: string, sentence: string, options: SynsetOptions = {}) {
  const { member = "yesterday", pos = "noun", definition = "a test sense" } = options;
  const synset = findFirstSynset(member, pos);
  const records = buildExamples({
    wordNet: {
      ...wordNet,
      synsets: [{ ...synset, definition, pointers: [], examples: [sentence] }],
    },
    readingsByForm,
    headwords: [headword],
    isOffensive: (term) => term === "scoundrel",
  });
  return records.at(0)?.examples[0];
}

function findHighlight(
  headword: string,
  sentence: string,
  options?: SynsetOptions
): string | undefined {
  const example = findExample(headword, sentence, options);
  return example?.sentence.slice(example.highlight.start, example.highlight.end);
}

describe("words", () => {
  test.each([
    ["a regular inflection", "avoid", "she avoided the crowd", "avoided"],
    ["an irregular inflection", "mouse", "we heard mice in the attic", "mice"],
    ["a possessive", "teacher", "he took the teacher's chair", "teacher"],
    ["a word after removed text", "look", "it was a faraway (or distant) look", "look"],
    ["a verb after a subject pronoun", "leave", "she left the party", "left"],
    ["a modifier after a determiner", "left", "he raised his left hand", "left"],
  ])("highlights %s", (_, headword, sentence, expected) => {
    expect(findHighlight(headword, sentence)).toBe(expected);
  });

  test.each([
    ["saw", "we saw the parade"],
    ["see", "he sharpened the saw"],
    ["found", "they found a coin"],
    ["left", "she left the party"],
    ["be", "make the bed"],
    ["doe", "he does the dishes"],
    ["bill", "we invited Bill to dinner"],
    ["peace", "they are peace-loving citizens"],
  ])("does not find %s in: %s", (headword, sentence) => {
    expect(findExample(headword, sentence)).toBeUndefined();
  });

  test("the illustrated synset resolves an ambiguous form", () => {
    const options: SynsetOptions = { member: "found", pos: "verb" };
    expect(findHighlight("found", "they found a college", options)).toBe("found");
  });

  test("excludes a sentence that consists of the term alone", () => {
    expect(findExample("closed shop", "a closed shop")).toBeUndefined();
  });
});

describe("phrases", () => {
  test.each([
    ["an inflected phrasal verb", "give up", "she gave up at last", "gave up"],
    ["a phrasal verb around a pronoun", "give up", "she gave it up", "gave it up"],
    ["a plural compound", "school of thought", "two schools of thought met", "schools of thought"],
    ["an idiom with a possessive", "lose one's temper", "he lost his temper", "lost his temper"],
  ])("highlights %s", (_, headword, sentence, expected) => {
    expect(findHighlight(headword, sentence)).toBe(expected);
  });

  test("highlights an illustrated phrasal verb around its object", () => {
    const options: SynsetOptions = { member: "take in", pos: "verb" };
    expect(findHighlight("take in", "she took the skirt in", options)).toBe("took the skirt in");
  });

  test.each([
    ["run in", "it runs in the family"],
    ["carry up", "he carried the box up the stairs"],
    ["be still", "there are still a few left"],
    ["ice water", "she iced water glasses"],
    ["red tape", "it was red, tape and all"],
  ])("does not find %s in: %s", (headword, sentence) => {
    expect(findExample(headword, sentence)).toBeUndefined();
  });

  test("a word of the illustrated phrase gets no example from it", () => {
    expect(findExample("give", "she gave up", { member: "give up", pos: "verb" })).toBeUndefined();
  });
});

describe("synsetId", () => {
  const options: SynsetOptions = { member: "avoid", pos: "verb" };

  test("is set for the illustrated term", () => {
    const { id } = findFirstSynset("avoid", "verb");
    expect(findExample("avoid", "she avoids crowds", options)?.synsetId).toBe(id);
  });

  test("is null for another word of the sentence", () => {
    expect(findExample("crowd", "she avoids the crowd", options)?.synsetId).toBeNull();
  });
});

describe("the final period", () => {
  test.each([
    "we crossed the river",
    "the river is wide",
    "the storm flooded the river",
    "in spring, we fish in the river",
  ])("ends the sentence: %s", (sentence) => {
    expect(findExample("river", sentence)?.sentence).toMatch(/\.$/);
  });

  test.each([
    "a wide river",
    "a river that was dry",
    "cross the river",
    "a town flooded by the river",
  ])("does not end the phrase: %s", (sentence) => {
    expect(findExample("river", sentence)?.sentence).toMatch(/\w$/);
  });
});

describe("excluded sentences", () => {
  test.each([
    ["an inflection of an offensive term", "those scoundrels sat in the kitchen"],
    ["a stereotype in ordinary words", "a woman's place is in the kitchen"],
    ["a sensitive topic", "the terrorists hid in the kitchen"],
  ])("excludes a sentence with %s", (_, sentence) => {
    expect(findExample("kitchen", sentence)).toBeUndefined();
  });

  test("shows a sensitive topic in its own entry", () => {
    expect(findHighlight("terrorist", "the terrorists hid in the kitchen")).toBe("terrorists");
  });

  test.each(["have sexual intercourse with", "offensive term for a neighbor"])(
    "excludes the sentences of a synset defined as: %s",
    (definition) => {
      expect(findExample("kitchen", "they met in the kitchen", { definition })).toBeUndefined();
    }
  );
});
