import { REGISTERS } from "@akin/contract";
import { z } from "zod";

import { readLexiconFile, splitTermList } from "./lexicon-file";
import { WORD_CLASSES } from "./wordnet";

const FILE_NAMES = ["literary.tsv", "informal.tsv", "idioms.tsv", "neutral.tsv"];

const meaningSchema = z.object({
  term: z.string(),
  pos: z.enum(WORD_CLASSES),
  register: z.enum(REGISTERS),
  /** all: every sense of the term has `register`. sense: only this meaning has it. */
  scope: z.enum(["all", "sense"]),
  /** Plain terms that `term` can replace in this meaning, best first. */
  equivalents: z.array(z.string()),
});

export type LexiconMeaning = z.infer<typeof meaningSchema>;

/** Reads the model-labelled lexicon of literary terms, informal terms and idioms. */
export function readRegisterLexicon(): LexiconMeaning[] {
  return FILE_NAMES.flatMap(readLexiconFile).map(([term, pos, register, scope, equivalents]) =>
    meaningSchema.parse({ term, pos, register, scope, equivalents: splitTermList(equivalents) })
  );
}
