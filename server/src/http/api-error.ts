import type { ErrorCode } from "@akin/contract";

/** An error whose code and message the client receives. */
export class ApiError extends Error {
  override name = "ApiError";

  constructor(
    readonly statusCode: number,
    readonly code: ErrorCode,
    message: string
  ) {
    super(message);
  }
}
