import type { LexicalGraph } from "../evidence/lexical-graph";
import { distributeOverSenses } from "../senses/sense-distribution";
import { type SenseProfile, SenseProfiler } from "../senses/sense-profiles";
import { findMissingSeeds } from "../senses/missing-senses";
import { findSenseSeeds, type SenseSeed } from "../senses/sense-seeds";
import { assignSupport } from "../senses/sense-support";
import type { Entry } from "../vocabulary/vocabulary";
import { type Candidate, CandidateFinder } from "./candidates";
import { FEATURES, PAIR_FEATURES, SENSE_FEATURES } from "./features";

/** One input of the ranker: a candidate in a sense. */
export interface FeatureRow {
  senseIndex: number;
  candidateIndex: number;
}

export interface HeadwordAnalysis {
  headword: Entry;
  candidates: Candidate[];
  profiles: SenseProfile[];
  rows: FeatureRow[];
  /** `FEATURES.length` values for each of `rows`. */
  features: Float32Array;
}

/** A candidate is not scored for a sense that is much farther from it than another sense. */
const MIN_RELATIVE_CLOSENESS = 0.45;

function selectRows(profiles: SenseProfile[], candidateCount: number): FeatureRow[] {
  const rows: FeatureRow[] = [];
  for (let candidateIndex = 0; candidateIndex < candidateCount; candidateIndex++) {
    profiles.forEach(({ links }, senseIndex) => {
      const { relativeCloseness, relation, isEquivalent } = links[candidateIndex];
      const isPlausible =
        relativeCloseness >= MIN_RELATIVE_CLOSENESS || relation === "same" || isEquivalent;
      if (isPlausible) {
        rows.push({ senseIndex, candidateIndex });
      }
    });
  }
  return rows;
}

/** Turns a headword into the ranker's inputs, for training and for the index build alike. */
export class HeadwordAnalyzer {
  private readonly candidateFinder: CandidateFinder;
  private readonly senseProfiler: SenseProfiler;

  constructor(private readonly graph: LexicalGraph) {
    this.candidateFinder = new CandidateFinder(graph);
    this.senseProfiler = new SenseProfiler(graph);
  }

  analyzeHeadword(headword: Entry): HeadwordAnalysis {
    const candidates = this.candidateFinder.findCandidates(headword);
    const candidateIndexes = new Map(candidates.map(({ entry }, index) => [entry.id, index]));
    const buildProfile = (seed: SenseSeed): SenseProfile =>
      this.senseProfiler.buildProfile(headword, seed, candidates, candidateIndexes);
    const profiles = findSenseSeeds(this.graph, headword, candidates).map(buildProfile);
    profiles.push(...findMissingSeeds(this.graph, candidates, profiles).map(buildProfile));
    const { dictionaryWords } = this.graph.links;
    distributeOverSenses(profiles, candidates, candidateIndexes, dictionaryWords, headword.id);
    profiles.forEach((profile) => assignSupport(this.graph, profile, candidates, candidateIndexes));
    const rows = selectRows(profiles, candidates.length);
    const features = this.computeFeatures({ headword, candidates, profiles, rows });
    return { headword, candidates, profiles, rows, features };
  }

  private computeFeatures(analysis: Omit<HeadwordAnalysis, "features">): Float32Array {
    const { headword, candidates, profiles, rows } = analysis;
    const { evidence } = this.candidateFinder;
    const features = new Float32Array(rows.length * FEATURES.length);
    rows.forEach(({ senseIndex, candidateIndex }, rowIndex) => {
      const start = rowIndex * FEATURES.length;
      if (rowIndex > 0 && rows[rowIndex - 1].candidateIndex === candidateIndex) {
        const previousStart = start - FEATURES.length;
        features.copyWithin(start, previousStart, previousStart + PAIR_FEATURES.length);
      } else {
        const candidate = candidates[candidateIndex];
        const topPriority = candidates[0].priority;
        const pair = { headword, candidate, rank: candidateIndex, topPriority, evidence };
        for (let index = 0; index < PAIR_FEATURES.length; index++) {
          features[start + index] = Number(PAIR_FEATURES[index].compute(pair));
        }
      }
      const link = profiles[senseIndex].links[candidateIndex];
      for (let index = 0; index < SENSE_FEATURES.length; index++) {
        features[start + PAIR_FEATURES.length + index] = Number(
          SENSE_FEATURES[index].compute(link)
        );
      }
    });
    return features;
  }
}
