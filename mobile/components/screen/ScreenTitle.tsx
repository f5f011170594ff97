import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { CARD_GAP, SCREEN_MARGIN } from "../../constants/layout";
import { AppText } from "../text/AppText";

interface ScreenTitleProps {
  title: string;
  accessory?: ReactNode;
}

export function ScreenTitle({ title, accessory }: ScreenTitleProps): ReactElement {
  return (
    <View style={styles.container}>
      <AppText role="heading" variant="screenTitle" style={styles.title}>
        {title}
      </AppText>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    paddingHorizontal: SCREEN_MARGIN + 4,
    paddingTop: 16,
    paddingBottom: CARD_GAP,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
  title: { letterSpacing: -0.3 },
});
