import {
  errorResponseSchema,
  examplesResponseSchema,
  INSTALL_ID_HEADER,
  lookupResponseSchema,
  MORE_SUGGESTION_LIMIT,
  moreResponseSchema,
  suggestResponseSchema,
  translationSchema,
  type Example,
  type LanguageCode,
  type LookupResponse,
  type ReportRequest,
  type Suggestion,
  type Translation,
} from "@akin/contract";
import axios, { isAxiosError, type AxiosRequestConfig, type AxiosResponse } from "axios";
import type { z } from "zod";

import { ApiError, isApiError, type ApiErrorKind } from "./apiError";

const REQUEST_TIMEOUT_MS = 8000;

/** Every method rejects with an `ApiError`. */
export interface ApiClient {
  getLookup(query: string): Promise<LookupResponse>;
  getMoreSuggestions(senseId: string, offset: number): Promise<Suggestion[]>;
  getCompletions(query: string): Promise<string[]>;
  /** Resolves to null if `term` has no translation into `targetLang`. */
  getTranslation(term: string, targetLang: LanguageCode): Promise<Translation | null>;
  getExamples(term: string): Promise<Example[]>;
  sendReport(report: ReportRequest, installId: string): Promise<void>;
}

function getErrorKind(error: unknown): ApiErrorKind {
  const response = isAxiosError(error) ? error.response : undefined;
  if (response === undefined) {
    return "network";
  }
  if (errorResponseSchema.safeParse(response.data).data?.code === "daily_report_limit") {
    return "daily_report_limit";
  }
  if (response.status === 404) {
    return "not_found";
  }
  const isTransient = response.status === 408 || response.status === 429;
  return response.status >= 400 && response.status < 500 && !isTransient ? "rejected" : "server";
}

export function createApiClient({ baseUrl }: { baseUrl: string }): ApiClient {
  const http = axios.create({ baseURL: baseUrl });

  async function sendRequest(config: AxiosRequestConfig): Promise<AxiosResponse<unknown>> {
    // On Android, axios's own `timeout` surfaces as ERR_NETWORK, which would read as offline.
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    try {
      return await http.request<unknown>({ ...config, signal: controller.signal });
    } catch (error) {
      const kind = controller.signal.aborted ? "timeout" : getErrorKind(error);
      throw new ApiError(kind, `Request to ${config.url} failed: ${kind}`, { cause: error });
    } finally {
      clearTimeout(timer);
    }
  }

  async function getJson<Body>(
    url: string,
    params: Record<string, string | number>,
    schema: z.ZodType<Body>
  ): Promise<Body> {
    const response = await sendRequest({ url, params });
    const parsed = schema.safeParse(response.data);
    if (!parsed.success) {
      throw new ApiError("server", `Response from ${url} violates its schema`, {
        cause: parsed.error,
      });
    }
    return parsed.data;
  }

  return {
    getLookup: (query) => getJson("/lookup", { q: query }, lookupResponseSchema),
    getMoreSuggestions: (senseId, offset) =>
      getJson(
        `/senses/${encodeURIComponent(senseId)}/more`,
        { offset, limit: MORE_SUGGESTION_LIMIT },
        moreResponseSchema
      ),
    getCompletions: (query) => getJson("/suggest", { q: query }, suggestResponseSchema),
    async getTranslation(term, targetLang) {
      try {
        return await getJson("/translate", { q: term, to: targetLang }, translationSchema);
      } catch (error) {
        if (isApiError(error, "not_found")) {
          return null;
        }
        throw error;
      }
    },
    getExamples: (term) => getJson("/examples", { q: term }, examplesResponseSchema),
    async sendReport(report, installId) {
      const { status } = await sendRequest({
        method: "POST",
        url: "/reports",
        data: report,
        headers: { [INSTALL_ID_HEADER]: installId },
      });
      // A captive portal responds to any request with 200.
      if (status !== 201) {
        throw new ApiError("server", `Response from /reports has status ${status}, expected 201`);
      }
    },
  };
}
