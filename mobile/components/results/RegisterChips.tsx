import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { REGISTER_FILTER_LABELS } from "../../constants/labels";
import { MIN_TOUCH_TARGET, PILL_RADIUS, SCREEN_MARGIN } from "../../constants/layout";
import { createThemedStyles } from "../../contexts/ThemeContext";
import type { RegisterFilter } from "../../storage/records";
import { Touchable } from "../button/Touchable";
import { AppText } from "../text/AppText";

const REGISTER_FILTERS = Object.keys(REGISTER_FILTER_LABELS) as RegisterFilter[];

interface RegisterChipsProps {
  value: RegisterFilter;
  onChange: (value: RegisterFilter) => void;
}

export function RegisterChips({ value, onChange }: RegisterChipsProps): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      role="radiogroup"
      aria-label="Register"
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
    >
      {REGISTER_FILTERS.map((registerFilter) => {
        const isSelected = registerFilter === value;
        return (
          <Touchable
            key={registerFilter}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(registerFilter)}
            style={styles.touchTarget}
          >
            <View style={[styles.chip, isSelected && styles.selectedChip]}>
              <AppText variant="control" color={isSelected ? "onInverseSurface" : "onSurface"}>
                {REGISTER_FILTER_LABELS[registerFilter]}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingTop: 2, gap: 6 },
    touchTarget: {
      flexGrow: 1,
      minWidth: MIN_TOUCH_TARGET,
      minHeight: MIN_TOUCH_TARGET,
      justifyContent: "center",
    },
    chip: {
      paddingHorizontal: 9,
      paddingVertical: 7,
      borderRadius: PILL_RADIUS,
      alignItems: "center",
      backgroundColor: colors.surfaceContainer,
    },
    selectedChip: { backgroundColor: colors.inverseSurface },
  })
);
