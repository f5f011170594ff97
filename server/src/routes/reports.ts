import {
  DAILY_REPORT_LIMIT,
  INSTALL_ID_HEADER,
  reportHeadersSchema,
  reportRequestSchema,
  reportResponseSchema,
} from "@akin/contract";

import { ApiError } from "../http/api-error";
import { submitReport } from "../reports/report-intake";
import type { RoutePlugin } from "./route-dependencies";

const schema = {
  headers: reportHeadersSchema,
  body: reportRequestSchema,
  response: { 201: reportResponseSchema },
};

export const reportsRoute: RoutePlugin = async (app, { database, snapshotStore }) => {
  app.post("/reports", { schema }, async (request, reply) => {
    // Rejects while no index is loaded: the app retries a 503, but not an unknown sense.
    await snapshotStore.getSnapshot();
    const outcome = await submitReport(database, request.headers[INSTALL_ID_HEADER], request.body);
    if (outcome === "daily_limit_reached") {
      const message = `An install may send at most ${DAILY_REPORT_LIMIT} reports in 24 hours.`;
      throw new ApiError(429, "daily_report_limit", message);
    }
    if (outcome === "unknown_sense") {
      throw new ApiError(400, "invalid_request", "senseId: the sense is not in the index");
    }
    return reply.code(201).send({ id: request.body.id });
  });
};
