import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { FadeInDown, FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { FADE_DURATION_MS, MIN_TOUCH_TARGET, SCREEN_MARGIN } from "../../constants/layout";
import { createThemedStyles } from "../../contexts/ThemeContext";
import { TextButton } from "../button/TextButton";
import { Icon } from "../icon/Icon";
import { AppText } from "../text/AppText";

// Clears the tallest bottom bar, Android's 80 dp tab bar.
const BOTTOM_OFFSET = 88;

export interface ToastContent {
  message: string;
  detail?: string;
  tone?: "success" | "error";
  action?: { label: string; onPress: () => void };
}

interface ToastProps {
  content: ToastContent;
  onDismiss: () => void;
}

export function Toast({ content, onDismiss }: ToastProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { message, detail, tone, action } = content;

  return (
    <Animated.View
      entering={FadeInDown.duration(FADE_DURATION_MS)}
      exiting={FadeOut.duration(FADE_DURATION_MS)}
      style={[styles.overlay, !action && styles.passive, { bottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      <View testID="toast" style={styles.toast}>
        <Icon
          name={tone === "error" ? "circleAlert" : "check"}
          size={18}
          color="onInverseSurface"
        />
        <View style={styles.texts}>
          <AppText variant="body" color="onInverseSurface">
            {message}
          </AppText>
          {detail !== undefined && (
            <AppText variant="tag" color="onInverseSurface">
              {detail}
            </AppText>
          )}
        </View>
        {action && (
          <TextButton
            label={action.label}
            color="inversePrimary"
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
          />
        )}
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    overlay: {
      position: "absolute",
      left: SCREEN_MARGIN,
      right: SCREEN_MARGIN,
      alignItems: "center",
      pointerEvents: "box-none",
    },
    toast: {
      maxWidth: "100%",
      minHeight: MIN_TOUCH_TARGET,
      paddingLeft: 18,
      paddingRight: 20,
      borderRadius: 24,
      flexDirection: "row",
      alignItems: "center",
      gap: 12,
      backgroundColor: colors.inverseSurface,
      boxShadow: "0 6px 20px rgba(0, 0, 0, 0.22)",
    },
    // A toast without an action passes touches to the rows that it covers.
    passive: { pointerEvents: "none" },
    texts: { flexShrink: 1, paddingVertical: 10 },
  })
);
