import type { TermClass } from "./direct-links";
import type { LanguageEvidence } from "./language-evidence";
import { getAlignmentShare } from "./parallel-text-evidence";

export interface Candidate {
  foreign: string;
  /** The classes in which the sources give the translation. */
  termClasses: TermClass[];
  directWeights: number[];
  registerFactors: number[];
  triangulationSupport: number;
}

/** The least alignment share at which the parallel text alone proposes a translation. */
const MIN_ALIGNMENT_SHARE = 0.4;

function addCandidate(
  candidates: Candidate[],
  foreign: string,
  termClass: TermClass | null
): Candidate {
  let candidate = candidates.find((other) => other.foreign === foreign);
  if (candidate === undefined) {
    candidate = {
      foreign,
      termClasses: [],
      directWeights: [],
      registerFactors: [],
      triangulationSupport: 0,
    };
    candidates.push(candidate);
  }
  if (termClass !== null) {
    candidate.termClasses.push(termClass);
  }
  return candidate;
}

/** Returns the dictionary words that the parallel text regularly uses for `key`. */
function findAlignedWords(key: string, evidence: LanguageEvidence): string[] {
  const alignments = evidence.parallelText.alignmentsByKey.get(key);
  // Japanese has no spaces, so its aligned words are fragments.
  if (alignments === undefined || evidence.language === "ja") {
    return [];
  }
  return alignments
    .map(({ foreign }) => foreign)
    .filter((foreign) => foreign !== key && evidence.foreignTerms.has(foreign))
    .filter((foreign) => getAlignmentShare(alignments, foreign) >= MIN_ALIGNMENT_SHARE);
}

/** The Czech dictionary lists feminine and neuter adjectives beside the masculine lemma. */
function removeCzechGenderForms(candidates: Candidate[]): Candidate[] {
  return candidates.filter(({ foreign }) => {
    const lemma = foreign.replace(/[áé]$/, "ý");
    return lemma === foreign || !candidates.some((other) => other.foreign === lemma);
  });
}

/** Gathers the evidence for each translation of the English term with the translation key `key`. */
export function collectCandidates(key: string, evidence: LanguageEvidence): Candidate[] {
  const candidates: Candidate[] = [];
  for (const link of evidence.directLinks.get(key) ?? []) {
    const candidate = addCandidate(candidates, link.foreign, link.termClass);
    candidate.directWeights.push(link.weight);
    candidate.registerFactors.push(link.registerFactor);
  }
  for (const { foreign, termClass, support } of evidence.triangulations.get(key) ?? []) {
    addCandidate(candidates, foreign, termClass).triangulationSupport += support;
  }
  // Alignments often link an adjacent word, so they are used only if there is no other candidate.
  if (candidates.length === 0) {
    return findAlignedWords(key, evidence).map((word) => addCandidate(candidates, word, null));
  }
  return evidence.language === "cs" ? removeCzechGenderForms(candidates) : candidates;
}
