import { createContext, type PropsWithChildren, type ReactElement, useState } from "react";

import type { ScrollPosition } from "../utils/scrollPosition";
import type { ListOptions } from "../utils/suggestionSections";
import { useRequiredContext } from "./useRequiredContext";

/** What every form has. A form can add fields. */
export interface DraftValues {
  text: string;
}

/** In-memory state that outlives the screen that wrote it. Writing it causes no render. */
interface ScreenState {
  /** By navigation entry id, for Forward. */
  listOptions: Map<string, ListOptions>;
  /** By navigation entry id, for Forward. */
  scrollPositions: Map<string, ScrollPosition>;
  /** Unsubmitted values by form key, for a sheet that the user swiped away. */
  drafts: Map<string, DraftValues>;
}

const ScreenStateContext = createContext<ScreenState | null>(null);

export function ScreenStateProvider({ children }: PropsWithChildren): ReactElement {
  const [screenState] = useState<ScreenState>(() => ({
    listOptions: new Map(),
    scrollPositions: new Map(),
    drafts: new Map(),
  }));
  return <ScreenStateContext value={screenState}>{children}</ScreenStateContext>;
}

export function useScreenState(): ScreenState {
  return useRequiredContext(ScreenStateContext, "useScreenState", "ScreenStateProvider");
}
