import { useDeviceData } from "../contexts/DeviceDataContext";
import { useHistory } from "../contexts/HistoryContext";
import { useSavedTerms } from "../contexts/SavedTermsContext";
import { useSettings } from "../contexts/SettingsContext";
import { usePersistedStore } from "./usePersistedStore";

/** True once the reads that the first screens depend on have succeeded or failed. */
export function useIsDataLoaded(): boolean {
  const loadStatuses = [
    useSettings().loadStatus,
    useHistory().loadStatus,
    useSavedTerms().loadStatus,
    usePersistedStore(useDeviceData().isLongPressHintDismissed).loadStatus,
  ];
  return !loadStatuses.includes("loading");
}
