import { expect, test } from "vitest";

import { selectExamples, type ExampleCandidate } from "./select-examples";

function createCandidate(
  sentence: string,
  changes: Partial<ExampleCandidate> = {}
): ExampleCandidate {
  const highlight = { start: 0, end: 1 };
  return {
    sentence,
    highlight,
    synsetId: 1,
    isIllustrated: true,
    tagCount: 0,
    isComplete: true,
    wordCount: 9,
    ...changes,
  };
}

function selectSentences(...candidates: ExampleCandidate[]): string[] {
  return selectExamples(candidates).map(({ sentence }) => sentence);
}

const UNKNOWN_SENSE = { isIllustrated: false, tagCount: null, synsetId: 9 };

test("puts a complete sentence before a phrase, even one of a known sense", () => {
  const phrase = createCandidate("phrase", { isComplete: false, tagCount: 500 });
  expect(selectSentences(phrase, createCandidate("sentence", UNKNOWN_SENSE))).toEqual([
    "sentence",
    "phrase",
  ]);
});

test("puts a known sense before an unknown one", () => {
  expect(
    selectSentences(createCandidate("unknown", UNKNOWN_SENSE), createCandidate("known"))
  ).toEqual(["known", "unknown"]);
});

test("puts the most used sense first", () => {
  const common = createCandidate("common", { synsetId: 2, tagCount: 40 });
  expect(selectSentences(createCandidate("rare"), common)).toEqual(["common", "rare"]);
});

test("shows each sense before it repeats one", () => {
  const sentences = selectSentences(
    createCandidate("common", { tagCount: 40 }),
    createCandidate("common again", { tagCount: 40 }),
    createCandidate("rare", { synsetId: 2 })
  );
  expect(sentences).toEqual(["common", "rare", "common again"]);
});

test("prefers a readable length", () => {
  expect(
    selectSentences(createCandidate("long", { wordCount: 40 }), createCandidate("short"))
  ).toEqual(["short", "long"]);
});

test("shows a repeated sentence once", () => {
  expect(selectSentences(createCandidate("same"), createCandidate("same"))).toEqual(["same"]);
});

test("returns five examples at most", () => {
  expect(selectExamples([..."abcdefg"].map((sentence) => createCandidate(sentence)))).toHaveLength(
    5
  );
});
