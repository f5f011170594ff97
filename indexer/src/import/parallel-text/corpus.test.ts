import { expect, test } from "vitest";

import { buildCorpus } from "./corpus";
import type { SegmentPair } from "./segment-pair";
import { createTokenizer } from "./tokenizer";

function buildFrenchCorpus(...segments: SegmentPair[]) {
  return buildCorpus(segments, createTokenizer("en"), createTokenizer("fr"));
}

test("pairs the sentences of a segment", () => {
  expect(buildFrenchCorpus({ english: "Stop. Listen.", foreign: "Arrête. Écoute." })).toEqual([
    { english: ["stop"], foreign: ["arrête"] },
    { english: ["listen"], foreign: ["écoute"] },
  ]);
});

test("keeps a segment whole where the sentence counts differ", () => {
  expect(buildFrenchCorpus({ english: "Stop. Listen.", foreign: "Arrête, écoute." })).toEqual([
    { english: ["stop", "listen"], foreign: ["arrête", "écoute"] },
  ]);
});

test("keeps one translation of a repeated English sentence", () => {
  const corpus = buildFrenchCorpus(
    { english: "Run!", foreign: "Cours !" },
    { english: "run", foreign: "courez" }
  );
  expect(corpus).toHaveLength(1);
});

test("drops a translation that is mostly English", () => {
  expect(buildFrenchCorpus({ english: "Open the door", foreign: "Open the gate" })).toEqual([]);
});

test("drops a pair of very different lengths", () => {
  expect(buildFrenchCorpus({ english: "Yes", foreign: "Il faut que tu partes" })).toEqual([]);
});
