import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { MIN_TOUCH_TARGET } from "../../constants/layout";
import { useServices } from "../../contexts/ServicesContext";
import { createThemedStyles } from "../../contexts/ThemeContext";
import { Touchable } from "../button/Touchable";
import { AppText } from "../text/AppText";

const TRACK_HEIGHT = 38;
const TRACK_INSET = (MIN_TOUCH_TARGET - TRACK_HEIGHT) / 2;
const THUMB_INSET = 2;

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** "tab" if the segments switch the content below them. */
  segmentRole?: "radio" | "tab";
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  segmentRole = "radio",
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const { haptics } = useServices();
  const isTabList = segmentRole === "tab";

  function selectValue(nextValue: Value): void {
    haptics.play("selection");
    onChange(nextValue);
  }

  return (
    <View role={isTabList ? "tablist" : "radiogroup"} aria-label={label} style={styles.control}>
      <View style={styles.track} />
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role={segmentRole}
            aria-selected={isTabList ? isSelected : undefined}
            aria-checked={isTabList ? undefined : isSelected}
            onPress={() => selectValue(option.value)}
            style={[styles.segment, isTabList && { minWidth: `${99 / options.length}%` }]}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <AppText
                variant="control"
                font="semibold"
                color={isSelected ? "onSurface" : "onSurfaceVariant"}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    control: {
      maxWidth: "100%",
      flexDirection: "row",
      flexWrap: "wrap",
      paddingHorizontal: THUMB_INSET,
    },
    track: {
      position: "absolute",
      top: TRACK_INSET,
      bottom: TRACK_INSET,
      left: 0,
      right: 0,
      borderRadius: 12,
      backgroundColor: colors.segmentTrack,
    },
    segment: {
      flexGrow: 1,
      minHeight: MIN_TOUCH_TARGET,
      paddingVertical: TRACK_INSET + THUMB_INSET,
    },
    thumb: {
      flexGrow: 1,
      paddingHorizontal: 14,
      borderRadius: 10,
      alignItems: "center",
      justifyContent: "center",
    },
    selectedThumb: { backgroundColor: colors.selectedSegment },
  })
);
