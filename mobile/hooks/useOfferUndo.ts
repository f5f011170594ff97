import { WRITE_FAILURE_MESSAGE } from "../constants/labels";
import { useSavedTerms } from "../contexts/SavedTermsContext";
import { useShowToast } from "../contexts/ToastContext";
import type { SavedTerm } from "../storage/records";

/** Returns the function that shows the toast with Undo for a saved term that was just removed. */
export function useOfferUndo(): (savedTerm: SavedTerm) => void {
  const { restoreSavedTerm } = useSavedTerms();
  const showToast = useShowToast();

  async function undoRemoval(savedTerm: SavedTerm): Promise<void> {
    if (!(await restoreSavedTerm(savedTerm))) {
      showToast({ message: WRITE_FAILURE_MESSAGE, tone: "error" });
    }
  }

  return (savedTerm) =>
    showToast({
      message: "Removed from Saved",
      action: { label: "Undo", onPress: () => undoRemoval(savedTerm) },
    });
}
