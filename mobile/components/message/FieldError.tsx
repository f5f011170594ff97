import { type ReactElement, useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";

import { Icon } from "../icon/Icon";
import { AppText } from "../text/AppText";

export function FieldError({ message }: { message: string }): ReactElement {
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);

  return (
    <View style={styles.container}>
      <Icon name="circleAlert" size={16} color="error" />
      <AppText role="alert" variant="caption" color="error" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: 4, flexDirection: "row", alignItems: "center", gap: 8 },
  message: { flex: 1 },
});
