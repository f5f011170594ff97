import { WRITE_FAILURE_MESSAGE } from "../constants/labels";
import { useSavedTerms } from "../contexts/SavedTermsContext";
import { useServices } from "../contexts/ServicesContext";
import { useShowToast } from "../contexts/ToastContext";
import { useCopyTerm } from "./useCopyTerm";
import { useOfferUndo } from "./useOfferUndo";
import { usePronunciation } from "./usePronunciation";

export interface TermActions {
  isSaved: boolean;
  /** Names what `toggleSaved` does next. */
  saveLabel: string;
  copyTerm: () => Promise<void>;
  pronounceTerm: () => Promise<void>;
  toggleSaved: () => Promise<void>;
}

/** Copy, Pronounce and Save for `term`, each with its toast and haptic feedback. */
export function useTermActions(term: string): TermActions {
  const { haptics } = useServices();
  const savedTerms = useSavedTerms();
  const clipboard = useCopyTerm();
  const { pronounce } = usePronunciation();
  const showToast = useShowToast();
  const offerUndo = useOfferUndo();

  function showSuccess(message: string): void {
    haptics.play("success");
    showToast({ message });
  }

  function showFailure(message: string): void {
    haptics.play("error");
    showToast({ message, tone: "error" });
  }

  async function copyTerm(): Promise<void> {
    if (await clipboard.copyTerm(term)) {
      showSuccess("Copied");
    } else {
      showFailure("Couldn't copy. Try again.");
    }
  }

  async function pronounceTerm(): Promise<void> {
    if ((await pronounce(term)) === "unavailable") {
      showFailure("Pronunciation unavailable on this device");
    }
  }

  async function toggleSaved(): Promise<void> {
    const outcome = await savedTerms.toggleSaved(term);
    if (outcome.status === "saved") {
      showSuccess("Added to Saved");
    } else if (outcome.status === "removed") {
      offerUndo(outcome.savedTerm);
    } else {
      showFailure(WRITE_FAILURE_MESSAGE);
    }
  }

  const isSaved = savedTerms.isSaved(term);
  const saveLabel = isSaved ? "Remove from Saved" : "Save";
  return { isSaved, saveLabel, copyTerm, pronounceTerm, toggleSaved };
}
