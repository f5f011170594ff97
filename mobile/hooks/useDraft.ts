import { router, useNavigation } from "expo-router";
import { useState } from "react";

import { type DraftValues, useScreenState } from "../contexts/ScreenStateContext";
import { useServices } from "../contexts/ServicesContext";

interface Draft<Values> {
  values: Values;
  changeValues: (changes: Partial<Values>) => void;
  /** Drops the draft and closes the sheet, after a successful submit. */
  closeSheet: () => void;
  /** Closes the sheet, after a confirmation if the text was edited. */
  requestClose: () => Promise<void>;
}

interface DraftOptions<Values> {
  key: string;
  initialValues: Values;
  discardTitle: string;
}

/**
 * The values of a form in a sheet. Android cannot prevent the swipe that dismisses a sheet, so they
 * are kept under `key` and return when the same form reopens.
 */
export function useDraft<Values extends DraftValues>({
  key,
  initialValues,
  discardTitle,
}: DraftOptions<Values>): Draft<Values> {
  const { drafts } = useScreenState();
  const { dialogs } = useServices();
  const navigation = useNavigation();
  const [values, setValues] = useState<Values>(() => ({ ...initialValues, ...drafts.get(key) }));

  function changeValues(changes: Partial<Values>): void {
    const nextValues = { ...values, ...changes };
    drafts.set(key, nextValues);
    setValues(nextValues);
  }

  function closeSheet(): void {
    drafts.delete(key);
    // The user may have swiped the sheet away while the submit was pending.
    if (navigation.isFocused()) {
      router.back();
    }
  }

  async function requestClose(): Promise<void> {
    const canDiscard =
      values.text.trim() === initialValues.text ||
      (await dialogs.confirm({
        title: discardTitle,
        message: "What you typed will be lost.",
        confirmLabel: "Discard",
        cancelLabel: "Keep editing",
      }));
    if (canDiscard) {
      closeSheet();
    }
  }

  return { values, changeValues, closeSheet, requestClose };
}
