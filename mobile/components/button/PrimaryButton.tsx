import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { PILL_RADIUS } from "../../constants/layout";
import { createThemedStyles, useColors } from "../../contexts/ThemeContext";
import { AppText } from "../text/AppText";
import { Touchable } from "./Touchable";

interface PrimaryButtonProps {
  label: string;
  onPress: () => void;
  isBusy?: boolean;
}

export function PrimaryButton({
  label,
  onPress,
  isBusy = false,
}: PrimaryButtonProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={styles.button}
    >
      {isBusy ? (
        <ActivityIndicator color={colors.onPrimary} />
      ) : (
        <AppText font="semibold" color="onPrimary" style={styles.label}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    button: {
      minHeight: 50,
      paddingHorizontal: 32,
      paddingVertical: 8,
      borderRadius: PILL_RADIUS,
      alignItems: "center",
      justifyContent: "center",
      backgroundColor: colors.primary,
    },
    label: { textAlign: "center" },
  })
);
