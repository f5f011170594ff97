import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { WRITE_FAILURE_MESSAGE } from "../../constants/labels";
import { useStartLookup } from "../../contexts/NavigationHistoryContext";
import { useSavedTerms } from "../../contexts/SavedTermsContext";
import { useShowToast } from "../../contexts/ToastContext";
import { useOfferUndo } from "../../hooks/useOfferUndo";
import type { SavedTerm } from "../../storage/records";
import { formatSavedDate } from "../../utils/formatSavedDate";
import { IconButton } from "../button/IconButton";
import { PressableRow } from "../card/Row";
import { AppText } from "../text/AppText";
import { SwipeToDelete } from "./SwipeToDelete";

export const SAVED_ROW_HEIGHT = 64;

const ACCESSIBILITY_ACTIONS = [{ name: "delete", label: "Delete" }];

interface SavedTermRowProps {
  savedTerm: SavedTerm;
  now: Date;
}

export function SavedTermRow({ savedTerm, now }: SavedTermRowProps): ReactElement {
  const { id, term, note, savedAt } = savedTerm;
  const { removeSavedTerm } = useSavedTerms();
  const startLookup = useStartLookup();
  const offerUndo = useOfferUndo();
  const showToast = useShowToast();
  const date = formatSavedDate(new Date(savedAt), now);

  async function deleteTerm(): Promise<boolean> {
    const isRemoved = await removeSavedTerm(id);
    if (isRemoved) {
      offerUndo(savedTerm);
    } else {
      showToast({ message: WRITE_FAILURE_MESSAGE, tone: "error" });
    }
    return isRemoved;
  }

  return (
    <SwipeToDelete itemName={term} onDelete={deleteTerm}>
      {(isOpen) => (
        <View style={styles.row}>
          <PressableRow
            testID="saved-row"
            aria-label={[term, note, date].filter(Boolean).join(", ")}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={deleteTerm}
            disabled={isOpen}
            onPress={() => startLookup(term)}
            style={styles.content}
          >
            <View style={styles.texts}>
              <View style={styles.heading}>
                <AppText font="semibold" style={styles.term}>
                  {term}
                </AppText>
                <AppText variant="tag" color="onSurfaceVariant">
                  {date}
                </AppText>
              </View>
              {note !== "" && (
                <AppText variant="caption" font="italic" color="onSurfaceVariant" numberOfLines={2}>
                  {note}
                </AppText>
              )}
            </View>
          </PressableRow>
          <IconButton
            icon="note"
            label={`${note === "" ? "Add" : "Edit"} note for ${term}`}
            background="none"
            color={note === "" ? "onSurfaceVariant" : "primary"}
            onPress={() => router.navigate({ pathname: "/note", params: { term } })}
          />
        </View>
      )}
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: 4, flexDirection: "row", alignItems: "center" },
  content: {
    flex: 1,
    minHeight: SAVED_ROW_HEIGHT,
    paddingRight: 2,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: 12,
  },
  term: { flexShrink: 1 },
});
