import { TextButton } from "@akin/mobile/components/button/TextButton";
import { Card } from "@akin/mobile/components/card/Card";
import { AppText } from "@akin/mobile/components/text/AppText";
import type { ConfirmRequest, DialogService } from "@akin/mobile/services/types";
import { type ReactElement, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Backdrop } from "./Backdrop";

interface PendingDialog extends ConfirmRequest {
  resolve: (isConfirmed: boolean) => void;
}

let showDialog: ((dialog: PendingDialog) => void) | null = null;

export const previewDialogs: DialogService = {
  confirm: (request) =>
    new Promise((resolve) => (showDialog ? showDialog({ ...request, resolve }) : resolve(false))),
};

/** Replaces `Alert`, which does nothing in a browser. Shows the requests of `previewDialogs`. */
export function PreviewDialog(): ReactElement | null {
  const [dialog, setDialog] = useState<PendingDialog | null>(null);

  useEffect(() => {
    showDialog = setDialog;
    return () => {
      showDialog = null;
    };
  }, []);

  if (dialog === null) {
    return null;
  }

  function closeDialog(isConfirmed: boolean): void {
    dialog?.resolve(isConfirmed);
    setDialog(null);
  }

  return (
    <View style={styles.overlay}>
      <Backdrop onDismiss={() => closeDialog(false)} />
      <Card role="alertdialog" aria-label={dialog.title} aria-modal style={styles.dialog}>
        <View style={styles.content}>
          <AppText variant="headline">{dialog.title}</AppText>
          <AppText variant="body" color="onSurfaceVariant">
            {dialog.message}
          </AppText>
          <View style={styles.buttons}>
            <TextButton label={dialog.cancelLabel ?? "Cancel"} onPress={() => closeDialog(false)} />
            <TextButton
              label={dialog.confirmLabel}
              color="error"
              onPress={() => closeDialog(true)}
            />
          </View>
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: "absolute", inset: 0, padding: 36, justifyContent: "center" },
  dialog: { borderRadius: 24 },
  content: { paddingHorizontal: 24, paddingTop: 22, paddingBottom: 10, gap: 8 },
  buttons: { flexDirection: "row", flexWrap: "wrap", justifyContent: "flex-end", columnGap: 24 },
});
