import { AppState } from "react-native";

import type { AppStateService } from "../types";

export const deviceAppState: AppStateService = {
  subscribeToForeground(listener) {
    // iOS also passes through "inactive" for Control Center, without leaving the foreground.
    let isInBackground = AppState.currentState === "background";
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "background") {
        isInBackground = true;
      } else if (state === "active" && isInBackground) {
        isInBackground = false;
        listener();
      }
    });
    return () => subscription.remove();
  },
};
