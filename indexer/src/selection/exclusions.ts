import type { Relation } from "@akin/contract";

import type { LexicalGraph } from "../evidence/lexical-graph";
import type { OffensiveTerms } from "../lexicon/offensive-terms";
import type { HeadwordAnalysis } from "../ranking/headword-analyzer";
import type { ScoredCandidate } from "../ranking/score-senses";
import { isPersonSense, type SenseSeed } from "../senses/sense-seeds";
import { OffenseDetector } from "./offense-detector";
import { findSynonymAntonyms, isContrastingTerm, OppositeDetector } from "./opposites";
import { areInflections, areSpellingVariants, findTruncatedVerbs, isPartOf } from "./word-forms";

/** `seeds` are the senses of the group that would list the candidate. */
export type ExclusionTest = (
  scored: ScoredCandidate,
  seeds: SenseSeed[],
  relation: Relation
) => boolean;

const MIN_CLASS_SHARE = 0.1;
const MIN_THESAURUS_CLASS_SHARE = 0.04;

/** A reader takes "gather" or "lower" for a verb, so as nouns they need more evidence. */
function isInUnusualClass({ candidate, link }: ScoredCandidate): boolean {
  const { classShare } = candidate.entry;
  const isConfirmed =
    link.relation !== null ||
    candidate.sharedLanguageCount >= 2 ||
    candidate.definitionWeight > 0 ||
    // The thesaurus has no word classes, so it is weak evidence for one.
    (candidate.isInThesaurus && classShare >= MIN_THESAURUS_CLASS_SHARE);
  return classShare < MIN_CLASS_SHARE && !isConfirmed;
}

/** A role or a stereotype that WordNet files under a word for people does not stand for them. */
function isKindOfPerson({ candidate, link }: ScoredCandidate, seeds: SenseSeed[]): boolean {
  return isPersonSense(seeds) && link.relation === "hyponym" && candidate.sharedLanguageCount < 2;
}

/** Recognizes the candidates that no score can make acceptable. */
export class ExclusionRules {
  private readonly oppositeDetector: OppositeDetector;
  private readonly offenseDetector: OffenseDetector;

  constructor(graph: LexicalGraph, offensiveTerms: OffensiveTerms) {
    this.offenseDetector = new OffenseDetector(graph.synsets, offensiveTerms);
    this.oppositeDetector = new OppositeDetector(graph);
  }

  /** The returned test is valid until the next call. */
  createTest({ headword, candidates, profiles }: HeadwordAnalysis): ExclusionTest {
    this.oppositeDetector.setHeadword(
      headword,
      profiles.map(({ seed }) => seed.synset)
    );
    const truncatedVerbs = findTruncatedVerbs(candidates);
    const synonymAntonyms = findSynonymAntonyms(candidates);
    return (scored, seeds, relation) => {
      const { entry } = scored.candidate;
      const isAlwaysExcluded =
        this.offenseDetector.isOffensive({ headword, scored, seeds, relation }) ||
        headword.antonyms.includes(entry.term) ||
        (headword.pos === "verb" && isPartOf(entry, headword)) ||
        areInflections(headword, entry) ||
        areSpellingVariants(headword, entry);
      if (isAlwaysExcluded || scored.isListed) {
        return isAlwaysExcluded;
      }
      // These heuristics yield to a source that lists the candidate as a synonym in the sense.
      return (
        isInUnusualClass(scored) ||
        isKindOfPerson(scored, seeds) ||
        truncatedVerbs.has(entry) ||
        synonymAntonyms.has(entry) ||
        isPartOf(entry, headword) ||
        isPartOf(headword, entry) ||
        this.oppositeDetector.isOpposite(headword, scored) ||
        isContrastingTerm(headword, scored, isPersonSense(seeds))
      );
    };
  }
}
