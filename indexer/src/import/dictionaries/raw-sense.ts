import type { PartOfSpeech } from "@akin/contract";

import type { UsageLabel } from "../../tables/dictionary-table";

/** A sense as a format's parser returns it: the terms still have their annotations. */
export interface RawSense {
  pos: PartOfSpeech | null;
  headwords: string[];
  /** The labels that apply to all `headwords` in this sense. */
  labels: UsageLabel[];
  translations: string[];
}

/** Returns the senses of one dictionary entry, in the entry's order. */
export type EntryParser = (entry: string) => RawSense[];
