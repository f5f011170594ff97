import type { AddressInfo } from "node:net";
import { setTimeout as sleep } from "node:timers/promises";

import {
  DAILY_REPORT_LIMIT,
  INSTALL_ID_HEADER,
  languageCodeSchema,
  MORE_SUGGESTION_LIMIT,
  queryTextSchema,
  reportRequestSchema,
  type ErrorCode,
  type ReportRequest,
} from "@akin/contract";
import cors from "@fastify/cors";
import Fastify, { type FastifyInstance, type FastifyReply } from "fastify";
import { z } from "zod";

import {
  buildCompletions,
  buildExamples,
  buildLookup,
  findSuggestions,
  findTranslation,
} from "./responses";

export const BEHAVIOR_PATH = "/stub/behavior";

/**
 * - delay: answers after `delayMs`, by default later than the app's 8 s timeout
 * - refuse: closes the connection without a response, which the app treats as offline
 * - error: answers 503
 * - report_limit: answers `POST /reports` with the daily-limit 429
 */
export const STUB_MODES = ["normal", "delay", "refuse", "error", "report_limit"] as const;

export const behaviorSchema = z.object({
  mode: z.enum(STUB_MODES),
  delayMs: z.int().min(0).max(600_000).default(10_000),
});

export type StubBehavior = z.input<typeof behaviorSchema>;

export interface StubServer {
  url: string;
  port: number;
  /** The reports received, each id once. */
  reports: ReportRequest[];
  setBehavior(behavior: StubBehavior): void;
  close(): Promise<void>;
}

interface StubState {
  behavior: z.output<typeof behaviorSchema>;
  reports: ReportRequest[];
}

const termQuerySchema = z.object({ q: queryTextSchema });
const translateQuerySchema = termQuerySchema.extend({ to: languageCodeSchema });
const pageQuerySchema = z.object({
  offset: z.coerce.number().int().min(0).default(0),
  limit: z.coerce.number().int().min(1).max(MORE_SUGGESTION_LIMIT).default(MORE_SUGGESTION_LIMIT),
});
const reportHeadersSchema = z.object({ [INSTALL_ID_HEADER]: z.uuid() });

function sendError(
  reply: FastifyReply,
  status: number,
  code: ErrorCode,
  message: string
): FastifyReply {
  return reply.code(status).send({ code, message });
}

function registerApiRoutes(app: FastifyInstance, state: StubState): void {
  app.addHook("preHandler", async (request, reply) => {
    const { mode, delayMs } = state.behavior;
    if (mode === "delay") {
      await sleep(delayMs, undefined, { ref: false });
    } else if (mode === "refuse") {
      reply.hijack();
      request.socket.destroy();
    } else if (mode === "error") {
      await sendError(reply, 503, "service_unavailable", 'The stub\'s mode is "error"');
    }
  });

  app.get("/lookup", (request) => buildLookup(termQuerySchema.parse(request.query).q));
  app.get("/suggest", (request) => buildCompletions(termQuerySchema.parse(request.query).q));
  app.get("/examples", (request) => buildExamples(termQuerySchema.parse(request.query).q));

  app.get<{ Params: { id: string } }>("/senses/:id/more", async (request, reply) => {
    const { offset, limit } = pageQuerySchema.parse(request.query);
    const page = findSuggestions(request.params.id)?.slice(offset, offset + limit);
    return page ?? sendError(reply, 404, "not_found", "id matches no sense");
  });

  app.get("/translate", async (request, reply) => {
    const { q, to } = translateQuerySchema.parse(request.query);
    return (
      findTranslation(q, to) ?? sendError(reply, 404, "not_found", `q has no ${to} translation`)
    );
  });

  app.post("/reports", async (request, reply) => {
    reportHeadersSchema.parse(request.headers);
    const report = reportRequestSchema.parse(request.body);
    if (state.behavior.mode === "report_limit") {
      const message = `An install may send at most ${DAILY_REPORT_LIMIT} reports a day`;
      return sendError(reply, 429, "daily_report_limit", message);
    }
    if (!state.reports.some(({ id }) => id === report.id)) {
      state.reports.push(report);
    }
    return reply.code(201).send({ id: report.id });
  });
}

/** Serves the backend's API from fixtures. Port 0 selects a free port. */
export async function startStubServer({ port = 0, host = "127.0.0.1" } = {}): Promise<StubServer> {
  const state: StubState = { behavior: behaviorSchema.parse({ mode: "normal" }), reports: [] };
  const app = Fastify({ forceCloseConnections: true });

  await app.register(cors);
  app.setErrorHandler((error, _request, reply) => {
    if (error instanceof z.ZodError) {
      return sendError(reply, 400, "invalid_request", z.prettifyError(error));
    }
    throw error;
  });
  // The behavior hook is scoped to this plugin, so the switch stays reachable in every mode.
  await app.register(async (api) => registerApiRoutes(api, state));
  app.post(BEHAVIOR_PATH, (request) => {
    state.behavior = behaviorSchema.parse(request.body);
    return state.behavior;
  });

  const url = await app.listen({ port, host });
  return {
    url,
    port: (app.server.address() as AddressInfo).port,
    reports: state.reports,
    setBehavior(behavior) {
      state.behavior = behaviorSchema.parse(behavior);
    },
    close: () => app.close(),
  };
}
