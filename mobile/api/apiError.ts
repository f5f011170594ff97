/**
 * - network: no response, because the device or the server is unreachable
 * - timeout: no complete response within the request timeout
 * - server: a 5xx, a 408, the per-address 429, or a body that violates the contract
 * - not_found: a 404
 * - rejected: any other 4xx; the same request cannot succeed later
 * - daily_report_limit: the per-install 429 of `POST /reports`
 */
export type ApiErrorKind =
  | "network"
  | "timeout"
  | "server"
  | "not_found"
  | "rejected"
  | "daily_report_limit";

export class ApiError extends Error {
  readonly kind: ApiErrorKind;

  constructor(kind: ApiErrorKind, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = "ApiError";
    this.kind = kind;
  }
}

export function isApiError(error: unknown, kind: ApiErrorKind): boolean {
  return error instanceof ApiError && error.kind === kind;
}
