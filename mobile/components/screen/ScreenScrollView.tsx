import { type PropsWithChildren, type ReactElement, useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CARD_GAP, SCREEN_MARGIN } from "../../constants/layout";
import { createThemedStyles } from "../../contexts/ThemeContext";
import { useKeyboardHeight } from "../../hooks/useKeyboardHeight";

const SCROLL_EVENT_INTERVAL_MS = 16;

/** A column of cards whose end scrolls clear of the tab bar, the home bar and the keyboard. */
export function ScreenScrollView({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const [isScrolled, setIsScrolled] = useState(false);
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const paddingBottom = Math.max(insets.bottom, keyboardHeight) + SCREEN_MARGIN;
  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      style={[styles.scrollView, isScrolled && styles.scrolled]}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    scrollView: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: "transparent" },
    scrolled: { borderTopColor: colors.outline },
    content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, gap: CARD_GAP },
  })
);
