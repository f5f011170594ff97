import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SCREEN_MARGIN } from "../../constants/layout";

export function TopBar({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.bar}>{children}</View>;
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 6,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: 12,
  },
});
