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
  // The handler is created and updated after the parent's render, which therefore paints sooner.
  const deferredKey = useDeferredValue<string | null>(itemKey, null);
  if (deferredKey === null) {
    return null;
  }

  const longPress = Gesture.LongPress()
    .minDuration(LONG_PRESS_DURATION_MS)
    .runOnJS(true)
    .onStart(() => onLongPress(deferredKey));

  return (
    <GestureDetector gesture={longPress} touchAction="pan-y">
      <View style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}
