import { randomUUID } from "node:crypto";

import { STORAGE_KEYS } from "@akin/mobile/storage/keys";
import type { HistoryEntry, Report, SavedTerm } from "@akin/mobile/storage/records";

const DAY_MS = 24 * 60 * 60 * 1000;

export const LONGEST_QUERY = "keep one's nose to the grindstone and both ears to the earth";

function getPastDate(dayCount: number): string {
  return new Date(Date.now() - dayCount * DAY_MS).toISOString();
}

function encodeRecords(records: object[]): string {
  return records.map((record) => JSON.stringify({ id: randomUUID(), ...record })).join("\n");
}

const history: Omit<HistoryEntry, "id">[] = [
  "avoid",
  "give up",
  "bright",
  "piece of cake",
  "show",
  "ubiquitous",
  "happy",
].map((text) => ({ text, lookedUpAt: getPastDate(0) }));

const savedTerms: Omit<SavedTerm, "id">[] = [
  { term: "serendipity", note: "For the second chapter", savedAt: getPastDate(0) },
  { term: "steer clear of", note: "", savedAt: getPastDate(0) },
  { term: "piece of cake", note: "", savedAt: getPastDate(1) },
  { term: "felicitous", note: "Toast at the wedding", savedAt: getPastDate(7) },
  {
    term: "once in a blue moon",
    note: "The lighthouse keeper says this about visitors, and again in the last scene about the sea being calm",
    savedAt: getPastDate(400),
  },
];

const reportFields = {
  query: "avoid",
  senseId: "avoid-v1",
  reason: "wrong_meaning",
  comment: "",
  createdAt: getPastDate(0),
  attemptCount: 0,
} as const;

const reports: Omit<Report, "id">[] = [
  { ...reportFields, suggestion: "escape", status: "failed", failureReason: "attempts_exhausted" },
  { ...reportFields, suggestion: "ghost", status: "queued" },
  { ...reportFields, suggestion: "stall", status: "sent" },
];

export const FRESH_INSTALL: Record<string, string> = {};

export const USED_INSTALL: Record<string, string> = {
  [STORAGE_KEYS.history]: encodeRecords(history),
  [STORAGE_KEYS.savedTerms]: encodeRecords(savedTerms),
  [STORAGE_KEYS.longPressHint]: "true",
};

export const INSTALL_WITH_REPORTS: Record<string, string> = {
  ...USED_INSTALL,
  [STORAGE_KEYS.reports]: encodeRecords(reports),
};
