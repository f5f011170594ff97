export interface CountedSpelling {
  text: string;
  count: number;
}

/** Returns the spelling with the highest of `counts` for each result of `foldSpelling`. */
export function findBestSpellings(
  counts: Map<string, number>,
  foldSpelling: (text: string) => string
): Map<string, CountedSpelling> {
  const bestSpellings = new Map<string, CountedSpelling>();
  for (const [text, count] of counts) {
    const key = foldSpelling(text);
    if (count > (bestSpellings.get(key)?.count ?? 0)) {
      bestSpellings.set(key, { text, count });
    }
  }
  return bestSpellings;
}
