import { cleanQueryText, normalizeQuery } from "@akin/contract";

import type { PersistedStore } from "./persistedStore";
import { MAX_NOTE_LENGTH, type SavedTerm } from "./records";

export type ToggleSavedOutcome =
  | { status: "saved" }
  | { status: "removed"; savedTerm: SavedTerm }
  | { status: "failed" };

/** Each boolean action resolves to false if nothing was written. */
export interface SavedTermActions {
  toggleSaved(term: string): Promise<ToggleSavedOutcome>;
  removeSavedTerm(id: string): Promise<boolean>;
  /** Undoes a removal: puts `savedTerm` back, with its note, at the position of its date. */
  restoreSavedTerm(savedTerm: SavedTerm): Promise<boolean>;
  /** Refuses a `note` longer than `MAX_NOTE_LENGTH`. */
  updateNote(id: string, note: string): Promise<boolean>;
  clearSavedTerms(): Promise<boolean>;
}

export function findSavedTerm(savedTerms: SavedTerm[], term: string): SavedTerm | undefined {
  const normalizedTerm = normalizeQuery(term);
  return savedTerms.find((savedTerm) => normalizeQuery(savedTerm.term) === normalizedTerm);
}

function insertByDate(savedTerms: SavedTerm[], insertedTerm: SavedTerm): SavedTerm[] {
  const duplicate = findSavedTerm(savedTerms, insertedTerm.term);
  const otherTerms = savedTerms.filter((savedTerm) => savedTerm !== duplicate);
  return [
    ...otherTerms.filter((savedTerm) => savedTerm.savedAt > insertedTerm.savedAt),
    insertedTerm,
    ...otherTerms.filter((savedTerm) => savedTerm.savedAt <= insertedTerm.savedAt),
  ];
}

export function createSavedTermActions(
  store: PersistedStore<SavedTerm[]>,
  createId: () => string
): SavedTermActions {
  return {
    async toggleSaved(term) {
      let outcome: ToggleSavedOutcome = { status: "saved" };
      // The decision is made inside the update, so that two quick taps cannot both add the term.
      const isWritten = await store.update((savedTerms) => {
        const existingTerm = findSavedTerm(savedTerms, term);
        if (existingTerm !== undefined) {
          outcome = { status: "removed", savedTerm: existingTerm };
          return savedTerms.filter((savedTerm) => savedTerm !== existingTerm);
        }
        const savedAt = new Date().toISOString();
        return [{ id: createId(), term: cleanQueryText(term), note: "", savedAt }, ...savedTerms];
      });
      return isWritten ? outcome : { status: "failed" };
    },
    removeSavedTerm: (id) =>
      store.update((savedTerms) => savedTerms.filter((savedTerm) => savedTerm.id !== id)),
    restoreSavedTerm: (savedTerm) =>
      store.update((savedTerms) => insertByDate(savedTerms, savedTerm)),
    async updateNote(id, note) {
      if (note.length > MAX_NOTE_LENGTH) {
        return false;
      }
      return store.update((savedTerms) =>
        savedTerms.map((savedTerm) =>
          savedTerm.id === id ? { ...savedTerm, note: note.trim() } : savedTerm
        )
      );
    },
    clearSavedTerms: () => store.update(() => []),
  };
}
