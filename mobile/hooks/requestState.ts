import { isApiError } from "../api/apiError";

/** offline: the backend was unreachable. unavailable: it timed out or responded with an error. */
export type RequestErrorKind = "offline" | "unavailable";

export type RequestState<Data> = { retry(): void } & (
  | { status: "loading" }
  | { status: "success"; data: Data }
  | { status: "error"; errorKind: RequestErrorKind }
);

interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  refetch(): unknown;
}

/** `data` takes precedence over the `error` of a later refetch. */
export function toRequestState<Data>({
  data,
  error,
  refetch,
}: QueryState<Data>): RequestState<Data> {
  const retry = (): void => void refetch();
  if (data !== undefined) {
    return { status: "success", data, retry };
  }
  if (error !== null) {
    const errorKind = isApiError(error, "network") ? "offline" : "unavailable";
    return { status: "error", errorKind, retry };
  }
  return { status: "loading", retry };
}
