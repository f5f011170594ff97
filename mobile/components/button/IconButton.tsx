import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { ColorToken } from "../../constants/colors";
import { MIN_TOUCH_TARGET, PILL_RADIUS } from "../../constants/layout";
import { createThemedStyles } from "../../contexts/ThemeContext";
import { Icon, type IconName } from "../icon/Icon";
import { Touchable } from "./Touchable";

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  background?: "container" | "primary" | "none";
  color?: ColorToken;
  iconSize?: number;
  isFilled?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  background = "container",
  color = "onSurface",
  iconSize,
  isFilled,
  disabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, styles[background]]}
    >
      <Icon name={icon} color={color} size={iconSize} isFilled={isFilled} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    button: {
      width: MIN_TOUCH_TARGET,
      height: MIN_TOUCH_TARGET,
      borderRadius: PILL_RADIUS,
      alignItems: "center",
      justifyContent: "center",
    },
    container: { backgroundColor: colors.surfaceContainer },
    primary: { backgroundColor: colors.primary },
    none: {},
  })
);
