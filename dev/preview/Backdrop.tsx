import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

/** Dismisses on pointer down, so that the release of the opening long press has no effect. */
export function Backdrop({ onDismiss }: { onDismiss: () => void }): ReactElement {
  return <View testID="backdrop" onPointerDown={onDismiss} style={styles.backdrop} />;
}

const styles = StyleSheet.create({
  backdrop: { position: "absolute", inset: 0, backgroundColor: "rgba(10, 12, 10, 0.5)" },
});
