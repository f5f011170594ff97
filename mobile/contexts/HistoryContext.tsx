import { createContext, type PropsWithChildren, type ReactNode } from "react";

import { usePersistedStore } from "../hooks/usePersistedStore";
import { createHistoryActions, type HistoryActions } from "../storage/history";
import type { LoadStatus } from "../storage/persistedStore";
import type { HistoryEntry } from "../storage/records";
import { useDeviceData } from "./DeviceDataContext";
import { useServices } from "./ServicesContext";
import { useRequiredContext } from "./useRequiredContext";

interface HistoryContextValue extends HistoryActions {
  /** Newest first. */
  entries: HistoryEntry[];
  loadStatus: LoadStatus;
}

const HistoryContext = createContext<HistoryContextValue | null>(null);

export function HistoryProvider({ children }: PropsWithChildren): ReactNode {
  const { createId } = useServices();
  const store = useDeviceData().history;
  const { value: entries, loadStatus } = usePersistedStore(store);
  const actions = createHistoryActions(store, createId);

  return <HistoryContext value={{ entries, loadStatus, ...actions }}>{children}</HistoryContext>;
}

export function useHistory(): HistoryContextValue {
  return useRequiredContext(HistoryContext, "useHistory");
}
