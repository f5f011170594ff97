import { WRITE_FAILURE_MESSAGE } from "../constants/labels";
import { useSettings } from "../contexts/SettingsContext";
import { useShowToast } from "../contexts/ToastContext";
import type { Settings } from "../storage/records";

/** Returns `updateSettings` with an error toast for a failed write. */
export function useChangeSettings(): (changes: Partial<Settings>) => Promise<void> {
  const { updateSettings } = useSettings();
  const showToast = useShowToast();

  return async (changes) => {
    if (!(await updateSettings(changes))) {
      showToast({ message: WRITE_FAILURE_MESSAGE, tone: "error" });
    }
  };
}
