import { expect, test } from "vitest";

import { readServerConfig } from "./config";

const DATABASE_URL = "postgres://database.invalid/akin";

test("the defaults listen on loopback and trust no proxy or origin", () => {
  expect(readServerConfig({ DATABASE_URL })).toMatchObject({
    host: "127.0.0.1",
    port: 4000,
    trustedProxies: [],
    corsOrigins: [],
  });
});

test("an empty variable counts as unset", () => {
  expect(readServerConfig({ DATABASE_URL, PORT: "" }).port).toBe(4000);
});

test("a list is split at commas", () => {
  const config = readServerConfig({ DATABASE_URL, TRUSTED_PROXIES: "127.0.0.1, 10.0.0.0/8" });
  expect(config.trustedProxies).toEqual(["127.0.0.1", "10.0.0.0/8"]);
});

test.each([
  ["DATABASE_URL", undefined],
  ["DATABASE_URL", "akin"],
  ["PORT", "http"],
  ["RATE_LIMIT_PER_MINUTE", "0"],
  ["TRUSTED_PROXIES", "true"],
])("the error for %s=%s names the variable", (name, value) => {
  expect(() => readServerConfig({ DATABASE_URL, [name]: value })).toThrow(name);
});
