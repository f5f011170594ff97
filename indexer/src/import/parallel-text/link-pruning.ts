import type { Alignment } from "../../tables/alignment-table";
import { addToTotal, appendToList } from "../../utils/collections";

/** A link with a smaller share of its foreign word's links is noise, typically on an article. */
const MIN_FOREIGN_SHARE = 0.02;
/** A link that occurred this often needs no confirmation. */
const MIN_UNCONFIRMED_LINK_COUNT = 3;
/** The languages in which two English terms must share a foreign word to confirm a rare link. */
const MIN_CONFIRMING_LANGUAGE_COUNT = 4;

function removeMinorLinks(alignments: Alignment[]): Alignment[] {
  const totals = new Map<string, number>();
  for (const { foreign, linkCount } of alignments) {
    addToTotal(totals, foreign, linkCount);
  }
  return alignments.filter(
    ({ foreign, linkCount }) => linkCount >= MIN_FOREIGN_SHARE * totals.get(foreign)!
  );
}

/** Returns, for each alignment, a key for every English pair that it forms through its pivot. */
function getEnglishPairKeys(alignments: Alignment[]): string[][] {
  const termsByForeign = new Map<string, string[]>();
  for (const { english, foreign } of alignments) {
    appendToList(termsByForeign, foreign, english);
  }
  return alignments.map(({ english, foreign }) =>
    termsByForeign
      .get(foreign)!
      .filter((term) => term !== english)
      .map((term) => `${english}\t${term}`)
  );
}

/**
 * Removes unreliable links from `tables`, which holds one table a language. A rare link
 * stays only if it pairs two English terms that other languages pair as well.
 */
export function pruneLinks(tables: Alignment[][]): Alignment[][] {
  const majorTables = tables.map(removeMinorLinks);
  const pairKeysByTable = majorTables.map(getEnglishPairKeys);
  const languageCounts = new Map<string, number>();
  for (const pairKeys of pairKeysByTable) {
    for (const key of new Set(pairKeys.flat())) {
      addToTotal(languageCounts, key, 1);
    }
  }
  const isConfirmed = (key: string): boolean =>
    languageCounts.get(key)! >= MIN_CONFIRMING_LANGUAGE_COUNT;
  return majorTables.map((alignments, tableIndex) =>
    alignments.filter(
      ({ linkCount }, index) =>
        linkCount >= MIN_UNCONFIRMED_LINK_COUNT ||
        pairKeysByTable[tableIndex][index].some(isConfirmed)
    )
  );
}
