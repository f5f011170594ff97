import type { Relation } from "@akin/contract";

import type { OffensiveTerms } from "../lexicon/offensive-terms";
import { findSynsetUsage } from "../lexicon/synset-usage";
import { getRelatedSynsets, POINTER_SYMBOLS, type Synset } from "../lexicon/wordnet";
import type { ScoredCandidate } from "../ranking/score-senses";
import { isPersonSense, type SenseSeed } from "../senses/sense-seeds";
import { getZipf } from "../vocabulary/entry-frequencies";
import type { Entry } from "../vocabulary/vocabulary";

/** A candidate as a group with the senses `seeds` would list it. */
interface ProposedRow {
  headword: Entry;
  scored: ScoredCandidate;
  seeds: SenseSeed[];
  relation: Relation;
}

/** An analogy of a sensitive term must be likely to be accepted, and be no general word. */
const MIN_SENSITIVE_ACCEPTANCE = 0.12;
const MAX_SENSITIVE_ZIPF = 4;

/** Recognizes the rows that would offend. */
export class OffenseDetector {
  constructor(
    private readonly synsets: Synset[],
    private readonly offensiveTerms: OffensiveTerms
  ) {}

  isOffensive(row: ProposedRow): boolean {
    const { synsets } = this;
    const { term } = row.scored.candidate.entry;
    const { relatedSynsetId } = row.scored.link;
    return (
      this.offensiveTerms.isSlur(term) ||
      this.isDemeaning(row) ||
      this.isLooseAssociation(row) ||
      (relatedSynsetId >= 0 &&
        findSynsetUsage(synsets, synsets[relatedSynsetId], term) === "offensive")
    );
  }

  /** A kind of person demeans wherever the broader term for it does. */
  private isDemeaning({ headword, scored, seeds }: ProposedRow): boolean {
    const { term, senses } = scored.candidate.entry;
    const hypernyms =
      isPersonSense(seeds) && senses.length > 0
        ? getRelatedSynsets(this.synsets, senses[0].synset, POINTER_SYMBOLS.hypernym)
        : [];
    return [term, ...hypernyms.flatMap(({ members }) => members)].some(
      (label) =>
        this.offensiveTerms.isDemeaningFor(label, [headword.term]) ||
        seeds.some(({ synset }) => this.offensiveTerms.isDemeaningFor(label, synset.members))
    );
  }

  /** The loose links of a sensitive or profane term are the stereotypes and jokes of the sources. */
  private isLooseAssociation({ headword, scored, seeds, relation }: ProposedRow): boolean {
    const { offensiveTerms } = this;
    const { entry } = scored.candidate;
    if (offensiveTerms.isSensitive(headword.term)) {
      const isClose =
        scored.acceptance >= MIN_SENSITIVE_ACCEPTANCE &&
        getZipf(entry) <= MAX_SENSITIVE_ZIPF &&
        !offensiveTerms.isProfanity(entry.term);
      return seeds[0].isBorrowed || (relation === "analogy" && !isClose);
    }
    return (
      relation === "analogy" &&
      (offensiveTerms.isSensitive(entry.term) || offensiveTerms.isProfanity(entry.term)) &&
      !offensiveTerms.isProfanity(headword.term)
    );
  }
}
