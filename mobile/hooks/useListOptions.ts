import { useEffect, useState } from "react";

import { useScreenState } from "../contexts/ScreenStateContext";
import { useSettings } from "../contexts/SettingsContext";
import { runAfterPaint } from "../utils/runAfterPaint";
import type { ListOptions } from "../utils/suggestionSections";
import { useChangeSettings } from "./useChangeSettings";

export interface ListOptionsState {
  options: ListOptions;
  changeOptions: (changes: Partial<ListOptions>) => void;
  showNextPage: (sectionId: string) => void;
}

/** The controls of one Results screen: as the user left them for `entryId`, or else the defaults. */
export function useListOptions(entryId: string): ListOptionsState {
  const { listOptions } = useScreenState();
  const { sort, grouped, registerFilter } = useSettings().settings;
  const changeSettings = useChangeSettings();
  const [options, setOptions] = useState<ListOptions>(
    () => listOptions.get(entryId) ?? { sort, grouped, registerFilter, extraPageCounts: {} }
  );

  useEffect(() => {
    listOptions.set(entryId, options);
  }, [listOptions, entryId, options]);

  function changeOptions(changes: Partial<ListOptions>): void {
    setOptions((current) => ({ ...current, ...changes }));
    // Sort and Grouped have defaults in Settings; the register filter carries over instead.
    const nextFilter = changes.registerFilter;
    if (nextFilter !== undefined) {
      // A change of settings renders every screen that reads them.
      runAfterPaint(() => void changeSettings({ registerFilter: nextFilter }));
    }
  }

  function showNextPage(sectionId: string): void {
    setOptions(({ extraPageCounts, ...current }) => ({
      ...current,
      extraPageCounts: { ...extraPageCounts, [sectionId]: (extraPageCounts[sectionId] ?? 0) + 1 },
    }));
  }

  return { options, changeOptions, showNextPage };
}
