/** One lookup in the back/forward sequence. The same text looked up twice has two ids. */
export interface NavigationEntry {
  id: string;
  text: string;
}

export interface NavigationPosition {
  entries: readonly NavigationEntry[];
  index: number;
}

/** Locates `entry`. One that is not in `entries`, such as a deep link, is a history of its own. */
export function getPosition(
  entries: readonly NavigationEntry[],
  entry: NavigationEntry
): NavigationPosition {
  const index = entries.findIndex(({ id }) => id === entry.id);
  return index === -1 ? { entries: [entry], index: 0 } : { entries, index };
}

/** Adds `nextEntry` after the current entry and drops the forward entries. */
export function appendEntry(
  { entries, index }: NavigationPosition,
  nextEntry: NavigationEntry
): NavigationEntry[] {
  return [...entries.slice(0, index + 1), nextEntry];
}
