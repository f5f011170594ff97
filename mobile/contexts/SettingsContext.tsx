import { createContext, useState, type PropsWithChildren, type ReactNode } from "react";

import { usePersistedStore } from "../hooks/usePersistedStore";
import type { LoadStatus } from "../storage/persistedStore";
import type { Settings } from "../storage/records";
import { useDeviceData } from "./DeviceDataContext";
import { useRequiredContext } from "./useRequiredContext";

interface SettingsContextValue {
  settings: Settings;
  loadStatus: LoadStatus;
  /** Applies `changes` at once. If it resolves to false, they last only until the app restarts. */
  updateSettings(changes: Partial<Settings>): Promise<boolean>;
}

const SettingsContext = createContext<SettingsContextValue | null>(null);

export function SettingsProvider({ children }: PropsWithChildren): ReactNode {
  const store = useDeviceData().settings;
  const { value: storedSettings, loadStatus } = usePersistedStore(store);
  const [sessionChanges, setSessionChanges] = useState<Partial<Settings>>({});

  function updateSettings(changes: Partial<Settings>): Promise<boolean> {
    setSessionChanges((previousChanges) => ({ ...previousChanges, ...changes }));
    return store.update((settings) => ({ ...settings, ...changes }));
  }

  // The fields are listed so that `settings` keeps its identity when the store confirms a write.
  const { sort, grouped, registerFilter, targetLang, speechRate } = {
    ...storedSettings,
    ...sessionChanges,
  };
  const settings = { sort, grouped, registerFilter, targetLang, speechRate };

  return (
    <SettingsContext value={{ settings, loadStatus, updateSettings }}>{children}</SettingsContext>
  );
}

export function useSettings(): SettingsContextValue {
  return useRequiredContext(SettingsContext, "useSettings");
}
