import type { ReactElement } from "react";
import { StyleSheet, Text, type TextProps, type TextStyle } from "react-native";

import type { ColorToken } from "../../constants/colors";
import {
  FONT_FAMILIES,
  type FontStyle,
  TEXT_VARIANTS,
  type TextVariant,
} from "../../constants/typography";
import { createThemedStyles } from "../../contexts/ThemeContext";

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  font?: FontStyle;
  color?: ColorToken;
}

/** All text in the app. A nested AppText needs its parent's `variant`. */
export function AppText({
  variant = "row",
  font = TEXT_VARIANTS[variant].font,
  color = "onSurface",
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colorStyles = useColorStyles();
  return (
    <Text
      maxFontSizeMultiplier={TEXT_VARIANTS[variant].maxScale}
      style={[variantStyles[variant], fontStyles[font], colorStyles[color], style]}
      {...textProps}
    />
  );
}

function createStyleMap<Value>(
  tokens: Record<string, Value>,
  buildStyle: (value: Value) => TextStyle
): Record<string, TextStyle> {
  const entries = Object.entries(tokens).map(([name, value]) => [name, buildStyle(value)] as const);
  return StyleSheet.create(Object.fromEntries(entries));
}

const variantStyles = createStyleMap(TEXT_VARIANTS, ({ fontSize, lineHeight }) => ({
  fontSize,
  lineHeight,
  includeFontPadding: false,
}));

const fontStyles = createStyleMap(FONT_FAMILIES, (fontFamily) => ({ fontFamily }));

const useColorStyles = createThemedStyles((colors) =>
  createStyleMap(colors, (color) => ({ color }))
);
