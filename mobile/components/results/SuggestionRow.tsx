import type { ReactElement } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";

import { REGISTER_COLORS } from "../../constants/labels";
import { CARD_PADDING, PILL_RADIUS } from "../../constants/layout";
import { createThemedStyles } from "../../contexts/ThemeContext";
import type { SuggestionItem } from "../../utils/resultItems";
import type { RankedSuggestion } from "../../utils/suggestionSections";
import { useCardSegmentStyles } from "../card/CardSegment";
import { PressableRow } from "../card/Row";
import { Separator } from "../card/Separator";
import { AppText } from "../text/AppText";
import { LongPressArea } from "./LongPressArea";

const BAR_WIDTH = 34;
const BAR_HEIGHT = 4;
const BAR_GAP = 12;
const ACCESSIBILITY_ACTIONS = [{ name: "longpress", label: "More actions" }];

interface SuggestionRowProps {
  item: SuggestionItem;
  onPress: (term: string) => void;
  onLongPress: (itemKey: string) => void;
}

function getAccessibilityLabel(suggestion: RankedSuggestion): string {
  const { term, isTopRanked, register, relation } = suggestion;
  return [
    term,
    isTopRanked && "top match",
    register !== "neutral" && register,
    relation === "analogy" && "related",
  ]
    .filter(Boolean)
    .join(", ");
}

function getBarStyle(relativeScore: number): ViewStyle {
  const width = Math.max(BAR_HEIGHT, relativeScore * BAR_WIDTH);
  return { width, marginRight: BAR_WIDTH - width };
}

/** Has no nested views, because a sort or a filter would render each of them in every row. */
export function SuggestionRow({ item, onPress, onLongPress }: SuggestionRowProps): ReactElement {
  const styles = useStyles();
  const segmentStyles = useCardSegmentStyles();
  const { key, suggestion, isTinted, isLastInSection } = item;
  const { term, relativeScore, register, relation, isTopRanked } = suggestion;

  return (
    <PressableRow
      testID="suggestion-row"
      aria-label={getAccessibilityLabel(suggestion)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={() => onLongPress(key)}
      onPress={() => onPress(term)}
      style={[
        segmentStyles.segment,
        isLastInSection && segmentStyles.last,
        styles.row,
        isTinted && styles.tinted,
      ]}
    >
      <AppText
        testID="suggestion-term"
        font={isTopRanked ? "bold" : "regular"}
        color={isTinted ? "primary" : "onSurface"}
        style={styles.term}
      >
        {term}
      </AppText>
      {register !== "neutral" && (
        <AppText variant="tag" font="italic" color={REGISTER_COLORS[register]}>
          {register}
        </AppText>
      )}
      {relation === "analogy" && (
        <AppText variant="tag" font="italic" color="onSurfaceVariant">
          related
        </AppText>
      )}
      <View style={styles.track} />
      <View style={[styles.track, styles.bar, getBarStyle(relativeScore)]} />
      <Separator style={segmentStyles.separator} />
      <LongPressArea itemKey={key} onLongPress={onLongPress} />
    </PressableRow>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    // The tags wrap below a long term, and the bar stays centered beside them.
    row: {
      paddingRight: CARD_PADDING + BAR_WIDTH + BAR_GAP,
      flexWrap: "wrap",
      alignContent: "center",
      columnGap: 8,
    },
    tinted: { backgroundColor: colors.primaryContainer },
    term: { flexGrow: 1, flexShrink: 1 },
    track: {
      position: "absolute",
      right: CARD_PADDING,
      width: BAR_WIDTH,
      height: BAR_HEIGHT,
      borderRadius: PILL_RADIUS,
      backgroundColor: colors.outline,
    },
    bar: { backgroundColor: colors.primary },
  })
);
