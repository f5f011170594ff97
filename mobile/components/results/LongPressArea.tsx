import { type ReactElement, useDeferredValue } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

const LONG_PRESS_DURATION_MS = 350;

interface LongPressAreaProps {
  itemKey: string;
  onLongPress: (itemKey: string) => void;
}

/**
 * Covers its parent and reports a long press on it. A `GestureDetector` reconfigures its native
 * handler whenever its children change, so this one does not wrap the parent's content.
 */
export function LongPressArea({ itemKey, onLongPress }: LongPressAreaProps): ReactElement | null {
  // The handler is created after the parent's first render, which therefore paints sooner.
  const isAttached = useDeferredValue(true, false);
  if (!isAttached) {
    return null;
  }

  const longPress = Gesture.LongPress()
    .minDuration(LONG_PRESS_DURATION_MS)
    .runOnJS(true)
    .onStart(() => onLongPress(itemKey));

  return (
    <GestureDetector gesture={longPress} touchAction="pan-y">
      <View style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}
