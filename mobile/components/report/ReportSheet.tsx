import { MAX_COMMENT_LENGTH, type ReportReason } from "@akin/contract";
import { type ReactElement, useState } from "react";

import { REPORT_REASON_LABELS } from "../../constants/labels";
import { useReports } from "../../contexts/ReportsContext";
import { useShowToast } from "../../contexts/ToastContext";
import { useDraft } from "../../hooks/useDraft";
import type { ReportParams } from "../../utils/routeParams";
import { PrimaryButton } from "../button/PrimaryButton";
import { Section } from "../card/Section";
import { RadioList } from "../controls/RadioList";
import { TextArea } from "../controls/TextArea";
import { FieldError } from "../message/FieldError";
import { Sheet } from "../sheet/Sheet";
import { SheetHeader } from "../sheet/SheetHeader";
import { REPORT_TOASTS } from "./reportToasts";
import { ReportSubject } from "./ReportSubject";

export function ReportSheet({ query, senseId, suggestion }: ReportParams): ReactElement {
  const { submitReport } = useReports();
  const showToast = useShowToast();
  const [status, setStatus] = useState<"editing" | "sending" | "failed">("editing");
  const draft = useDraft<{ text: string; reason: ReportReason }>({
    key: `report:${senseId}:${suggestion}`,
    initialValues: { text: "", reason: "wrong_meaning" },
    discardTitle: "Discard this report?",
  });

  async function sendReport(): Promise<void> {
    setStatus("sending");
    const { reason, text: comment } = draft.values;
    const outcome = await submitReport({ query, senseId, suggestion, reason, comment });
    if (outcome === "not_stored") {
      setStatus("failed");
      return;
    }
    draft.closeSheet();
    showToast(REPORT_TOASTS[outcome]);
  }

  return (
    <Sheet>
      <SheetHeader title="Report a suggestion" onClose={draft.requestClose} />
      <ReportSubject query={query} senseId={senseId} suggestion={suggestion} />
      <Section title="What’s wrong?">
        <RadioList
          label="Reason"
          optionLabels={REPORT_REASON_LABELS}
          value={draft.values.reason}
          onChange={(reason) => draft.changeValues({ reason })}
        />
      </Section>
      <TextArea
        label="Comment"
        placeholder="Add a comment (optional)"
        maxLength={MAX_COMMENT_LENGTH}
        value={draft.values.text}
        onChangeText={(text) => draft.changeValues({ text })}
      />
      {status === "failed" && <FieldError message={REPORT_TOASTS.not_stored.message} />}
      <PrimaryButton label="Send" isBusy={status === "sending"} onPress={sendReport} />
    </Sheet>
  );
}
