import type { PartOfSpeech } from "@akin/contract";

/** The English text of one dictionary entry. */
export interface DefinedTerm {
  term: string;
  pos: PartOfSpeech;
  /** One for each sense, in the dictionary's order. */
  definitions: string[];
  /** The synonyms that the entry lists without a sense. */
  synonyms: string[];
}
