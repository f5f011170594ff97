import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { ColorToken } from "../../constants/colors";
import { DISABLED_OPACITY } from "../../constants/layout";
import { AppText } from "../text/AppText";
import { PressableRow, type PressableRowProps } from "./Row";

interface ActionRowProps extends Omit<PressableRowProps, "children"> {
  label: string;
  value?: string;
  valueColor?: ColorToken;
  leading?: ReactNode;
  trailing?: ReactNode;
  isDestructive?: boolean;
}

/** A pressable row with a label. Its `value` wraps below the label when both do not fit. */
export function ActionRow({
  label,
  value,
  valueColor = "onSurfaceVariant",
  leading,
  trailing,
  isDestructive = false,
  style,
  ...rowProps
}: ActionRowProps): ReactElement {
  return (
    <PressableRow
      aria-label={value === undefined ? label : `${label}, ${value}`}
      style={[style, rowProps.disabled && styles.disabled]}
      {...rowProps}
    >
      {leading}
      <View style={styles.texts}>
        <AppText color={isDestructive ? "error" : "onSurface"} style={styles.label}>
          {label}
        </AppText>
        {value !== undefined && <AppText color={valueColor}>{value}</AppText>}
      </View>
      {trailing}
    </PressableRow>
  );
}

const styles = StyleSheet.create({
  texts: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: 12,
  },
  label: { flexShrink: 1 },
  disabled: { opacity: DISABLED_OPACITY },
});
