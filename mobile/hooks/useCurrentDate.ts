import { useEffect, useState } from "react";

import { useServices } from "../contexts/ServicesContext";

const REFRESH_INTERVAL_MS = 60_000;

/** The current date, refreshed every minute and when the app returns to the foreground. */
export function useCurrentDate(): Date {
  const { appState } = useServices();
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const refreshDate = (): void => setNow(new Date());
    const timer = setInterval(refreshDate, REFRESH_INTERVAL_MS);
    const unsubscribe = appState.subscribeToForeground(refreshDate);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [appState]);

  return now;
}
