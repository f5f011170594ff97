import { type Href, router, useNavigation } from "expo-router";
import { createContext, useState } from "react";
import type { Dispatch, PropsWithChildren, ReactElement, SetStateAction } from "react";

import {
  appendEntry,
  getPosition,
  type NavigationEntry,
  type NavigationPosition,
} from "../utils/navigationHistory";
import { useServices } from "./ServicesContext";
import { useRequiredContext } from "./useRequiredContext";

type Entries = readonly NavigationEntry[];
type EntriesState = [Entries, Dispatch<SetStateAction<Entries>>];

export interface NavigationHistory extends NavigationPosition {
  /** Looks up `text` as the next entry. */
  pushLookup: (text: string) => void;
  /** Looks up `text` in place of the current entry. */
  replaceLookup: (text: string) => void;
  /** Moves to `entries[targetIndex]`. -1 is the screen that started the first lookup. */
  goToIndex: (targetIndex: number) => void;
}

const NavigationHistoryContext = createContext<EntriesState | null>(null);

/**
 * Each entry up to the current one is a Results screen on the native stack, so the system's back
 * gesture steps through them. This list also keeps the entries that were popped, for Forward.
 */
export function NavigationHistoryProvider({ children }: PropsWithChildren): ReactElement {
  const [entries, setEntries] = useState<Entries>([]);
  return (
    <NavigationHistoryContext value={[entries, setEntries]}>{children}</NavigationHistoryContext>
  );
}

function useEntriesState(): EntriesState {
  return useRequiredContext(
    NavigationHistoryContext,
    "A navigation history hook",
    "NavigationHistoryProvider"
  );
}

function getResultsHref(entry: NavigationEntry): Href {
  return { pathname: "/results", params: { q: entry.text, entryId: entry.id } };
}

function pushResultsScreen(entry: NavigationEntry): void {
  router.push(getResultsHref(entry));
}

/** Ignores the second tap of a double tap, which arrives after the screen has lost focus. */
function useFocusGuard<Argument>(
  action: (argument: Argument) => void
): (argument: Argument) => void {
  const navigation = useNavigation();
  return (argument) => {
    if (navigation.isFocused()) {
      action(argument);
    }
  };
}

/** Returns the function that looks up `text` as the first entry of a new history. */
export function useStartLookup(): (text: string) => void {
  const [, setEntries] = useEntriesState();
  const { createId } = useServices();

  return useFocusGuard((text: string) => {
    const entry = { id: createId(), text };
    setEntries([entry]);
    pushResultsScreen(entry);
  });
}

/** Returns the history as seen from the Results screen of `entry`. */
export function useNavigationHistory(entry: NavigationEntry): NavigationHistory {
  const [entries, setEntries] = useEntriesState();
  const { createId } = useServices();
  const position = getPosition(entries, entry);

  const pushLookup = useFocusGuard((text: string) => {
    const nextEntry = { id: createId(), text };
    // An updater keeps this function independent of `entries`, so a lookup renders no row again.
    setEntries((currentEntries) => appendEntry(getPosition(currentEntries, entry), nextEntry));
    pushResultsScreen(nextEntry);
  });

  const replaceLookup = useFocusGuard((text: string) => {
    const nextEntry = { id: createId(), text };
    setEntries([...position.entries.slice(0, position.index), nextEntry]);
    router.replace(getResultsHref(nextEntry));
  });

  const goToIndex = useFocusGuard((targetIndex: number) => {
    if (targetIndex < position.index) {
      router.dismiss(position.index - targetIndex);
    } else {
      position.entries.slice(position.index + 1, targetIndex + 1).forEach(pushResultsScreen);
    }
  });

  return { ...position, pushLookup, replaceLookup, goToIndex };
}
