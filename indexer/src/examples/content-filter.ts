import { z } from "zod";

import { readLexiconFile } from "../lexicon/lexicon-file";
import type { Synset } from "../lexicon/wordnet";

const scopeSchema = z.enum(["sentence", "definition", "topic"]);

type Scope = z.infer<typeof scopeSchema>;

function compilePatterns(rows: string[][], scope: Scope): RegExp {
  const patterns = rows.filter((row) => scopeSchema.parse(row[0]) === scope).map((row) => row[1]);
  return new RegExp(`\\b(?:${patterns.join("|")})\\b`);
}

/** The model-labelled patterns that exclude offensive and demeaning sentences from the examples. */
export class ContentFilter {
  private readonly sentencePattern: RegExp;
  private readonly definitionPattern: RegExp;
  private readonly topicPattern: RegExp;

  constructor(rows: string[][]) {
    this.sentencePattern = compilePatterns(rows, "sentence");
    this.definitionPattern = compilePatterns(rows, "definition");
    this.topicPattern = compilePatterns(rows, "topic");
  }

  /** True if the definition of `synset` excludes all of its examples, euphemisms included. */
  isExcludedSynset(synset: Synset): boolean {
    return this.definitionPattern.test(synset.definition.toLowerCase());
  }

  isExcludedSentence(sentence: string): boolean {
    return this.sentencePattern.test(sentence.toLowerCase());
  }

  /** True if `text`, a sentence or a term, names a subject that only its own entry should show. */
  hasSensitiveTopic(text: string): boolean {
    return this.topicPattern.test(text.toLowerCase());
  }
}

export function readContentFilter(): ContentFilter {
  return new ContentFilter(readLexiconFile("example-filter.tsv"));
}
