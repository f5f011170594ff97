import path from "node:path";

import { REGISTERS } from "@akin/contract";
import { z } from "zod";

import { DATA_DIRECTORY, readTextTable } from "../tables/table-file";
import { WORD_CLASSES } from "./wordnet";

const FILE_NAMES = ["literary.tsv", "informal.tsv", "idioms.tsv", "neutral.tsv"];

export function splitTermList(list: string | undefined): string[] {
  return list ? list.split(", ") : [];
}

export function readLexiconFile(fileName: string): string[][] {
  return readTextTable(path.join(DATA_DIRECTORY, "lexicon", fileName));
}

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
