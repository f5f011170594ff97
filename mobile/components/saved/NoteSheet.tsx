import { type ReactElement, useState } from "react";

import { useSavedTerms } from "../../contexts/SavedTermsContext";
import { useDraft } from "../../hooks/useDraft";
import { MAX_NOTE_LENGTH, type SavedTerm } from "../../storage/records";
import { PrimaryButton } from "../button/PrimaryButton";
import { TextArea } from "../controls/TextArea";
import { FieldError } from "../message/FieldError";
import { Sheet } from "../sheet/Sheet";
import { SheetHeader } from "../sheet/SheetHeader";

export function NoteSheet({ savedTerm }: { savedTerm: SavedTerm }): ReactElement {
  const { updateNote } = useSavedTerms();
  const [hasFailed, setHasFailed] = useState(false);
  const draft = useDraft({
    key: `note:${savedTerm.id}`,
    initialValues: { text: savedTerm.note },
    discardTitle: "Discard your changes?",
  });

  async function saveNote(): Promise<void> {
    if (await updateNote(savedTerm.id, draft.values.text.trim())) {
      draft.closeSheet();
    } else {
      setHasFailed(true);
    }
  }

  return (
    <Sheet>
      <SheetHeader title={savedTerm.term} onClose={draft.requestClose} />
      <TextArea
        label="Note"
        placeholder="Add a note, such as where you want to use it"
        autoFocus
        maxLength={MAX_NOTE_LENGTH}
        value={draft.values.text}
        onChangeText={(text) => draft.changeValues({ text })}
      />
      {hasFailed && <FieldError message="Couldn't save the note. Try again." />}
      <PrimaryButton label="Save note" onPress={saveNote} />
    </Sheet>
  );
}
