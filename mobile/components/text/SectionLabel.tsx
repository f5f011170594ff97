import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText, type AppTextProps } from "./AppText";

export function SectionLabel({ style, ...textProps }: AppTextProps): ReactElement {
  return (
    <AppText
      variant="sectionLabel"
      color="onSurfaceVariant"
      style={[styles.label, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  label: { letterSpacing: 0.9, textTransform: "uppercase" },
});
