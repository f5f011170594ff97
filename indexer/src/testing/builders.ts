import type { Synset } from "../lexicon/wordnet";
import type { Candidate } from "../ranking/candidates";
import type { ScoredCandidate } from "../ranking/score-senses";
import type { GroupTerm, SenseGroup } from "../senses/sense-group";
import { createLink, type SenseLink } from "../senses/sense-profiles";
import { type Entry, Vocabulary } from "../vocabulary/vocabulary";

export function buildSynset(overrides: Partial<Synset> = {}): Synset {
  return {
    id: 0,
    offset: 0,
    pos: "verb",
    categoryNumber: 30,
    members: [],
    definition: "",
    examples: [],
    pointers: [],
    ...overrides,
  };
}

export function buildEntry(term: string, overrides: Partial<Entry> = {}): Entry {
  return { ...new Vocabulary().addEntry(term, "verb"), ...overrides };
}

export function buildCandidate(entry: Entry, overrides: Partial<Candidate> = {}): Candidate {
  return {
    entry,
    directStrength: 0,
    sharedLanguageCount: 0,
    isInThesaurus: false,
    isMarkedEquivalent: false,
    definitionWeight: 0,
    neighborCosine: 0,
    thesaurusCosine: 0,
    vectorCosine: null,
    priority: 0,
    ...overrides,
  };
}

export function buildScored(
  candidate: Candidate,
  overrides: Partial<Omit<ScoredCandidate, "link">> & { link?: Partial<SenseLink> } = {}
): ScoredCandidate {
  const link = { ...createLink(), relativeCloseness: 1, ...overrides.link };
  return { candidate, isListed: false, acceptance: 0, recall: 0, fit: 0.1, ...overrides, link };
}

/** `terms` get descending fits. */
export function buildGroup(
  headword: string,
  terms: string[],
  overrides: Partial<SenseGroup> = {}
): SenseGroup {
  const groupTerms = terms.map((term, index): GroupTerm => ({
    term,
    displayText: term,
    fit: 0.5 / (1 + index),
    relation: "synonym",
    register: "neutral",
  }));
  const gloss = terms.join(" ");
  return {
    headword,
    pos: "verb",
    key: gloss,
    gloss,
    synsetIds: [1],
    usageWeight: 1,
    terms: groupTerms,
    ...overrides,
  };
}

export function listTerms(group: SenseGroup): string[] {
  return group.terms.map(({ term }) => term);
}
