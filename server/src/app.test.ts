import { gunzipSync } from "node:zlib";

import type { FastifyInstance } from "fastify";
import { describe, expect, test } from "vitest";

import { createTestApp } from "./testing/test-app";
import { setUpTestDatabase } from "./testing/test-database";

const databaseUrl = setUpTestDatabase();

const LARGE_RESPONSE_URLS = ["/lookup?q=show", "/senses/show-1/more?offset=60"];
const CACHEABLE_URLS = [
  ...LARGE_RESPONSE_URLS,
  "/suggest?q=av",
  "/translate?q=avoid&to=fr",
  "/examples?q=avoid",
];

test("/health reports the index version", async () => {
  const response = await (await createTestApp(databaseUrl)).inject("/health");
  expect(response.json()).toEqual({ status: "ok", indexVersion: "fixture-1" });
});

test.each([
  ["/unknown", 404, "not_found"],
  ["/senses/%E0%A4/more", 400, "invalid_request"],
  [`/senses/${"a".repeat(101)}/more`, 414, "invalid_request"],
])("the path %s gets %i with an error code", async (url, statusCode, code) => {
  const response = await (await createTestApp(databaseUrl)).inject(url);
  expect([response.statusCode, response.json().code]).toEqual([statusCode, code]);
});

describe("HTTP caching", () => {
  test.each(CACHEABLE_URLS)("%s may be kept by a shared cache only", async (url) => {
    const response = await (await createTestApp(databaseUrl)).inject(url);
    expect(response.headers).toMatchObject({
      "cache-control": "public, max-age=0, s-maxage=30",
      vary: "accept-encoding",
    });
  });

  test.each(CACHEABLE_URLS)("%s answers 304 to its own ETag", async (url) => {
    const app = await createTestApp(databaseUrl);
    const { etag } = (await app.inject(url)).headers;
    const response = await app.inject({ url, headers: { "if-none-match": etag } });
    expect([response.statusCode, response.body]).toEqual([304, ""]);
  });

  test("an error is not cacheable", async () => {
    const response = await (await createTestApp(databaseUrl)).inject("/translate?q=xyzzy&to=fr");
    expect(response.headers["cache-control"]).toBe("no-store");
  });
});

describe("compression", () => {
  test.each(LARGE_RESPONSE_URLS)("%s is sent as gzip on request", async (url) => {
    const app = await createTestApp(databaseUrl);
    const response = await app.inject({ url, headers: { "accept-encoding": "gzip, deflate, br" } });
    expect(response.headers["content-encoding"]).toBe("gzip");
    expect(gunzipSync(response.rawPayload).toString()).toBe((await app.inject(url)).body);
  });

  test.each(LARGE_RESPONSE_URLS)("%s is not compressed if gzip is refused", async (url) => {
    const app = await createTestApp(databaseUrl);
    const response = await app.inject({ url, headers: { "accept-encoding": "gzip;q=0" } });
    expect(response.headers).not.toHaveProperty("content-encoding");
  });
});

describe("the per-address rate limit", () => {
  const PROXY_ADDRESS = "127.0.0.2";

  async function requestThroughProxy(app: FastifyInstance, forwardedFor: string): Promise<number> {
    const headers = { "x-forwarded-for": forwardedFor };
    return (await app.inject({ url: "/health", remoteAddress: PROXY_ADDRESS, headers })).statusCode;
  }

  test("counts all routes together and has its own error code", async () => {
    const app = await createTestApp(databaseUrl, { RATE_LIMIT_PER_MINUTE: "1" });
    await app.inject("/suggest?q=av");
    const response = await app.inject("/lookup?q=avoid");
    expect([response.statusCode, response.json().code]).toEqual([429, "rate_limited"]);
  });

  test("ignores X-Forwarded-For by default", async () => {
    const app = await createTestApp(databaseUrl, { RATE_LIMIT_PER_MINUTE: "1" });
    await requestThroughProxy(app, "192.0.2.1");
    expect(await requestThroughProxy(app, "192.0.2.2")).toBe(429);
  });

  describe("behind a trusted proxy", () => {
    const environment = { RATE_LIMIT_PER_MINUTE: "1", TRUSTED_PROXIES: PROXY_ADDRESS };

    test("counts each client separately", async () => {
      const app = await createTestApp(databaseUrl, environment);
      await requestThroughProxy(app, "192.0.2.1");
      expect(await requestThroughProxy(app, "192.0.2.2")).toBe(200);
    });

    test("ignores an address that the client prepends", async () => {
      const app = await createTestApp(databaseUrl, environment);
      await requestThroughProxy(app, "192.0.2.1");
      expect(await requestThroughProxy(app, "192.0.2.2, 192.0.2.1")).toBe(429);
    });
  });
});

describe("cross-origin requests", () => {
  const origin = "http://localhost:8081";

  test("are not allowed by default", async () => {
    const app = await createTestApp(databaseUrl);
    const response = await app.inject({ url: "/lookup?q=avoid", headers: { origin } });
    expect(response.headers).not.toHaveProperty("access-control-allow-origin");
  });

  test("are allowed from a configured origin", async () => {
    const app = await createTestApp(databaseUrl, { CORS_ORIGINS: origin });
    const response = await app.inject({ url: "/lookup?q=avoid", headers: { origin } });
    expect(response.headers).toMatchObject({
      "access-control-allow-origin": origin,
      vary: "Origin, accept-encoding",
    });
  });

  test("may send the install id", async () => {
    const app = await createTestApp(databaseUrl, { CORS_ORIGINS: "*" });
    const headers = { origin, "access-control-request-method": "POST" };
    const response = await app.inject({ method: "OPTIONS", url: "/reports", headers });
    expect(response.headers["access-control-allow-headers"]).toContain("x-install-id");
  });
});
