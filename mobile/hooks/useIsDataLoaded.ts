import { useHistory } from "../contexts/HistoryContext";
import { useSavedTerms } from "../contexts/SavedTermsContext";
import { useSettings } from "../contexts/SettingsContext";

/** True once the reads that the first screen depends on have succeeded or failed. */
export function useIsDataLoaded(): boolean {
  const loadStatuses = [
    useSettings().loadStatus,
    useHistory().loadStatus,
    useSavedTerms().loadStatus,
  ];
  return !loadStatuses.includes("loading");
}
