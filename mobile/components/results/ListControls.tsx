import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SORT_OPTIONS } from "../../constants/labels";
import { MIN_TOUCH_TARGET, SCREEN_MARGIN } from "../../constants/layout";
import { useServices } from "../../contexts/ServicesContext";
import type { ListOptions } from "../../utils/suggestionSections";
import { Touchable } from "../button/Touchable";
import { CheckMark } from "../controls/CheckMark";
import { SegmentedControl } from "../controls/SegmentedControl";
import { AppText } from "../text/AppText";
import { RegisterChips } from "./RegisterChips";

interface ListControlsProps {
  options: ListOptions;
  canGroup: boolean;
  onChange: (changes: Partial<ListOptions>) => void;
}

export function ListControls({ options, canGroup, onChange }: ListControlsProps): ReactElement {
  const { haptics } = useServices();
  const isGrouped = canGroup && options.grouped;

  function changeWithFeedback(changes: Partial<ListOptions>): void {
    haptics.play("selection");
    onChange(changes);
  }

  return (
    <>
      <View style={styles.row}>
        <SegmentedControl
          label="Sort by"
          options={SORT_OPTIONS}
          value={options.sort}
          onChange={(sort) => onChange({ sort })}
        />
        <Touchable
          role="checkbox"
          aria-label="Grouped"
          aria-checked={isGrouped}
          accessibilityHint="Shows all meanings in one list"
          disabled={!canGroup}
          onPress={() => changeWithFeedback({ grouped: !isGrouped })}
          style={styles.checkbox}
        >
          <AppText variant="control">Grouped</AppText>
          <CheckMark shape="square" isChecked={isGrouped} />
        </Touchable>
      </View>
      <RegisterChips
        value={options.registerFilter}
        onChange={(registerFilter) => changeWithFeedback({ registerFilter })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: SCREEN_MARGIN,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: 8,
  },
  checkbox: {
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: 4,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
  },
});
