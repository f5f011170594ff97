import type { ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import type { PressableProps, StyleProp, ViewProps, ViewStyle } from "react-native";

import { CARD_PADDING, ROW_HEIGHT } from "../../constants/layout";
import { createThemedStyles } from "../../contexts/ThemeContext";

export interface PressableRowProps extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

/** The horizontal layout of one row in a card. */
export function Row({ style, ...viewProps }: ViewProps): ReactElement {
  return <View style={[useStyles().row, style]} {...viewProps} />;
}

/** A row that is a button, and is tinted while it is pressed. */
export function PressableRow({ style, ...pressableProps }: PressableRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.row, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    row: {
      minHeight: ROW_HEIGHT,
      paddingHorizontal: CARD_PADDING,
      paddingVertical: 8,
      flexDirection: "row",
      alignItems: "center",
      columnGap: 12,
    },
    pressed: { backgroundColor: colors.surfacePressed },
  })
);
