import type { PartOfSpeech, Sense } from "@akin/contract";
import { type ReactElement, useDeferredValue, useEffect, useEffectEvent, useRef } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { PART_OF_SPEECH_LABELS } from "../../constants/labels";
import { MIN_TOUCH_TARGET, SCREEN_MARGIN } from "../../constants/layout";
import { createThemedStyles } from "../../contexts/ThemeContext";
import { getSenseKeywords } from "../../utils/senseLabels";
import { Touchable } from "../button/Touchable";
import { AppText } from "../text/AppText";

// Keeps part of the previous tab visible beside the active one.
const ACTIVE_TAB_OFFSET = 72;
// One tab gives the bar its height. The others mount after the rows have been drawn.
const INITIAL_TAB_COUNT = 1;

interface SenseTabProps {
  index: number;
  pos: PartOfSpeech;
  keyword: string;
  isActive: boolean;
  onLayout: (index: number, x: number, isActive: boolean) => void;
  onSelect: (index: number) => void;
}

// A separate component, so that a scroll into the next sense renders two tabs instead of all.
function SenseTab({
  index,
  pos,
  keyword,
  isActive,
  onLayout,
  onSelect,
}: SenseTabProps): ReactElement {
  const styles = useStyles();
  const { name, abbreviation } = PART_OF_SPEECH_LABELS[pos];
  const color = isActive ? "primary" : "onSurfaceVariant";
  return (
    <Touchable
      role="tab"
      aria-label={`${name}, ${keyword}`}
      aria-selected={isActive}
      onLayout={({ nativeEvent }) => onLayout(index, nativeEvent.layout.x, isActive)}
      onPress={() => onSelect(index)}
      style={[styles.tab, isActive && styles.activeTab]}
    >
      <AppText variant="control" font="semibold" color={color}>
        <AppText variant="control" font="italic" color={color}>
          {abbreviation}
        </AppText>{" "}
        {keyword}
      </AppText>
    </Touchable>
  );
}

interface SenseTabBarProps {
  senses: readonly Sense[];
  activeIndex: number;
  onSelect: (index: number) => void;
}

export function SenseTabBar({ senses, activeIndex, onSelect }: SenseTabBarProps): ReactElement {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const tabOffsetsRef = useRef(new Map<number, number>());
  const keywords = getSenseKeywords(senses);
  const tabCount = useDeferredValue(senses.length, INITIAL_TAB_COUNT);

  function revealTab(index: number): void {
    const tabOffset = tabOffsetsRef.current.get(index);
    if (tabOffset !== undefined) {
      const x = Math.max(0, tabOffset - ACTIVE_TAB_OFFSET);
      scrollViewRef.current?.scrollTo({ x, animated: !isMotionReduced });
    }
  }

  const revealActiveTab = useEffectEvent(revealTab);
  useEffect(() => revealActiveTab(activeIndex), [activeIndex]);

  function recordTabOffset(index: number, x: number, isActive: boolean): void {
    tabOffsetsRef.current.set(index, x);
    if (isActive) {
      revealTab(index);
    }
  }

  return (
    <View style={styles.bar}>
      <View style={styles.baseline} />
      <ScrollView
        ref={scrollViewRef}
        role="tablist"
        aria-label="Meanings"
        horizontal
        // iOS ignores a tap on the status bar if several visible scroll views accept it.
        scrollsToTop={false}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      >
        {senses.slice(0, tabCount).map(({ id, pos }, index) => (
          <SenseTab
            key={id}
            index={index}
            pos={pos}
            keyword={keywords[index]}
            isActive={index === activeIndex}
            onLayout={recordTabOffset}
            onSelect={onSelect}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    bar: { backgroundColor: colors.surface },
    baseline: {
      position: "absolute",
      left: 0,
      right: 0,
      bottom: 0,
      height: StyleSheet.hairlineWidth,
      backgroundColor: colors.outline,
    },
    content: { paddingHorizontal: SCREEN_MARGIN + 4, gap: 20 },
    tab: {
      minWidth: MIN_TOUCH_TARGET,
      minHeight: MIN_TOUCH_TARGET,
      paddingTop: 8,
      paddingBottom: 6,
      justifyContent: "center",
      borderBottomWidth: 2,
      borderBottomColor: "transparent",
    },
    activeTab: { borderBottomColor: colors.primary },
  })
);
