import {
  languageCodeSchema,
  REGISTERS,
  reportRequestSchema,
  type LookupResponse,
} from "@akin/contract";
import { z } from "zod";

export const MAX_HISTORY_ENTRIES = 200;
export const MAX_NOTE_LENGTH = 200;
export const MIN_SPEECH_RATE = 0.5;
export const MAX_SPEECH_RATE = 1.5;

/** An invalid or missing field falls back to its default without affecting the other fields. */
export const settingsSchema = z.object({
  sort: z.enum(["relevance", "alpha"]).catch("relevance"),
  grouped: z.boolean().catch(false),
  registerFilter: z.enum(["all", ...REGISTERS]).catch("all"),
  targetLang: languageCodeSchema.catch("fr"),
  speechRate: z.number().min(MIN_SPEECH_RATE).max(MAX_SPEECH_RATE).catch(1),
});

export const historyEntrySchema = z.object({
  id: z.string(),
  text: z.string(),
  lookedUpAt: z.iso.datetime(),
});

export const savedTermSchema = z.object({
  id: z.string(),
  term: z.string(),
  note: z.string(),
  savedAt: z.iso.datetime(),
});

export const reportSchema = reportRequestSchema.extend({
  status: z.enum(["queued", "sent", "failed"]),
  /** Counted sends that failed since the report was filed or last retried by the user. */
  attemptCount: z.int().min(0),
  failureReason: z.enum(["daily_limit", "attempts_exhausted", "rejected"]).optional(),
});

export type Settings = z.infer<typeof settingsSchema>;
export type SortOrder = Settings["sort"];
export type RegisterFilter = Settings["registerFilter"];
export type HistoryEntry = z.infer<typeof historyEntrySchema>;
export type SavedTerm = z.infer<typeof savedTermSchema>;
export type Report = z.infer<typeof reportSchema>;
export type ReportDraft = Pick<Report, "query" | "senseId" | "suggestion" | "reason" | "comment">;

export interface LookupResult extends LookupResponse {
  fetchedAt: string;
  source: "index" | "cache";
}

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
