import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { CARD_PADDING } from "../../constants/layout";
import { createThemedStyles } from "../../contexts/ThemeContext";

export function Separator({ style }: Pick<ViewProps, "style">): ReactElement {
  return <View style={[useStyles().separator, style]} />;
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    separator: {
      height: StyleSheet.hairlineWidth,
      marginLeft: CARD_PADDING,
      backgroundColor: colors.outline,
    },
  })
);
