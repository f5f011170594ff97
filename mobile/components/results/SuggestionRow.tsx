import type { Suggestion } from "@akin/contract";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { REGISTER_COLORS } from "../../constants/labels";
import { PILL_RADIUS } from "../../constants/layout";
import { createThemedStyles } from "../../contexts/ThemeContext";
import type { RankedSuggestion } from "../../utils/suggestionSections";
import { PressableRow } from "../card/Row";
import { AppText } from "../text/AppText";

const LONG_PRESS_DURATION_MS = 350;
const BAR_WIDTH = 34;
const BAR_HEIGHT = 4;
const ACCESSIBILITY_ACTIONS = [{ name: "longpress", label: "More actions" }];

interface SuggestionRowProps {
  suggestion: RankedSuggestion;
  isTinted: boolean;
  onPress: (term: string) => void;
  onLongPress: (suggestion: Suggestion) => void;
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

export function SuggestionRow({
  suggestion,
  isTinted,
  onPress,
  onLongPress,
}: SuggestionRowProps): ReactElement {
  const styles = useStyles();
  const { term, relativeScore, register, relation, isTopRanked } = suggestion;

  const longPress = Gesture.LongPress()
    .withTestId(`long-press:${term}`)
    .minDuration(LONG_PRESS_DURATION_MS)
    .runOnJS(true)
    .onStart(() => onLongPress(suggestion));

  return (
    <GestureDetector gesture={longPress} touchAction="pan-y">
      <PressableRow
        testID="suggestion-row"
        aria-label={getAccessibilityLabel(suggestion)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={() => onLongPress(suggestion)}
        onPress={() => onPress(term)}
        style={isTinted && styles.tinted}
      >
        <View style={styles.texts}>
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
        </View>
        <View style={styles.track}>
          <View style={[styles.bar, { width: Math.max(BAR_HEIGHT, relativeScore * BAR_WIDTH) }]} />
        </View>
      </PressableRow>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    tinted: { backgroundColor: colors.primaryContainer },
    texts: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 8 },
    term: { flexGrow: 1, flexShrink: 1 },
    track: { width: BAR_WIDTH, borderRadius: PILL_RADIUS, backgroundColor: colors.outline },
    bar: { height: BAR_HEIGHT, borderRadius: PILL_RADIUS, backgroundColor: colors.primary },
  })
);
