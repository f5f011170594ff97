import { INSTALL_ID_HEADER, type ReportRequest } from "@akin/contract";
import axios, { AxiosError, type InternalAxiosRequestConfig } from "axios";

import { createApiClient, type ApiClient } from "./client";

const EMPTY_LOOKUP = { query: { text: "avoid", normalized: "avoid", lang: "en" }, senses: [] };

const REPORT: ReportRequest = {
  id: "00000000-0000-4000-8000-000000000001",
  query: "avoid",
  senseId: "s1",
  suggestion: "escape",
  reason: "other",
  comment: "",
  createdAt: "2026-01-01T00:00:00.000Z",
};

const adapter = jest.fn();
let client: ApiClient;

beforeEach(() => {
  jest.useFakeTimers();
  adapter.mockReset();
  axios.defaults.adapter = adapter;
  client = createApiClient({ baseUrl: "https://api.test/v1" });
});

function respondWith(status: number, data: unknown) {
  adapter.mockImplementation(async (config: InternalAxiosRequestConfig) => {
    const response = { status, statusText: "", data, headers: {}, config };
    if (status >= 400) {
      throw new AxiosError(`status ${status}`, undefined, config, undefined, response);
    }
    return response;
  });
}

/** Never responds, and reports the abort as Android reports any transport failure. */
function respondNever() {
  adapter.mockImplementation(
    ({ signal }: InternalAxiosRequestConfig) =>
      new Promise((_resolve, reject) => {
        signal?.addEventListener?.("abort", () =>
          reject(new AxiosError("Network Error", AxiosError.ERR_NETWORK))
        );
      })
  );
}

function getRequestedUrl(): string {
  return axios.getUri(adapter.mock.calls[0][0]);
}

describe("requests", () => {
  test("a lookup encodes its query below the base URL", async () => {
    respondWith(200, EMPTY_LOOKUP);
    await client.getLookup("déjà vu");
    expect(getRequestedUrl()).toBe("https://api.test/v1/lookup?q=d%C3%A9j%C3%A0+vu");
  });

  test("a further page requests 40 suggestions from the offset", async () => {
    respondWith(200, []);
    await client.getMoreSuggestions("s1", 60);
    expect(getRequestedUrl()).toBe("https://api.test/v1/senses/s1/more?offset=60&limit=40");
  });

  test("a report carries the install id header", async () => {
    respondWith(201, {});
    await client.sendReport(REPORT, "install-id");
    const [config] = adapter.mock.calls[0];
    expect(config.headers.get(INSTALL_ID_HEADER)).toBe("install-id");
  });

  test("a report is the JSON body of its request", async () => {
    respondWith(201, {});
    await client.sendReport(REPORT, "install-id");
    const [config] = adapter.mock.calls[0];
    expect(JSON.parse(config.data)).toEqual(REPORT);
  });

  test("a missing translation resolves to null", async () => {
    respondWith(404, { code: "not_found", message: "" });
    await expect(client.getTranslation("avoid", "fi")).resolves.toBeNull();
  });
});

describe("errors", () => {
  test("a request without a response is a network error", async () => {
    adapter.mockRejectedValue(new AxiosError("Network Error", AxiosError.ERR_NETWORK));
    await expect(client.getLookup("avoid")).rejects.toMatchObject({ kind: "network" });
  });

  test("a request times out at 8 s, and not earlier", async () => {
    respondNever();
    const handleError = jest.fn();
    client.getLookup("avoid").catch(handleError);
    await jest.advanceTimersByTimeAsync(7999);
    expect(handleError).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(handleError).toHaveBeenCalledWith(expect.objectContaining({ kind: "timeout" }));
  });

  test.each([
    [500, "internal_error", "server"],
    [503, "service_unavailable", "server"],
    [429, "rate_limited", "server"],
    [429, "daily_report_limit", "daily_report_limit"],
    [400, "invalid_request", "rejected"],
  ])("status %d with code %s has kind %s", async (status, code, kind) => {
    respondWith(status, { code, message: "" });
    await expect(client.sendReport(REPORT, "install-id")).rejects.toMatchObject({ kind });
  });

  test("a captive portal's HTML page is a server error", async () => {
    respondWith(200, "<html>Sign in</html>");
    await expect(client.getLookup("avoid")).rejects.toMatchObject({ kind: "server" });
  });

  test("a captive portal's 200 does not count as a delivered report", async () => {
    respondWith(200, "<html>Sign in</html>");
    await expect(client.sendReport(REPORT, "install-id")).rejects.toMatchObject({ kind: "server" });
  });
});
