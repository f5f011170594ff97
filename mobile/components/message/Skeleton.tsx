import { type PropsWithChildren, type ReactElement, useEffect } from "react";
import { type DimensionValue, StyleSheet, View } from "react-native";
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { PILL_RADIUS } from "../../constants/layout";
import { createThemedStyles } from "../../contexts/ThemeContext";

const PULSE_DURATION_MS = 800;
const PULSE_OPACITY = 0.55;

/** A pulsing placeholder for content that is loading. Reanimated honors Reduce Motion. */
export function Skeleton({ label, children }: PropsWithChildren<{ label: string }>): ReactElement {
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(PULSE_OPACITY, { duration: PULSE_DURATION_MS }), -1, true));
    return () => cancelAnimation(opacity);
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={label} style={animatedStyle}>
      {children}
    </Animated.View>
  );
}

interface SkeletonBarProps {
  width: DimensionValue;
  height?: number;
}

export function SkeletonBar({ width, height = 14 }: SkeletonBarProps): ReactElement {
  return <View style={[useStyles().bar, { width, height }]} />;
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    bar: { borderRadius: PILL_RADIUS, backgroundColor: colors.outline },
  })
);
