import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { MIN_TOUCH_TARGET } from "../../constants/layout";
import { createThemedStyles } from "../../contexts/ThemeContext";
import { AppText } from "../text/AppText";
import { Touchable } from "./Touchable";

interface TermChipProps {
  term: string;
  onPress: (term: string) => void;
}

export function TermChip({ term, onPress }: TermChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable onPress={() => onPress(term)} style={styles.chip}>
      <AppText font="semibold" color="primary">
        {term}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    chip: {
      maxWidth: "100%",
      minHeight: MIN_TOUCH_TARGET,
      paddingHorizontal: 18,
      paddingVertical: 6,
      borderRadius: 24,
      justifyContent: "center",
      backgroundColor: colors.surfaceContainer,
    },
  })
);
