import type { PropsWithChildren, ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CARD_GAP, SCREEN_MARGIN } from "../../constants/layout";
import { useKeyboardHeight } from "../../hooks/useKeyboardHeight";

/** A column of cards whose end scrolls clear of the tab bar, the home bar and the keyboard. */
export function ScreenScrollView({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const paddingBottom = Math.max(insets.bottom, keyboardHeight) + SCREEN_MARGIN;
  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, gap: CARD_GAP },
});
