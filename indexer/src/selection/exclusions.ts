import type { Relation } from "@akin/contract";

import type { LexicalGraph } from "../evidence/lexical-graph";
import type { OffensiveTerms } from "../lexicon/offensive-terms";
import { findSynsetUsage } from "../lexicon/synset-usage";
import { getRelatedSynsets, POINTER_SYMBOLS } from "../lexicon/wordnet";
import type { HeadwordAnalysis } from "../ranking/headword-analyzer";
import type { ScoredCandidate } from "../ranking/score-senses";
import type { SenseSeed } from "../senses/sense-seeds";
import type { Entry } from "../vocabulary/vocabulary";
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
const PERSON_CATEGORY_NUMBER = 18;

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

function isPersonSense(seeds: SenseSeed[]): boolean {
  return seeds[0].synset.categoryNumber === PERSON_CATEGORY_NUMBER;
}

/** A role or a stereotype that WordNet files under a word for people does not stand for them. */
function isKindOfPerson({ candidate, link }: ScoredCandidate, seeds: SenseSeed[]): boolean {
  return isPersonSense(seeds) && link.relation === "hyponym" && candidate.sharedLanguageCount < 2;
}

/** Recognizes the candidates that no score can make acceptable. */
export class ExclusionRules {
  private readonly oppositeDetector: OppositeDetector;

  constructor(
    private readonly graph: LexicalGraph,
    private readonly offensiveTerms: OffensiveTerms
  ) {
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
        this.isOffensive(headword, scored, seeds) ||
        (relation === "analogy" && this.isUnpromptedProfanity(headword, entry)) ||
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

  private isUnpromptedProfanity(headword: Entry, entry: Entry): boolean {
    return (
      this.offensiveTerms.isProfanity(entry.term) && !this.offensiveTerms.isProfanity(headword.term)
    );
  }

  /** A kind of person demeans wherever the broader term for it does. */
  private isDemeaning(headword: Entry, entry: Entry, seeds: SenseSeed[]): boolean {
    const broaderTerms =
      isPersonSense(seeds) && entry.senses.length > 0
        ? getRelatedSynsets(
            this.graph.synsets,
            entry.senses[0].synset,
            POINTER_SYMBOLS.hypernym
          ).flatMap(({ members }) => members)
        : [];
    return [entry.term, ...broaderTerms].some(
      (term) =>
        this.offensiveTerms.isDemeaningFor(term, [headword.term]) ||
        seeds.some(({ synset }) => this.offensiveTerms.isDemeaningFor(term, synset.members))
    );
  }

  private isOffensive(
    headword: Entry,
    { candidate, link }: ScoredCandidate,
    seeds: SenseSeed[]
  ): boolean {
    const { synsets } = this.graph;
    const { term } = candidate.entry;
    return (
      this.offensiveTerms.isSlur(term) ||
      this.isDemeaning(headword, candidate.entry, seeds) ||
      (link.relatedSynsetId >= 0 &&
        findSynsetUsage(synsets, synsets[link.relatedSynsetId], term) === "offensive")
    );
  }
}
