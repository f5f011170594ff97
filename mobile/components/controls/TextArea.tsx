import type { ReactElement } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { CARD_PADDING, CARD_RADIUS } from "../../constants/layout";
import { FONT_FAMILIES, TEXT_VARIANTS } from "../../constants/typography";
import { createThemedStyles, useColors } from "../../contexts/ThemeContext";
import { AppText } from "../text/AppText";

interface TextAreaProps {
  label: string;
  placeholder: string;
  value: string;
  maxLength: number;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

/** A multi-line field with a character counter. */
export function TextArea({ label, ...inputProps }: TextAreaProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { value, maxLength } = inputProps;
  return (
    <View style={styles.container}>
      <TextInput
        aria-label={label}
        multiline
        placeholderTextColor={colors.onSurfaceVariant}
        selectionColor={colors.primary}
        style={styles.input}
        {...inputProps}
      />
      <AppText
        aria-label={`${value.length} of ${maxLength} characters`}
        variant="tag"
        color={value.length < maxLength ? "onSurfaceVariant" : "warning"}
        style={styles.counter}
      >
        {value.length} / {maxLength}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    container: { borderRadius: CARD_RADIUS, backgroundColor: colors.surfaceContainer },
    input: {
      minHeight: 72,
      maxHeight: 160,
      paddingHorizontal: CARD_PADDING,
      paddingTop: 14,
      paddingBottom: 0,
      textAlignVertical: "top",
      fontFamily: FONT_FAMILIES.regular,
      fontSize: TEXT_VARIANTS.body.fontSize,
      color: colors.onSurface,
    },
    counter: { alignSelf: "flex-end", marginRight: CARD_PADDING, marginBottom: 10 },
  })
);
