import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SCREEN_MARGIN } from "../../constants/layout";
import { createThemedStyles } from "../../contexts/ThemeContext";
import { IconButton } from "../button/IconButton";
import { Icon } from "../icon/Icon";
import { AppText } from "../text/AppText";

export function LongPressHint({ onDismiss }: { onDismiss: () => void }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.hint}>
      <Icon name="pointer" size={18} color="primary" />
      <AppText variant="barCaption" color="primary" style={styles.text}>
        Hold a word to copy, hear or save it
      </AppText>
      <IconButton
        icon="close"
        iconSize={18}
        label="Dismiss hint"
        background="none"
        color="primary"
        onPress={onDismiss}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    hint: {
      paddingLeft: SCREEN_MARGIN + 5,
      paddingRight: 8,
      flexDirection: "row",
      alignItems: "center",
      gap: 10,
      backgroundColor: colors.primaryContainer,
    },
    text: { flex: 1, paddingVertical: 6 },
  })
);
