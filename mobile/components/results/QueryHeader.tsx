import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { MIN_TOUCH_TARGET, SCREEN_MARGIN } from "../../constants/layout";
import { useTermActions } from "../../hooks/useTermActions";
import { IconButton } from "../button/IconButton";
import { Touchable } from "../button/Touchable";
import { Icon } from "../icon/Icon";
import { TermTitle } from "../text/TermTitle";

export function QueryHeader({ term }: { term: string }): ReactElement {
  const { pronounceTerm } = useTermActions(term);
  return (
    <View style={styles.header}>
      <Touchable
        aria-label={`${term}, details`}
        accessibilityHint="Opens meanings, translations and examples"
        onPress={() => router.navigate({ pathname: "/term", params: { term } })}
        style={styles.query}
      >
        <TermTitle term={term} />
        <View style={styles.chevron}>
          <Icon name="chevronRight" />
        </View>
      </Touchable>
      <IconButton
        icon="speaker"
        label="Pronounce"
        background="primary"
        color="onPrimary"
        onPress={pronounceTerm}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingLeft: SCREEN_MARGIN + 4,
    paddingRight: SCREEN_MARGIN,
    paddingBottom: 8,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
  },
  query: {
    flex: 1,
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
  },
  // Centers the chevron on the lowercase letters.
  chevron: { paddingTop: 6 },
});
