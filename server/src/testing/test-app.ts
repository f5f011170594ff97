import { randomUUID } from "node:crypto";

import {
  INSTALL_ID_HEADER,
  lookupResponseSchema,
  type ReportRequest,
  type Sense,
} from "@akin/contract";
import type { FastifyInstance, LightMyRequestResponse } from "fastify";
import { onTestFinished } from "vitest";

import { buildApp } from "../app";
import { type Environment, readServerConfig } from "../config";
import type { LogDestination } from "../http/logging";

/** Builds an app that is closed after the current test. */
export async function createTestApp(
  databaseUrl: string,
  environment: Environment = {},
  logDestination: LogDestination = { write: () => {} }
): Promise<FastifyInstance> {
  const config = readServerConfig({ DATABASE_URL: databaseUrl, ...environment });
  const app = await buildApp(config, logDestination);
  onTestFinished(() => app.close());
  return app;
}

export async function lookUpSenses(app: FastifyInstance, text: string): Promise<Sense[]> {
  const response = await app.inject({ url: "/lookup", query: { q: text } });
  return lookupResponseSchema.parse(response.json()).senses;
}

/** Returns the suggested terms of a lookup by sense id. */
export async function lookUpTerms(
  app: FastifyInstance,
  text: string
): Promise<Record<string, string[]>> {
  const senses = await lookUpSenses(app, text);
  return Object.fromEntries(
    senses.map(({ id, suggestions }) => [id, suggestions.map(({ term }) => term)])
  );
}

export async function getStatusCode(app: FastifyInstance, url: string): Promise<number> {
  return (await app.inject(url)).statusCode;
}

export function buildReport(overrides: Partial<ReportRequest> = {}): ReportRequest {
  return {
    id: randomUUID(),
    query: "avoid",
    senseId: "avoid-1",
    suggestion: "dodge",
    reason: "wrong_meaning",
    comment: "",
    createdAt: "2026-03-01T12:00:00.000Z",
    ...overrides,
  };
}

export async function postReport(
  app: FastifyInstance,
  report: object,
  installId: string = randomUUID()
): Promise<LightMyRequestResponse> {
  return app.inject({
    method: "POST",
    url: "/reports",
    headers: { [INSTALL_ID_HEADER]: installId },
    payload: report,
  });
}
