import type { ReactElement } from "react";

import { WRITE_FAILURE_MESSAGE } from "../../constants/labels";
import { useHistory } from "../../contexts/HistoryContext";
import { useSavedTerms } from "../../contexts/SavedTermsContext";
import { useServices } from "../../contexts/ServicesContext";
import { useShowToast } from "../../contexts/ToastContext";
import { ActionRow } from "../card/ActionRow";
import { Card } from "../card/Card";
import { Section } from "../card/Section";

interface ClearRowProps {
  label: string;
  warning: string;
  successMessage: string;
  isEmpty: boolean;
  onClear: () => Promise<boolean>;
}

function ClearRow({
  label,
  warning,
  successMessage,
  isEmpty,
  onClear,
}: ClearRowProps): ReactElement {
  const { dialogs } = useServices();
  const showToast = useShowToast();

  async function confirmAndClear(): Promise<void> {
    if (!(await dialogs.confirm({ title: `${label}?`, message: warning, confirmLabel: "Clear" }))) {
      return;
    }
    const isCleared = await onClear();
    showToast(
      isCleared ? { message: successMessage } : { message: WRITE_FAILURE_MESSAGE, tone: "error" }
    );
  }

  return <ActionRow label={label} isDestructive disabled={isEmpty} onPress={confirmAndClear} />;
}

export function ClearDataSection(): ReactElement {
  const { entries, clearHistory } = useHistory();
  const { savedTerms, clearSavedTerms } = useSavedTerms();
  return (
    <Section title="Your data">
      <Card>
        <ClearRow
          label="Clear history"
          warning="This removes all of your recent lookups. It can't be undone."
          successMessage="History cleared"
          isEmpty={entries.length === 0}
          onClear={clearHistory}
        />
        <ClearRow
          label="Clear saved"
          warning="This removes all of your saved terms and their notes. It can't be undone."
          successMessage="Saved terms cleared"
          isEmpty={savedTerms.length === 0}
          onClear={clearSavedTerms}
        />
      </Card>
    </Section>
  );
}
