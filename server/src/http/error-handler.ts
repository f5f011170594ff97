import type { ErrorResponse } from "@akin/contract";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";

import { DatabaseUnavailableError } from "../database/errors";
import { ApiError } from "./api-error";
import { BODY_LIMIT_BYTES } from "./limits";

const FRAMEWORK_ERROR_MESSAGES: Record<string, string> = {
  FST_ERR_BAD_URL: "path: must be percent-encoded UTF-8",
  FST_ERR_MAX_PARAM_LENGTH: "path: a segment is too long",
  FST_ERR_CTP_BODY_TOO_LARGE: `body: must be at most ${BODY_LIMIT_BYTES} bytes`,
  FST_ERR_CTP_EMPTY_JSON_BODY: "body: must be valid JSON",
  FST_ERR_CTP_INVALID_JSON_BODY: "body: must be valid JSON",
  FST_ERR_CTP_INVALID_MEDIA_TYPE: "content-type: must be application/json",
};

function describeRequestError(error: FastifyError): string {
  if (error.validation === undefined) {
    return FRAMEWORK_ERROR_MESSAGES[error.code] ?? error.message;
  }
  return error.validation
    .map((issue) => `${issue.instancePath.slice(1) || error.validationContext}: ${issue.message}`)
    .join("; ");
}

function convertToApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof DatabaseUnavailableError) {
    return new ApiError(503, "service_unavailable", "The database is unavailable.");
  }
  if (error.code === "FST_ERR_HANDLER_TIMEOUT") {
    return new ApiError(503, "service_unavailable", "The request timed out.");
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new ApiError(error.statusCode, "invalid_request", describeRequestError(error));
  }
  return new ApiError(500, "internal_error", "Internal server error.");
}

/** Sends every error as `{code, message}`. The detail of a 5xx goes to the log only. */
export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply
): void {
  const { statusCode, code, message } = convertToApiError(error);
  if (statusCode >= 500) {
    request.log.error({ err: error }, "request failed");
  }
  const body: ErrorResponse = { code, message };
  reply.code(statusCode).header("cache-control", "no-store").send(body);
}
