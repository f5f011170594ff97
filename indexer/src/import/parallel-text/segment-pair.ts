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
