import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { TextVariant } from "../../constants/typography";
import { useIsNarrowWindow } from "../../hooks/useIsNarrowWindow";
import { AppText } from "./AppText";

const MAX_LARGE_LENGTH = 13;
const MAX_NARROW_LARGE_LENGTH = 9;
const MAX_MEDIUM_LENGTH = 30;

function getVariant(term: string, isNarrow: boolean): TextVariant {
  if (term.length <= (isNarrow ? MAX_NARROW_LARGE_LENGTH : MAX_LARGE_LENGTH)) {
    return "query";
  }
  return term.length <= MAX_MEDIUM_LENGTH ? "title" : "headline";
}

/** A term as the title of a screen. Longer terms get smaller type, and none is truncated. */
export function TermTitle({ term }: { term: string }): ReactElement {
  const isNarrow = useIsNarrowWindow();
  return (
    <AppText role="heading" variant={getVariant(term, isNarrow)} style={styles.title}>
      {term}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1, letterSpacing: -0.3 },
});
