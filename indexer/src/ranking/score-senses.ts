import type { SenseLink } from "../senses/sense-profiles";
import type { SenseSeed } from "../senses/sense-seeds";
import type { Candidate } from "./candidates";
import type { HeadwordAnalysis } from "./headword-analyzer";
import { type Network, OUTPUT_COUNT, OUTPUTS, predictRows } from "./network";

/** A candidate in one sense, with the ranker's predictions. */
export interface ScoredCandidate {
  candidate: Candidate;
  link: SenseLink;
  /** True if WordNet or the register lexicon gives the candidate as a synonym in this sense. */
  isListed: boolean;
  /** The predicted share of people who accept the candidate as a replacement. */
  acceptance: number;
  /** The predicted share of people who think of the candidate as a replacement. */
  recall: number;
  /** Orders the candidates of a sense: how readily it comes to mind, and how well it fits. */
  fit: number;
}

export interface ScoredSense {
  seed: SenseSeed;
  probability: number;
  /** Unordered. */
  candidates: ScoredCandidate[];
}

const ACCEPTANCE_EXPONENT = 0.3;

function isListedSynonym(candidate: Candidate, link: SenseLink, seed: SenseSeed): boolean {
  return (
    link.isEquivalent ||
    (link.relation === "same" && !seed.isBorrowed) ||
    // The lexicon does not say in which sense the headword is the plain equivalent.
    (candidate.isMarkedEquivalent && link.isLikeliestSense)
  );
}

export function scoreSenses(analysis: HeadwordAnalysis, network: Network): ScoredSense[] {
  const predictions = predictRows(network, analysis.features);
  const senses = analysis.profiles.map(({ seed, probability }): ScoredSense => ({
    seed,
    probability,
    candidates: [],
  }));
  analysis.rows.forEach(({ senseIndex, candidateIndex }, row) => {
    const recall = predictions[row * OUTPUT_COUNT + OUTPUTS.recall];
    const acceptance = predictions[row * OUTPUT_COUNT + OUTPUTS.acceptance];
    const candidate = analysis.candidates[candidateIndex];
    const { seed, links } = analysis.profiles[senseIndex];
    senses[senseIndex].candidates.push({
      candidate,
      link: links[candidateIndex],
      isListed: isListedSynonym(candidate, links[candidateIndex], seed),
      acceptance,
      recall,
      fit: recall ** (1 - ACCEPTANCE_EXPONENT) * acceptance ** ACCEPTANCE_EXPONENT,
    });
  });
  return senses;
}
