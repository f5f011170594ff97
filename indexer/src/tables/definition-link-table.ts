import path from "node:path";

import { sort } from "d3-array";

import type { WordClass } from "../lexicon/wordnet";
import {
  DATA_DIRECTORY,
  readCompressedTable,
  type TableRow,
  writeCompressedTable,
} from "./table-file";

const TABLE_PATH = path.join(DATA_DIRECTORY, "definitions", "links.tsv.br");

export type DefinitionSource = "gcide" | "wiktionary";

/** The terms that one source uses to define a headword. All are WordNet lemmas of class `pos`. */
export interface DefinitionLinks {
  headword: string;
  pos: WordClass;
  source: DefinitionSource;
  /** `weight` is 0.6 to 1 for a paraphrase or a listed synonym, and 0.3 to 0.4 for a genus. */
  terms: { text: string; weight: number }[];
}

/** A row is the headword, word class and source, then "term:weight" cells by descending weight. */
export function encodeDefinitionLinks({ headword, pos, source, terms }: DefinitionLinks): TableRow {
  const sortedTerms = sort(
    terms,
    ({ weight }) => -weight,
    ({ text }) => text
  );
  return [headword, pos, source, ...sortedTerms.map(({ text, weight }) => `${text}:${weight}`)];
}

export function decodeDefinitionLinks([
  headword,
  pos,
  source,
  ...cells
]: TableRow): DefinitionLinks {
  const terms = cells.map((cell) => {
    const [text, weight] = cell.split(":");
    return { text, weight: Number(weight) };
  });
  return { headword, pos: pos as WordClass, source: source as DefinitionSource, terms };
}

export function writeDefinitionLinks(links: DefinitionLinks[]): void {
  writeCompressedTable(TABLE_PATH, links.map(encodeDefinitionLinks));
}

export function readDefinitionLinks(): DefinitionLinks[] {
  return readCompressedTable(TABLE_PATH).map(decodeDefinitionLinks);
}
