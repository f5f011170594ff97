import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { CARD_RADIUS, SCREEN_MARGIN } from "../../constants/layout";
import { createThemedStyles } from "../../contexts/ThemeContext";
import { Separator } from "./Separator";

interface CardSegmentProps extends PropsWithChildren {
  isFirst?: boolean;
  isLast?: boolean;
}

/** One item of a virtualized list, drawn so that consecutive items look like a single card. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactElement {
  const styles = useCardSegmentStyles();
  return (
    <View style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>
      {children}
      {!isFirst && <Separator style={styles.separator} />}
    </View>
  );
}

/** Also for list items that render often, and save a view by being their own segment. */
export const useCardSegmentStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    segment: {
      marginHorizontal: SCREEN_MARGIN,
      overflow: "hidden",
      backgroundColor: colors.surfaceContainer,
    },
    // Drawn over the content, so that consecutive tinted rows have no gap.
    separator: { position: "absolute", top: 0, left: 0, right: 0 },
    first: { borderTopLeftRadius: CARD_RADIUS, borderTopRightRadius: CARD_RADIUS },
    last: { borderBottomLeftRadius: CARD_RADIUS, borderBottomRightRadius: CARD_RADIUS },
  })
);
