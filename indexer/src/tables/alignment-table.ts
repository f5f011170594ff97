import path from "node:path";

import { appendToList } from "../utils/collections";
import { DATA_DIRECTORY, readCompressedTable, writeCompressedTable } from "./table-file";

/** The ISO 639-1 codes of the languages that have a table. */
export const ALIGNMENT_LANGUAGES: string[] =
  "ar bg ca cs da de el es et fi fr gd gl hu id it ja ko lt nl no pl pt ru sk sr sv tr uk zh".split(
    " "
  );

export interface Alignment {
  /** A lowercase lemma, which may be a phrase. */
  english: string;
  /** A lowercase word, inflected as in the text. */
  foreign: string;
  /** The number of times that the two were aligned in the parallel text. */
  linkCount: number;
}

function getTablePath(language: string): string {
  return path.join(DATA_DIRECTORY, "alignments", `${language}.tsv.br`);
}

/** A row holds one English term, its foreign words and their link counts, separated by spaces. */
export function readAlignments(language: string): Alignment[] {
  const alignments: Alignment[] = [];
  for (const [english, foreignColumn, countColumn] of readCompressedTable(getTablePath(language))) {
    const linkCounts = countColumn.split(" ");
    foreignColumn.split(" ").forEach((foreign, index) => {
      alignments.push({ english, foreign, linkCount: Number(linkCounts[index]) });
    });
  }
  return alignments;
}

export function writeAlignments(language: string, alignments: Alignment[]): void {
  const alignmentsByEnglish = new Map<string, Alignment[]>();
  for (const alignment of alignments.toSorted((first, second) =>
    first.foreign < second.foreign ? -1 : 1
  )) {
    appendToList(alignmentsByEnglish, alignment.english, alignment);
  }
  const rows = Array.from(alignmentsByEnglish, ([english, group]) => [
    english,
    group.map(({ foreign }) => foreign).join(" "),
    group.map(({ linkCount }) => linkCount).join(" "),
  ]);
  writeCompressedTable(getTablePath(language), rows);
}
