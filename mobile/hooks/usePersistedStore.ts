import { useEffect, useSyncExternalStore } from "react";

import { useServices } from "../contexts/ServicesContext";
import type { PersistedStore, StoreSnapshot } from "../storage/persistedStore";

/** Loads and observes `store`. A failed read is repeated when the app returns to the foreground. */
export function usePersistedStore<Value>(store: PersistedStore<Value>): StoreSnapshot<Value> {
  const { appState } = useServices();

  useEffect(() => {
    void store.load();
    return appState.subscribeToForeground(() => void store.load());
  }, [appState, store]);

  return useSyncExternalStore(store.subscribe, store.getSnapshot);
}
