import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { CARD_PADDING } from "../../constants/layout";
import { createThemedStyles } from "../../contexts/ThemeContext";

export function Separator(): ReactElement {
  return <View style={useStyles().separator} />;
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
