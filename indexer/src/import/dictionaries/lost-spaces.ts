/**
 * Returns a function that repairs a term whose spaces the source has lost, by looking it up in
 * `vocabulary`: "takeintoaccount" gives "take into account". It returns null for a single word
 * that `vocabulary` has in neither form.
 */
export function createSpaceRestorer(vocabulary: Set<string>): (term: string) => string | null {
  const phrasesByJoinedForm = new Map(
    [...vocabulary]
      .filter((term) => term.includes(" "))
      .map((phrase) => [phrase.replaceAll(" ", ""), phrase])
  );
  return (term) =>
    term.includes(" ") || vocabulary.has(term) ? term : (phrasesByJoinedForm.get(term) ?? null);
}
