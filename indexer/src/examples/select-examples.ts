import { EXAMPLE_LIMIT } from "@akin/contract";

import { findMaximum } from "../utils/collections";

export interface ExampleCandidate {
  sentence: string;
  highlight: { start: number; end: number };
  /** The synset that lists the sentence. */
  synsetId: number;
  /** True if the sentence illustrates the headword, whose sense is then that of `synsetId`. */
  isIllustrated: boolean;
  /** The tag count of the illustrated sense, or null if the sentence illustrates another term. */
  tagCount: number | null;
  isComplete: boolean;
  wordCount: number;
}

const IDEAL_WORD_COUNT = 9;
const COMPLETE_WEIGHT = 100;
const ILLUSTRATED_WEIGHT = 30;
const REPEATED_SENSE_PENALTY = 8;
const REPEATED_SYNSET_PENALTY = 4;
const LENGTH_PENALTY = 0.25;

function computeBaseScore({ isComplete, tagCount, wordCount }: ExampleCandidate): number {
  return (
    (isComplete ? COMPLETE_WEIGHT : 0) +
    (tagCount === null ? 0 : ILLUSTRATED_WEIGHT + Math.log1p(tagCount)) -
    LENGTH_PENALTY * Math.abs(wordCount - IDEAL_WORD_COUNT)
  );
}

function computeRepetitionPenalty(
  candidate: ExampleCandidate,
  selected: ExampleCandidate[]
): number {
  const sameSynsetExamples = selected.filter(({ synsetId }) => synsetId === candidate.synsetId);
  const sameSenseCount = candidate.isIllustrated
    ? sameSynsetExamples.filter(({ isIllustrated }) => isIllustrated).length
    : 0;
  return (
    sameSenseCount * REPEATED_SENSE_PENALTY + sameSynsetExamples.length * REPEATED_SYNSET_PENALTY
  );
}

/**
 * Returns the best distinct sentences among `candidates`: complete sentences before phrases, then
 * known senses, the most used first and each once before any repeats, then a readable length.
 */
export function selectExamples(candidates: ExampleCandidate[]): ExampleCandidate[] {
  const selected: ExampleCandidate[] = [];
  let remaining = candidates;
  while (selected.length < EXAMPLE_LIMIT && remaining.length > 0) {
    const best = findMaximum(
      remaining,
      (candidate) => computeBaseScore(candidate) - computeRepetitionPenalty(candidate, selected)
    )!;
    selected.push(best);
    remaining = remaining.filter(({ sentence }) => sentence !== best.sentence);
  }
  return selected;
}
