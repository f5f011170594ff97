export const FONT_FAMILIES = {
  regular: "SourceSerif4_400Regular",
  italic: "SourceSerif4_400Regular_Italic",
  semibold: "SourceSerif4_600SemiBold",
  bold: "SourceSerif4_700Bold",
} as const;

export type FontStyle = keyof typeof FONT_FAMILIES;

export interface TextVariantDefinition {
  fontSize: number;
  lineHeight: number;
  font: FontStyle;
  /** Limits the system text scale, for type that is large already or is inside a fixed bar. */
  maxScale?: number;
}

const VARIANTS = {
  query: { fontSize: 38, lineHeight: 48, font: "bold", maxScale: 1.3 },
  screenTitle: { fontSize: 34, lineHeight: 44, font: "bold", maxScale: 1.3 },
  title: { fontSize: 26, lineHeight: 34, font: "bold", maxScale: 1.4 },
  headline: { fontSize: 22, lineHeight: 30, font: "bold", maxScale: 1.6 },
  field: { fontSize: 20, lineHeight: 28, font: "regular", maxScale: 1.6 },
  row: { fontSize: 18, lineHeight: 25, font: "regular" },
  bar: { fontSize: 17, lineHeight: 23, font: "regular", maxScale: 1.4 },
  body: { fontSize: 16, lineHeight: 24, font: "regular" },
  control: { fontSize: 15, lineHeight: 21, font: "regular" },
  caption: { fontSize: 14, lineHeight: 20, font: "regular" },
  tag: { fontSize: 13, lineHeight: 18, font: "regular" },
  barCaption: { fontSize: 14.5, lineHeight: 19, font: "regular", maxScale: 1.4 },
  sectionLabel: { fontSize: 12, lineHeight: 16, font: "semibold" },
} satisfies Record<string, TextVariantDefinition>;

export type TextVariant = keyof typeof VARIANTS;

export const TEXT_VARIANTS: Record<TextVariant, TextVariantDefinition> = VARIANTS;
