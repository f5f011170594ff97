import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { CARD_RADIUS } from "../../constants/layout";
import { createThemedStyles } from "../../contexts/ThemeContext";
import { useTermActions } from "../../hooks/useTermActions";
import { Touchable } from "../button/Touchable";
import { Icon, type IconName } from "../icon/Icon";
import { AppText } from "../text/AppText";

interface ActionTileProps {
  icon: IconName;
  label: string;
  accessibilityLabel?: string;
  isActive?: boolean;
  onPress: () => void;
}

function ActionTile({
  icon,
  label,
  accessibilityLabel,
  isActive,
  onPress,
}: ActionTileProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={[styles.tile, isActive && styles.activeTile]}
    >
      <Icon name={icon} color="primary" isFilled={isActive} />
      <AppText variant="caption">{label}</AppText>
    </Touchable>
  );
}

export function TermActionTiles({ term }: { term: string }): ReactElement {
  const styles = useStyles();
  const { isSaved, saveLabel, copyTerm, pronounceTerm, toggleSaved } = useTermActions(term);
  return (
    <View style={styles.tiles}>
      <ActionTile icon="copy" label="Copy" onPress={copyTerm} />
      <ActionTile icon="speaker" label="Pronounce" onPress={pronounceTerm} />
      <ActionTile
        icon="bookmark"
        label={isSaved ? "Saved" : "Save"}
        accessibilityLabel={saveLabel}
        isActive={isSaved}
        onPress={toggleSaved}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    tiles: { flexDirection: "row", flexWrap: "wrap", columnGap: "2%", rowGap: 8 },
    // Equal widths at the default text size; a tile with a wider label grows.
    tile: {
      flexGrow: 1,
      minWidth: "31.9%",
      paddingHorizontal: 8,
      paddingTop: 13,
      paddingBottom: 9,
      borderRadius: CARD_RADIUS,
      alignItems: "center",
      gap: 4,
      backgroundColor: colors.surfaceContainer,
    },
    activeTile: { backgroundColor: colors.primaryContainer },
  })
);
