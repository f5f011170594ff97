import path from "node:path";

import { DATA_DIRECTORY, readTextTable } from "../tables/table-file";

/** Reads one of the model-labelled files in indexer/data/lexicon. */
export function readLexiconFile(fileName: string): string[][] {
  return readTextTable(path.join(DATA_DIRECTORY, "lexicon", fileName));
}

export function splitTermList(list: string | undefined): string[] {
  return list ? list.split(", ") : [];
}
