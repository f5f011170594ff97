import { useNavigation } from "expo-router";
import { type ReactElement, useEffect, useRef, useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { CARD_RADIUS } from "../../constants/layout";
import { FONT_FAMILIES, TEXT_VARIANTS } from "../../constants/typography";
import { useFontScale } from "../../contexts/FontScaleContext";
import { createThemedStyles, useColors } from "../../contexts/ThemeContext";
import { useIsNarrowWindow } from "../../hooks/useIsNarrowWindow";
import { IconButton } from "../button/IconButton";
import { Icon } from "../icon/Icon";

// A native field accepts focus only once the screen transition has attached it to the window.
const FOCUS_DELAY_MS = 300;
// A placeholder cannot wrap, and the full one is truncated above this text scale.
const MAX_FULL_PLACEHOLDER_SCALE = 1.15;

interface SearchFieldProps {
  value: string;
  isInvalid: boolean;
  /** Each new value focuses the field. */
  focusRequestId: string | undefined;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

export function SearchField({
  value,
  isInvalid,
  focusRequestId,
  onChangeText,
  onSubmit,
}: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const isNarrow = useIsNarrowWindow();
  const fontScale = useFontScale();
  const [isFocused, setIsFocused] = useState(false);
  const navigation = useNavigation();
  const inputRef = useRef<TextInput>(null);

  useEffect(() => {
    if (focusRequestId === undefined) {
      return undefined;
    }
    const timer = setTimeout(() => {
      if (navigation.isFocused()) {
        inputRef.current?.focus();
      }
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [focusRequestId, navigation]);

  return (
    <View style={[styles.field, isFocused && styles.focused, isInvalid && styles.invalid]}>
      <Icon name="search" color={isFocused && !isInvalid ? "primary" : "onSurfaceVariant"} />
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label="Word or expression"
        placeholder={
          fontScale > MAX_FULL_PLACEHOLDER_SCALE ? "Type a word" : "Type a word or expression"
        }
        placeholderTextColor={colors.onSurfaceVariant}
        selectionColor={colors.primary}
        maxFontSizeMultiplier={TEXT_VARIANTS.field.maxScale}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        submitBehavior="submit"
        value={value}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, isNarrow && styles.narrowInput]}
      />
      {value !== "" && (
        <IconButton
          icon="close"
          label="Clear text"
          background="none"
          color="onSurfaceVariant"
          onPress={() => onChangeText("")}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    field: {
      paddingLeft: 15,
      paddingRight: 3,
      borderRadius: CARD_RADIUS,
      borderWidth: 1.5,
      borderColor: colors.surfaceContainer,
      flexDirection: "row",
      alignItems: "center",
      backgroundColor: colors.surfaceContainer,
    },
    focused: { borderColor: colors.primary },
    invalid: { borderColor: colors.error },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: 60,
      paddingLeft: 12,
      paddingRight: 4,
      fontFamily: FONT_FAMILIES.regular,
      fontSize: TEXT_VARIANTS.field.fontSize,
      color: colors.onSurface,
    },
    narrowInput: { fontSize: TEXT_VARIANTS.bar.fontSize },
  })
);
