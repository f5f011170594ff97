import { createContext, type PropsWithChildren, type ReactNode } from "react";

import { usePersistedStore } from "../hooks/usePersistedStore";
import type { LoadStatus } from "../storage/persistedStore";
import type { SavedTerm } from "../storage/records";
import {
  createSavedTermActions,
  findSavedTerm,
  type SavedTermActions,
} from "../storage/savedTerms";
import { useDeviceData } from "./DeviceDataContext";
import { useServices } from "./ServicesContext";
import { useRequiredContext } from "./useRequiredContext";

interface SavedTermsContextValue extends SavedTermActions {
  /** Newest first. */
  savedTerms: SavedTerm[];
  loadStatus: LoadStatus;
  /** Repeats a failed read. */
  reload(): void;
  getSavedTerm(term: string): SavedTerm | undefined;
  isSaved(term: string): boolean;
}

const SavedTermsContext = createContext<SavedTermsContextValue | null>(null);

export function SavedTermsProvider({ children }: PropsWithChildren): ReactNode {
  const { createId } = useServices();
  const store = useDeviceData().savedTerms;
  const { value: savedTerms, loadStatus } = usePersistedStore(store);

  const value: SavedTermsContextValue = {
    savedTerms,
    loadStatus,
    reload: () => void store.load(),
    getSavedTerm: (term) => findSavedTerm(savedTerms, term),
    isSaved: (term) => findSavedTerm(savedTerms, term) !== undefined,
    ...createSavedTermActions(store, createId),
  };

  return <SavedTermsContext value={value}>{children}</SavedTermsContext>;
}

export function useSavedTerms(): SavedTermsContextValue {
  return useRequiredContext(SavedTermsContext, "useSavedTerms");
}
