import { type PropsWithChildren, type ReactElement, useRef } from "react";
import { Platform, ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CARD_GAP, PILL_RADIUS, SCREEN_MARGIN } from "../../constants/layout";
import { createThemedStyles } from "../../contexts/ThemeContext";
import { useKeyboardHeight } from "../../hooks/useKeyboardHeight";

const MIN_TOP_GAP = 16;

/**
 * The content of a form sheet, which takes its height from it. Both platforms lift the sheet above
 * the keyboard, so the content is limited to the remaining height and scrolls inside it.
 */
export function Sheet({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const keyboardHeight = useKeyboardHeight();
  const scrollViewRef = useRef<ScrollView>(null);

  // UIKit adds the bottom inset to the height of a sheet; on Android the content includes it.
  const nativeBottomInset = Platform.OS === "ios" ? insets.bottom : 0;
  const paddingBottom = insets.bottom - nativeBottomInset + SCREEN_MARGIN;
  const maxHeight =
    windowHeight - insets.top - MIN_TOP_GAP - Math.max(keyboardHeight, nativeBottomInset);

  // In every form, the text field and the submit button come last.
  function revealFormEnd(): void {
    if (keyboardHeight > 0) {
      scrollViewRef.current?.scrollToEnd();
    }
  }

  // On iOS, react-native-screens stretches a scroll view that is the sheet's child or first descendant
  // to the whole sheet, including the part behind the keyboard. The container and grabber prevent it.
  return (
    <View testID="sheet" collapsable={false} style={[styles.sheet, { maxHeight }]}>
      <View style={styles.grabber} />
      <ScrollView
        ref={scrollViewRef}
        nestedScrollEnabled
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        onLayout={revealFormEnd}
        style={styles.scrollView}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    sheet: { backgroundColor: colors.surface },
    scrollView: { flexGrow: 0 },
    content: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, gap: CARD_GAP },
    // Android has no native grabber.
    grabber: {
      alignSelf: "center",
      marginVertical: 8,
      width: 36,
      height: 5,
      borderRadius: PILL_RADIUS,
      backgroundColor: colors.outline,
    },
  })
);
