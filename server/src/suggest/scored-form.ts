/** A candidate that scores this far below the best one is left out. In Zipf units. */
const SCORE_MARGIN = 4;

export interface ScoredForm {
  form: string;
  /** The Zipf frequency minus the cost of the errors: log10 of a noisy-channel probability. */
  score: number;
}

export function sortByScore(forms: ScoredForm[]): ScoredForm[] {
  return forms.toSorted((first, second) => second.score - first.score);
}

/** Returns the lowest score within `SCORE_MARGIN` of the best of `forms`, or -Infinity for none. */
export function getMinScore(forms: ScoredForm[]): number {
  return Math.max(...forms.map(({ score }) => score)) - SCORE_MARGIN;
}
