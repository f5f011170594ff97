import { type ReactElement, type ReactNode, useState } from "react";
import { Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { createThemedStyles } from "../../contexts/ThemeContext";
import { Touchable } from "../button/Touchable";
import { Icon } from "../icon/Icon";
import { AppText } from "../text/AppText";

const BUTTON_WIDTH = 96;
const ACTIVATION_DISTANCE = 12;
// A swipe past this fraction of the window width deletes without a tap on the button.
const FULL_SWIPE_FRACTION = 0.5;
const TIMING = { duration: 180 };

interface SwipeToDeleteProps {
  itemName: string;
  /** Resolves to false if the item still exists. */
  onDelete: () => Promise<boolean>;
  /** `isOpen` is true from the start of a swipe until the row closes. */
  children: (isOpen: boolean) => ReactNode;
}

/** A short swipe to the left reveals a Delete button, and a full swipe deletes. */
export function SwipeToDelete({ itemName, onDelete, children }: SwipeToDeleteProps): ReactElement {
  const styles = useStyles();
  const { width: windowWidth } = useWindowDimensions();
  const [isOpen, setIsOpen] = useState(false);
  const offset = useSharedValue(0);
  const startOffset = useSharedValue(0);
  const contentStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  function closeRow(): void {
    offset.set(withTiming(0, TIMING));
    setIsOpen(false);
  }

  async function deleteRow(): Promise<void> {
    offset.set(withTiming(-windowWidth, TIMING));
    if (!(await onDelete())) {
      closeRow();
    }
  }

  function finishSwipe(distance: number): void {
    if (distance > windowWidth * FULL_SWIPE_FRACTION) {
      void deleteRow();
    } else if (distance > BUTTON_WIDTH / 2) {
      offset.set(withTiming(-BUTTON_WIDTH, TIMING));
    } else {
      closeRow();
    }
  }

  const swipe = Gesture.Pan()
    .withTestId(`swipe:${itemName}`)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => {
      startOffset.set(offset.get());
      scheduleOnRN(setIsOpen, true);
    })
    .onUpdate(({ translationX }) => {
      offset.set(Math.min(0, startOffset.get() + translationX));
    })
    .onEnd(({ translationX }, isCompleted) => {
      scheduleOnRN(finishSwipe, isCompleted ? -(startOffset.get() + translationX) : 0);
    });

  return (
    <View>
      {isOpen && (
        <View style={styles.background}>
          <Touchable aria-label={`Delete ${itemName}`} onPress={deleteRow} style={styles.button}>
            <Icon name="trash" color="onError" />
            <AppText variant="tag" font="semibold" color="onError">
              Delete
            </AppText>
          </Touchable>
        </View>
      )}
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={[styles.content, contentStyle]}>
          {children(isOpen)}
          {isOpen && (
            <Pressable
              role="button"
              aria-label={`Keep ${itemName}`}
              onPress={closeRow}
              style={StyleSheet.absoluteFill}
            />
          )}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    background: {
      position: "absolute",
      inset: 0,
      flexDirection: "row",
      justifyContent: "flex-end",
      backgroundColor: colors.error,
    },
    button: { width: BUTTON_WIDTH, alignItems: "center", justifyContent: "center", gap: 2 },
    content: { backgroundColor: colors.surfaceContainer },
  })
);
