import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { createThemedStyles } from "../../contexts/ThemeContext";
import { Icon } from "../icon/Icon";

const SIZE = 21;

interface CheckMarkProps {
  shape: "square" | "circle";
  isChecked: boolean;
}

/** The indicator of a checkbox (square) or a radio button (circle). */
export function CheckMark({ shape, isChecked }: CheckMarkProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.mark, styles[shape], isChecked && styles.checked]}>
      {isChecked && <Icon name="check" size={14} strokeWidth={3.5} color="onPrimary" />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    mark: {
      width: SIZE,
      height: SIZE,
      borderWidth: 1.5,
      borderColor: colors.onSurfaceVariant,
      alignItems: "center",
      justifyContent: "center",
    },
    square: { borderRadius: 6 },
    circle: { borderRadius: SIZE / 2 },
    checked: { borderColor: colors.primary, backgroundColor: colors.primary },
  })
);
