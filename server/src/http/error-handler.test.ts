import { randomUUID } from "node:crypto";

import { errorResponseSchema, INSTALL_ID_HEADER } from "@akin/contract";
import fc from "fast-check";
import type { InjectOptions } from "fastify";
import { expect, test } from "vitest";

import { buildReport, createTestApp } from "../testing/test-app";
import { runSql, setUpTestDatabase } from "../testing/test-database";

const databaseUrl = setUpTestDatabase();

const arbitraryText = fc.oneof(
  fc.string({ unit: "binary" }),
  fc.string({
    unit: fc.constantFrom("a", "é", "İ", " ", "'", "-", "\0", "\ud800", "\\", '"', "{", "%"),
  }),
  fc.string({ minLength: 60, maxLength: 400 }),
  fc.double().map(String),
  fc.integer().map(String)
);

/** Percent-encoded bytes, which need not be valid UTF-8. */
const arbitraryUrlComponent = fc
  .oneof(
    arbitraryText.map((text) => Buffer.from(text)),
    fc.uint8Array().map((bytes) => Buffer.from(bytes))
  )
  .map((bytes) => bytes.toString("hex").replace(/../g, "%$&"));

function createParameterArbitrary(validValue: string): fc.Arbitrary<string> {
  return fc.oneof(fc.constant(validValue), arbitraryUrlComponent);
}

const arbitraryGetRequest = fc
  .record({
    text: createParameterArbitrary("avoid"),
    language: createParameterArbitrary("fr"),
    senseId: createParameterArbitrary("show-1"),
    offset: createParameterArbitrary("60"),
    limit: createParameterArbitrary("40"),
  })
  .chain(({ text, language, senseId, offset, limit }) =>
    fc.constantFrom(
      `/lookup?q=${text}`,
      `/lookup?q=${text}&q=${text}`,
      `/suggest?q=${text}`,
      `/examples?q=${text}`,
      `/translate?q=${text}&to=${language}`,
      `/senses/${senseId}/more?offset=${offset}&limit=${limit}`
    )
  )
  .map((url): InjectOptions => ({ url }));

const arbitraryReportBody = fc.oneof(
  fc
    .tuple(fc.constantFrom(...Object.keys(buildReport())), fc.oneof(arbitraryText, fc.jsonValue()))
    .map(([field, value]) => JSON.stringify({ ...buildReport(), [field]: value })),
  fc.nat(150).map((length) => JSON.stringify(buildReport()).slice(0, length)),
  fc.json(),
  fc.uint8Array().map((bytes) => Buffer.from(bytes))
);

const arbitraryPostRequest = arbitraryReportBody.map((payload): InjectOptions => ({
  method: "POST",
  url: "/reports",
  headers: { "content-type": "application/json", [INSTALL_ID_HEADER]: randomUUID() },
  payload,
}));

test.each([
  ["GET", arbitraryGetRequest],
  ["POST", arbitraryPostRequest],
])("any %s request succeeds or gets a 4xx that names its cause", async (_method, arbitrary) => {
  const app = await createTestApp(databaseUrl);
  const property = fc.asyncProperty(arbitrary, async (request) => {
    const response = await app.inject(request);
    expect(response.statusCode).toBeLessThan(500);
    if (response.statusCode >= 400) {
      expect(errorResponseSchema.parse(response.json()).message).toMatch(/^[\w-]+: \S/);
    }
  });
  await fc.assert(property, { seed: 20_260_301, numRuns: 2000 });
});

test("a 500 hides its detail", async () => {
  const app = await createTestApp(databaseUrl);
  await runSql(databaseUrl, "UPDATE search_index.senses SET suggestions = '{}'");
  const response = await app.inject("/lookup?q=avoid");
  expect([response.statusCode, response.json()]).toEqual([
    500,
    { code: "internal_error", message: "Internal server error." },
  ]);
});
