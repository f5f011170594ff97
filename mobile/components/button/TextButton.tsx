import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { ColorToken } from "../../constants/colors";
import { MIN_TOUCH_TARGET } from "../../constants/layout";
import { AppText } from "../text/AppText";
import { Touchable } from "./Touchable";

interface TextButtonProps {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  color?: ColorToken;
}

export function TextButton({
  label,
  onPress,
  accessibilityLabel = label,
  color = "primary",
}: TextButtonProps): ReactElement {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.button}>
      <AppText variant="body" font="semibold" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
  },
});
