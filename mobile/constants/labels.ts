import type { PartOfSpeech, Register, ReportReason } from "@akin/contract";

import type { RegisterFilter, SortOrder } from "../storage/records";
import type { ColorToken } from "./colors";

export const PART_OF_SPEECH_LABELS: Record<PartOfSpeech, { name: string; abbreviation: string }> = {
  verb: { name: "verb", abbreviation: "v." },
  noun: { name: "noun", abbreviation: "n." },
  adj: { name: "adjective", abbreviation: "adj." },
  adv: { name: "adverb", abbreviation: "adv." },
  phrase: { name: "phrase", abbreviation: "phr." },
  // Interjections, conjunctions, prepositions and determiners.
  other: { name: "expression", abbreviation: "expr." },
};

export const REGISTER_FILTER_LABELS: Record<RegisterFilter, string> = {
  all: "All",
  literary: "Literary",
  neutral: "Neutral",
  familiar: "Familiar",
  slang: "Slang",
};

export const REGISTER_COLORS: Record<Register, ColorToken> = {
  literary: "registerLiterary",
  neutral: "onSurfaceVariant",
  familiar: "registerFamiliar",
  slang: "registerSlang",
};

export const SORT_OPTIONS: readonly { value: SortOrder; label: string }[] = [
  { value: "relevance", label: "Relevance" },
  { value: "alpha", label: "A–Z" },
];

export const REPORT_REASON_LABELS: Record<ReportReason, string> = {
  wrong_meaning: "Wrong meaning",
  offensive: "Offensive",
  misspelled: "Misspelled",
  wrong_register: "Wrong register",
  other: "Other",
};

export const WRITE_FAILURE_MESSAGE = "Couldn't save the change. Try again.";
