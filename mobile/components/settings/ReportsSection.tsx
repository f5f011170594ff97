import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { ColorToken } from "../../constants/colors";
import { WRITE_FAILURE_MESSAGE } from "../../constants/labels";
import { useReports } from "../../contexts/ReportsContext";
import { useServices } from "../../contexts/ServicesContext";
import { useShowToast } from "../../contexts/ToastContext";
import type { Report } from "../../storage/records";
import { IconButton } from "../button/IconButton";
import { TextButton } from "../button/TextButton";
import { Card } from "../card/Card";
import { Row } from "../card/Row";
import { Section } from "../card/Section";
import { Icon } from "../icon/Icon";
import { REPORT_TOASTS } from "../report/reportToasts";
import { AppText } from "../text/AppText";

// Every unsent report is listed, but only the newest sent ones.
const SENT_REPORT_COUNT = 3;

const STATUS_LABELS: Record<Report["status"], { text: string; color: ColorToken }> = {
  queued: { text: "Queued", color: "warning" },
  sent: { text: "Sent", color: "onSurfaceVariant" },
  failed: { text: "Couldn't be sent", color: "error" },
};

function ReportRow({ report }: { report: Report }): ReactElement {
  const { id, query, suggestion, status, failureReason } = report;
  const { retryReport, removeReport } = useReports();
  const { dialogs } = useServices();
  const showToast = useShowToast();
  const { text, color } = STATUS_LABELS[status];
  const isOverLimit = status === "failed" && failureReason === "daily_limit";

  async function confirmAndRemove(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: "Delete this report?",
      message: "It hasn't been sent, so nobody will review it.",
      confirmLabel: "Delete",
    });
    if (isConfirmed && !(await removeReport(id))) {
      showToast({ message: WRITE_FAILURE_MESSAGE, tone: "error" });
    }
  }

  return (
    <Row testID="report-row">
      <View accessible style={styles.texts}>
        <AppText>{`${query} › ${suggestion}`}</AppText>
        <AppText variant="caption" color={color}>
          {isOverLimit ? "Daily limit reached" : text}
        </AppText>
      </View>
      {status === "queued" && <Icon name="clock" size={18} color="warning" />}
      {status === "sent" && <Icon name="check" size={18} color="primary" />}
      {status === "failed" && (
        <View style={styles.actions}>
          <TextButton
            label="Retry"
            accessibilityLabel={`Retry the report on ${suggestion}`}
            onPress={async () => showToast(REPORT_TOASTS[await retryReport(id)])}
          />
          <IconButton
            icon="trash"
            iconSize={18}
            label={`Delete the report on ${suggestion}`}
            background="none"
            color="onSurfaceVariant"
            onPress={confirmAndRemove}
          />
        </View>
      )}
    </Row>
  );
}

export function ReportsSection(): ReactElement | null {
  const { reports } = useReports();
  if (reports.length === 0) {
    return null;
  }
  const unsentReports = reports.filter(({ status }) => status !== "sent");
  const sentReports = reports.filter(({ status }) => status === "sent").slice(0, SENT_REPORT_COUNT);

  return (
    <Section title="Reports">
      <Card>
        {[...unsentReports, ...sentReports].map((report) => (
          <ReportRow key={report.id} report={report} />
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  // Aligns the icon, not its touch target, with the icons of the other rows.
  actions: { marginRight: -13, flexDirection: "row", alignItems: "center" },
  texts: { flex: 1, paddingVertical: 2 },
});
