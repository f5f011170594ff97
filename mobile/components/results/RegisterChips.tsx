import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { REGISTER_FILTER_LABELS } from "../../constants/labels";
import { MIN_TOUCH_TARGET, SCREEN_MARGIN } from "../../constants/layout";
import { createThemedStyles } from "../../contexts/ThemeContext";
import { useIsNarrowWindow } from "../../hooks/useIsNarrowWindow";
import type { RegisterFilter } from "../../storage/records";
import { Touchable } from "../button/Touchable";
import { AppText } from "../text/AppText";

const REGISTER_FILTERS = Object.keys(REGISTER_FILTER_LABELS) as RegisterFilter[];

interface RegisterChipProps {
  value: RegisterFilter;
  isSelected: boolean;
  onSelect: (value: RegisterFilter) => void;
}

// A separate component, so that a new selection renders two chips instead of all.
function RegisterChip({ value, isSelected, onSelect }: RegisterChipProps): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrowWindow();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onSelect(value)}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        <AppText
          variant={isNarrow ? "tag" : "control"}
          color={isSelected ? "onInverseSurface" : "onSurface"}
        >
          {REGISTER_FILTER_LABELS[value]}
        </AppText>
      </View>
    </Touchable>
  );
}

interface RegisterChipsProps {
  value: RegisterFilter;
  onChange: (value: RegisterFilter) => void;
}

export function RegisterChips({ value, onChange }: RegisterChipsProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Register" style={styles.chips}>
      {REGISTER_FILTERS.map((filter) => (
        <RegisterChip
          key={filter}
          value={filter}
          isSelected={filter === value}
          onSelect={onChange}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    // The chips grow to fill the row, and wrap at large text sizes.
    chips: {
      paddingHorizontal: SCREEN_MARGIN,
      paddingTop: 2,
      flexDirection: "row",
      flexWrap: "wrap",
      columnGap: 5,
    },
    touchTarget: {
      flexGrow: 1,
      minWidth: MIN_TOUCH_TARGET,
      minHeight: MIN_TOUCH_TARGET,
      paddingVertical: 3,
      justifyContent: "center",
    },
    chip: {
      paddingHorizontal: 5,
      paddingVertical: 7,
      borderRadius: 18,
      alignItems: "center",
      backgroundColor: colors.surfaceContainer,
    },
    selectedChip: { backgroundColor: colors.inverseSurface },
  })
);
