import type { WordClass } from "../lexicon/wordnet";
import { readTextTable } from "../tables/table-file";
import { addToTotal } from "../utils/collections";

/** Votes by substitute. */
export type Votes = Map<string, number>;

export interface Judgment {
  acceptedCount: number;
  judgmentCount: number;
}

/** The labels for one lemma and word class, for each sentence in which it was annotated. */
export interface GoldLemma<Context> {
  lemma: string;
  pos: WordClass;
  contexts: Context[];
}

const WORD_CLASS_BY_TAG: Record<string, WordClass> = { N: "noun", V: "verb", J: "adj", R: "adv" };

function findOrAddLemma<Context>(
  lemmas: Map<string, GoldLemma<Context>>,
  lemma: string,
  pos: WordClass
): GoldLemma<Context> {
  const key = `${lemma}.${pos}`;
  const goldLemma = lemmas.get(key) ?? { lemma, pos, contexts: [] };
  lemmas.set(key, goldLemma);
  return goldLemma;
}

/** Parses lines of the form `lemma.TAG id :: substitute votes;…`, dropping the lemma itself. */
export function parseSubstitutes(lines: string[]): GoldLemma<Votes>[] {
  const lemmas = new Map<string, GoldLemma<Votes>>();
  for (const line of lines) {
    const match = /^(.+)\.([NVJR]) \d+ ::(.*)$/.exec(line);
    if (!match) {
      throw new Error(`Expected "lemma.TAG id :: substitute votes;…" but read "${line}"`);
    }
    const lemma = match[1].toLowerCase();
    const votes: Votes = new Map();
    for (const [, substitute, count] of match[3].matchAll(/ ?([^;]+) (\d+);/g)) {
      if (substitute.toLowerCase() !== lemma) {
        addToTotal(votes, substitute.toLowerCase(), Number(count));
      }
    }
    if (votes.size > 0) {
      findOrAddLemma(lemmas, lemma, WORD_CLASS_BY_TAG[match[2]]).contexts.push(votes);
    }
  }
  return [...lemmas.values()];
}

/** Reads a CoInCo file: the substitutes that people recalled. */
export function readSubstitutes(filePath: string): GoldLemma<Votes>[] {
  return parseSubstitutes(readTextTable(filePath).map(([line]) => line));
}

/** Reads the SWORDS file: the candidates that people accepted or rejected. */
export function readJudgments(filePath: string): GoldLemma<Map<string, Judgment>>[] {
  const lemmas = new Map<string, GoldLemma<Map<string, Judgment>>>();
  const contexts = new Map<string, Map<string, Judgment>>();
  for (const [lemma, pos, contextId, substitute, accepted, total] of readTextTable(filePath).slice(
    1
  )) {
    const contextKey = `${lemma}.${pos}.${contextId}`;
    let context = contexts.get(contextKey);
    if (!context) {
      context = new Map();
      contexts.set(contextKey, context);
      findOrAddLemma(lemmas, lemma, pos as WordClass).contexts.push(context);
    }
    context.set(substitute, { acceptedCount: Number(accepted), judgmentCount: Number(total) });
  }
  return [...lemmas.values()];
}

export function sumVotes(contexts: Votes[]): Votes {
  const totals: Votes = new Map();
  for (const [substitute, count] of contexts.flatMap((votes) => [...votes])) {
    addToTotal(totals, substitute, count);
  }
  return totals;
}
