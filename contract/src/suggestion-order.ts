interface ScoredTerm {
  term: string;
  score: number;
}

/** Relevance order: score descending, then term ascending by code unit. */
export function compareByRelevance(first: ScoredTerm, second: ScoredTerm): number {
  if (first.score !== second.score) {
    return second.score - first.score;
  }
  if (first.term === second.term) {
    return 0;
  }
  return first.term < second.term ? -1 : 1;
}
