import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { ColorToken } from "../../constants/colors";
import { CARD_PADDING } from "../../constants/layout";
import { createThemedStyles } from "../../contexts/ThemeContext";
import { TextButton } from "../button/TextButton";
import { Icon, type IconName } from "../icon/Icon";
import { AppText } from "../text/AppText";

interface NoticeProps {
  icon: IconName;
  message: string;
  color?: ColorToken;
  action?: { label: string; onPress: () => void };
}

/** A one-line status with an optional action, as a banner or as a row inside a card. */
export function Notice({
  icon,
  message,
  color = "onSurfaceVariant",
  action,
}: NoticeProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.notice}>
      <View style={styles.status}>
        <Icon name={icon} size={18} color={color} />
        <AppText aria-live="polite" variant="control" color={color} style={styles.message}>
          {message}
        </AppText>
      </View>
      {action && <TextButton label={action.label} onPress={action.onPress} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    notice: {
      paddingHorizontal: CARD_PADDING,
      borderRadius: 12,
      flexDirection: "row",
      flexWrap: "wrap",
      alignItems: "center",
      justifyContent: "flex-end",
      columnGap: 12,
      backgroundColor: colors.surfaceContainer,
    },
    status: {
      flexGrow: 1,
      flexBasis: 170,
      paddingVertical: 12,
      flexDirection: "row",
      alignItems: "center",
      gap: 10,
    },
    message: { flex: 1 },
  })
);
