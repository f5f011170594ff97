import { Fragment, type ReactElement, useRef } from "react";
import { type LayoutRectangle, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MIN_TOUCH_TARGET } from "../../constants/layout";
import type { NavigationHistory } from "../../contexts/NavigationHistoryContext";
import { createThemedStyles } from "../../contexts/ThemeContext";
import { IconButton } from "../button/IconButton";
import { Touchable } from "../button/Touchable";
import { Icon } from "../icon/Icon";
import { AppText } from "../text/AppText";

const MAX_ENTRY_WIDTH = 190;
const BAR_MARGIN = 8;
// Fewer entries seldom overflow the bar, so most lookups draw no fade.
const MIN_FADED_ENTRY_COUNT = 3;

interface NavigationHistoryBarProps {
  navigationHistory: NavigationHistory;
}

export function NavigationHistoryBar({
  navigationHistory: { entries, index: currentIndex, goToIndex },
}: NavigationHistoryBarProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<ScrollView>(null);
  const viewportWidthRef = useRef(0);
  const currentEntryCenterRef = useRef(0);

  function centerCurrentEntry(): void {
    const x = Math.max(0, currentEntryCenterRef.current - viewportWidthRef.current / 2);
    scrollViewRef.current?.scrollTo({ x, animated: false });
  }

  function recordViewport({ width }: LayoutRectangle): void {
    viewportWidthRef.current = width;
    centerCurrentEntry();
  }

  function recordCurrentEntry({ x, width }: LayoutRectangle): void {
    currentEntryCenterRef.current = x + width / 2;
    centerCurrentEntry();
  }

  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, 6) }]}>
      <IconButton
        icon="chevronLeft"
        iconSize={26}
        label="Back"
        background="none"
        color="primary"
        onPress={() => goToIndex(currentIndex - 1)}
      />
      <ScrollView
        ref={scrollViewRef}
        testID="navigation-history"
        horizontal
        scrollsToTop={false}
        showsHorizontalScrollIndicator={false}
        onLayout={({ nativeEvent }) => recordViewport(nativeEvent.layout)}
        onContentSizeChange={centerCurrentEntry}
        contentContainerStyle={styles.entries}
      >
        {entries.map(({ id, text }, index) => (
          <Fragment key={id}>
            {index > 0 && <Icon name="chevronRight" size={12} />}
            {index === currentIndex ? (
              <View
                onLayout={({ nativeEvent }) => recordCurrentEntry(nativeEvent.layout)}
                style={styles.entry}
              >
                <AppText variant="bar" font="bold" numberOfLines={1}>
                  {text}
                </AppText>
              </View>
            ) : (
              <Touchable
                aria-label={`${index < currentIndex ? "Back" : "Forward"} to ${text}`}
                onPress={() => goToIndex(index)}
                style={styles.entry}
              >
                <AppText variant="bar" color="onSurfaceVariant" numberOfLines={1}>
                  {text}
                </AppText>
              </Touchable>
            )}
          </Fragment>
        ))}
      </ScrollView>
      {entries.length >= MIN_FADED_ENTRY_COUNT && <View style={styles.edgeFade} />}
      <IconButton
        icon="chevronRight"
        iconSize={26}
        label="Forward"
        background="none"
        color="primary"
        disabled={currentIndex === entries.length - 1}
        onPress={() => goToIndex(currentIndex + 1)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    bar: {
      paddingTop: 6,
      paddingHorizontal: BAR_MARGIN,
      flexDirection: "row",
      alignItems: "center",
      borderTopWidth: StyleSheet.hairlineWidth,
      borderTopColor: colors.outline,
      backgroundColor: colors.surfaceContainer,
    },
    // Fades the entries that the scroll view clips at its edges.
    edgeFade: {
      position: "absolute",
      top: 0,
      bottom: 0,
      left: BAR_MARGIN + MIN_TOUCH_TARGET,
      right: BAR_MARGIN + MIN_TOUCH_TARGET,
      pointerEvents: "none",
      boxShadow: `inset 24px 0 16px -8px ${colors.surfaceContainer}, inset -24px 0 16px -8px ${colors.surfaceContainer}`,
    },
    entries: { paddingHorizontal: 12, flexGrow: 1, alignItems: "center", justifyContent: "center" },
    entry: {
      minWidth: MIN_TOUCH_TARGET,
      maxWidth: MAX_ENTRY_WIDTH,
      minHeight: MIN_TOUCH_TARGET,
      paddingHorizontal: 5,
      alignItems: "center",
      flexDirection: "row",
      justifyContent: "center",
    },
  })
);
