import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated, { FadeIn, FadeOut } from "react-native-reanimated";

import { FADE_DURATION_MS } from "../../constants/layout";
import { useServices } from "../../contexts/ServicesContext";
import { useTermActions } from "../../hooks/useTermActions";
import { IconButton } from "../button/IconButton";
import { TopBar } from "../screen/TopBar";
import { AppText } from "../text/AppText";

interface ResultsTopBarProps {
  term: string;
  isTitleVisible: boolean;
  canSave: boolean;
}

export function ResultsTopBar({ term, isTitleVisible, canSave }: ResultsTopBarProps): ReactElement {
  const { isSaved, saveLabel, toggleSaved } = useTermActions(term);
  const { createId } = useServices();

  function openSearch(): void {
    router.dismissTo({ pathname: "/", params: { focusRequestId: createId() } });
  }

  return (
    <TopBar>
      <IconButton icon="search" label="New search" onPress={openSearch} />
      {isTitleVisible && (
        <Animated.View
          entering={FadeIn.duration(FADE_DURATION_MS)}
          exiting={FadeOut.duration(FADE_DURATION_MS)}
          style={styles.title}
        >
          <AppText testID="collapsed-title" variant="field" font="bold" numberOfLines={1}>
            {term}
          </AppText>
        </Animated.View>
      )}
      {canSave && (
        <IconButton
          icon="bookmark"
          label={saveLabel}
          color={isSaved ? "primary" : "onSurface"}
          isFilled={isSaved}
          onPress={toggleSaved}
        />
      )}
    </TopBar>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1 },
});
