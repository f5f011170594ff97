import {
  lookupResponseSchema,
  translationSchema,
  type LanguageCode,
  type Sense,
} from "@akin/contract";
import { withDatabase } from "@akin/server/database/database";
import { inject } from "vitest";

async function getJson(path: string, params: Record<string, string>): Promise<unknown> {
  const response = await fetch(`${inject("urls").apiUrl}${path}?${new URLSearchParams(params)}`);
  return response.json();
}

/** Tests take their expected terms from the backend, so that they do not depend on the ranking. */
export async function fetchSenses(query: string): Promise<Sense[]> {
  return lookupResponseSchema.parse(await getJson("/lookup", { q: query })).senses;
}

export async function fetchTranslationText(term: string, to: LanguageCode): Promise<string> {
  return translationSchema.parse(await getJson("/translate", { q: term, to })).text;
}

export function findStoredReports(comment: string): Promise<unknown[]> {
  return withDatabase(inject("urls").databaseUrl, (database) =>
    database.query("SELECT query, suggestion, reason FROM reports WHERE comment = $1", [comment])
  );
}
