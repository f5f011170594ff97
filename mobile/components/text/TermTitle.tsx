import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { TextVariant } from "../../constants/typography";
import { AppText } from "./AppText";

const MAX_LARGE_LENGTH = 12;
const MAX_MEDIUM_LENGTH = 30;

function getVariant(term: string): TextVariant {
  if (term.length <= MAX_LARGE_LENGTH) {
    return "query";
  }
  return term.length <= MAX_MEDIUM_LENGTH ? "title" : "headline";
}

/** A term as the title of a screen. Longer terms get smaller type, and none is truncated. */
export function TermTitle({ term }: { term: string }): ReactElement {
  return (
    <AppText role="heading" variant={getVariant(term)} style={styles.title}>
      {term}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1, letterSpacing: -0.3 },
});
