/** A candidate that scores this far below the best one is left out. */
const SCORE_MARGIN = 400;

export interface ScoredForm {
  form: string;
  /** The frequency score minus the cost of the errors: a noisy-channel log probability. */
  score: number;
}

/** Converts `zipfFrequency` to the unit of scores and edit costs. */
export function getFrequencyScore(zipfFrequency: number): number {
  return Math.round(zipfFrequency * 100);
}

export function sortByScore(forms: ScoredForm[]): ScoredForm[] {
  return forms.toSorted((first, second) => second.score - first.score);
}

/** Returns the lowest score within `SCORE_MARGIN` of the best of `forms`, or -Infinity for none. */
export function getMinScore(forms: ScoredForm[]): number {
  return Math.max(...forms.map(({ score }) => score)) - SCORE_MARGIN;
}
