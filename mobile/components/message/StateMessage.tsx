import type { PropsWithChildren, ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { PILL_RADIUS } from "../../constants/layout";
import { createThemedStyles } from "../../contexts/ThemeContext";
import { Icon, type IconName } from "../icon/Icon";
import { AppText } from "../text/AppText";

interface StateMessageProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  description?: string;
}

/** An empty or error state that fills the remaining screen. `children` are its actions. */
export function StateMessage({
  icon,
  title,
  description,
  children,
}: StateMessageProps): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View style={styles.badge}>
        <Icon name={icon} size={32} strokeWidth={1.75} color="primary" />
      </View>
      <AppText role="heading" aria-live="polite" variant="headline" style={styles.title}>
        {title}
      </AppText>
      {description !== undefined && (
        <AppText variant="body" color="onSurfaceVariant" style={styles.description}>
          {description}
        </AppText>
      )}
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    content: {
      flexGrow: 1,
      paddingHorizontal: 24,
      paddingTop: 24,
      paddingBottom: 120,
      alignItems: "center",
      justifyContent: "center",
      gap: 8,
    },
    badge: {
      marginBottom: 10,
      padding: 20,
      borderRadius: PILL_RADIUS,
      backgroundColor: colors.primaryContainer,
    },
    title: { alignSelf: "stretch", textAlign: "center" },
    description: { maxWidth: 290, textAlign: "center" },
    actions: {
      alignSelf: "stretch",
      marginTop: 12,
      flexDirection: "row",
      flexWrap: "wrap",
      justifyContent: "center",
      gap: 10,
    },
  })
);
