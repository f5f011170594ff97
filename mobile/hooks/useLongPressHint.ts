import { useState } from "react";

import { useDeviceData } from "../contexts/DeviceDataContext";
import { usePersistedStore } from "./usePersistedStore";

/** The hint is visible until it is dismissed once on this install. */
export function useLongPressHint(): { isHintVisible: boolean; dismissHint(): void } {
  const store = useDeviceData().isLongPressHintDismissed;
  const { value: isDismissalStored, loadStatus } = usePersistedStore(store);
  // Hides the hint even if the write fails.
  const [isDismissed, setIsDismissed] = useState(false);

  function dismissHint(): void {
    setIsDismissed(true);
    void store.update(() => true);
  }

  const isHintVisible = loadStatus === "ready" && !isDismissalStored && !isDismissed;
  return { isHintVisible, dismissHint };
}
