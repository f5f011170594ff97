import * as Haptics from "expo-haptics";

import type { HapticEffect, HapticsService } from "../types";

const EFFECT_PLAYERS: Record<HapticEffect, () => Promise<void>> = {
  longPress: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export const deviceHaptics: HapticsService = {
  play(effect) {
    // A device without a vibrator must not fail the action that the effect accompanies.
    EFFECT_PLAYERS[effect]().catch(() => undefined);
  },
};
