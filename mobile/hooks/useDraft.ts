import { router, useNavigation } from "expo-router";
import { useState } from "react";

import { useScreenState } from "../contexts/ScreenStateContext";
import { useServices } from "../contexts/ServicesContext";

export interface Draft {
  text: string;
  changeText: (text: string) => void;
  /** Drops the draft and closes the sheet, after a successful submit. */
  closeSheet: () => void;
  /** Closes the sheet, and asks first if the text was edited. */
  requestClose: () => Promise<void>;
}

interface DraftOptions {
  key: string;
  initialText: string;
  discardTitle: string;
}

/**
 * The text of a form in a sheet. Android cannot prevent the swipe that dismisses a sheet, so the text
 * is kept under `key` and returns when the same form reopens.
 */
export function useDraft({ key, initialText, discardTitle }: DraftOptions): Draft {
  const { drafts } = useScreenState();
  const { dialogs } = useServices();
  const navigation = useNavigation();
  const [text, setText] = useState(() => drafts.get(key) ?? initialText);

  function changeText(nextText: string): void {
    drafts.set(key, nextText);
    setText(nextText);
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
      text.trim() === initialText ||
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

  return { text, changeText, closeSheet, requestClose };
}
