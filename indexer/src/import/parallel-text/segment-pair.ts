/** An English message or paragraph with its translation. */
export interface SegmentPair {
  english: string;
  foreign: string;
}

/** The words of an English sentence and of its translation. */
export interface TokenizedPair {
  english: string[];
  foreign: string[];
}

/** Pairs the two lists by index. Returns null if their lengths differ. */
export function pairByIndex(englishTexts: string[], foreignTexts: string[]): SegmentPair[] | null {
  if (englishTexts.length !== foreignTexts.length) {
    return null;
  }
  return englishTexts.map((english, index) => ({ english, foreign: foreignTexts[index] }));
}
