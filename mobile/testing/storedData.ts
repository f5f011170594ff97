import type { FakeServices } from "../services/fakes/createFakeServices";
import { STORAGE_KEYS } from "../storage/keys";
import type { HistoryEntry, Report, SavedTerm, Settings } from "../storage/records";

// These write device storage before the app starts, as an earlier launch would have.

function storeRecords(services: FakeServices, key: string, records: object[]): void {
  const lines = records.map((record) => JSON.stringify({ id: services.createId(), ...record }));
  services.storage.items.set(key, lines.join("\n"));
}

export function storeSettings(services: FakeServices, settings: Partial<Settings>): void {
  services.storage.items.set(STORAGE_KEYS.settings, JSON.stringify(settings));
}

export function storeHistory(services: FakeServices, texts: string[]): void {
  const lookedUpAt = new Date().toISOString();
  const entries: Omit<HistoryEntry, "id">[] = texts.map((text) => ({ text, lookedUpAt }));
  storeRecords(services, STORAGE_KEYS.history, entries);
}

export function storeSavedTerms(services: FakeServices, terms: string[], note = ""): void {
  const savedAt = new Date().toISOString();
  const savedTerms: Omit<SavedTerm, "id">[] = terms.map((term) => ({ term, note, savedAt }));
  storeRecords(services, STORAGE_KEYS.savedTerms, savedTerms);
}

export function storeFailedReport(
  services: FakeServices,
  failureReason: Report["failureReason"]
): void {
  const report: Omit<Report, "id"> = {
    query: "avoid",
    senseId: "avoid-1",
    suggestion: "escape",
    reason: "wrong_meaning",
    comment: "",
    createdAt: new Date().toISOString(),
    status: "failed",
    attemptCount: 5,
    failureReason,
  };
  storeRecords(services, STORAGE_KEYS.reports, [report]);
}
