import { SHEET_RADIUS } from "@akin/mobile/constants/layout";
import { router } from "expo-router";
import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Backdrop } from "./Backdrop";

/** Replaces a native form sheet. preview.css animates it. */
export function PreviewSheet({ children }: PropsWithChildren): ReactElement {
  return (
    <View style={styles.container}>
      <Backdrop onDismiss={() => router.back()} />
      <View role="dialog" aria-modal style={styles.sheet}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: "flex-end", overflow: "hidden" },
  sheet: {
    overflow: "hidden",
    borderTopLeftRadius: SHEET_RADIUS,
    borderTopRightRadius: SHEET_RADIUS,
    boxShadow: "0 -1px 0 rgba(255, 255, 255, 0.12)",
  },
});
