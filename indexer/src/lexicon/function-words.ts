import { type Register, REGISTERS } from "@akin/contract";
import { z } from "zod";

import { readLexiconFile, splitTermList } from "./lexicon-file";

/** Closed-class terms that can replace one another in one meaning. */
export interface FunctionWordSet {
  gloss: string;
  /** The most usual first. */
  members: { term: string; register: Register }[];
}

const registerSchema = z.enum(REGISTERS).default("neutral");

export function readFunctionWordSets(): FunctionWordSet[] {
  return readLexiconFile("function-words.tsv").map(([gloss, members]) => ({
    gloss,
    members: splitTermList(members).map((member) => {
      const [term, register] = member.split(":");
      return { term, register: registerSchema.parse(register) };
    }),
  }));
}
