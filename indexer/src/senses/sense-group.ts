import type { PartOfSpeech, Register, Relation } from "@akin/contract";

export interface GroupTerm {
  /** The headword under which the term has its own groups. */
  term: string;
  displayText: string;
  fit: number;
  relation: Relation;
  register: Register;
}

/** One meaning of a headword as the app shows it, before it has an id and final scores. */
export interface SenseGroup {
  headword: string;
  pos: PartOfSpeech;
  /** Identifies the meaning within its headword and part of speech, across rebuilds. */
  key: string;
  gloss: string;
  /** The headword's WordNet senses that the group covers. */
  synsetIds: number[];
  /** How much the meaning is used, comparable between the groups that one query finds. */
  usageWeight: number;
  /** The best fit first. */
  terms: GroupTerm[];
}

/** By headword. */
export type SenseGroups = Map<string, SenseGroup[]>;
