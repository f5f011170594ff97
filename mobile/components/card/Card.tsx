import { Children, Fragment, isValidElement, type ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { CARD_RADIUS } from "../../constants/layout";
import { createThemedStyles } from "../../contexts/ThemeContext";
import { Separator } from "./Separator";

/** A rounded container with a separator between its children. */
export function Card({ children, style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[styles.card, style]} {...viewProps}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Separator />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    card: {
      borderRadius: CARD_RADIUS,
      overflow: "hidden",
      backgroundColor: colors.surfaceContainer,
    },
  })
);
