import { LegendList } from "@legendapp/list/react-native";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SCREEN_MARGIN } from "../../constants/layout";
import { useSavedTerms } from "../../contexts/SavedTermsContext";
import { useCurrentDate } from "../../hooks/useCurrentDate";
import { PrimaryButton } from "../button/PrimaryButton";
import { CardSegment } from "../card/CardSegment";
import { StateMessage } from "../message/StateMessage";
import { Screen } from "../screen/Screen";
import { ScreenTitle } from "../screen/ScreenTitle";
import { SAVED_ROW_HEIGHT, SavedTermRow } from "./SavedTermRow";

function SavedContent(): ReactElement {
  const { savedTerms, loadStatus, reload } = useSavedTerms();
  const now = useCurrentDate();
  const insets = useSafeAreaInsets();

  if (loadStatus === "failed") {
    return (
      <StateMessage
        icon="circleAlert"
        title="Couldn't open your saved terms"
        description="They are still on this device."
      >
        <PrimaryButton label="Retry" onPress={reload} />
      </StateMessage>
    );
  }
  if (savedTerms.length === 0) {
    return (
      <StateMessage
        icon="bookmark"
        title="Saved terms appear here"
        description="Tap the bookmark on any result to keep it for later."
      >
        <PrimaryButton label="Find a word" onPress={() => router.navigate("/")} />
      </StateMessage>
    );
  }
  return (
    <LegendList
      data={savedTerms}
      // Unchanged rows depend on both: for their corners and for their relative dates.
      extraData={`${savedTerms.length}:${now.toDateString()}`}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === savedTerms.length - 1}>
          <SavedTermRow savedTerm={item} now={now} />
        </CardSegment>
      )}
      recycleItems={false}
      showImmediately
      estimatedItemSize={SAVED_ROW_HEIGHT}
      style={styles.list}
      contentContainerStyle={{ paddingBottom: insets.bottom + SCREEN_MARGIN }}
    />
  );
}

export function SavedScreen(): ReactElement {
  return (
    <Screen>
      <ScreenTitle title="Saved" />
      <SavedContent />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
});
