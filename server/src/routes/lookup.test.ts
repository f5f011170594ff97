import { expect, test } from "vitest";

import { createTestApp, lookUpSenses } from "../testing/test-app";
import { setUpTestDatabase } from "../testing/test-database";

const databaseUrl = setUpTestDatabase();

test("a lookup returns the query and its senses", async () => {
  const app = await createTestApp(databaseUrl);
  const response = await app.inject({ url: "/lookup", query: { q: "  EVADE " } });
  expect(response.json()).toEqual({
    query: { text: "EVADE", normalized: "evade", lang: "en" },
    senses: [
      {
        id: "evade-1",
        pos: "verb",
        gloss: "gloss of evade-1",
        suggestions: [
          {
            term: "avoid",
            score: 0.9,
            relation: "synonym",
            register: "neutral",
            senseId: "evade-1",
          },
        ],
        total: 1,
      },
    ],
  });
});

test("senses keep the order of the index", async () => {
  const senses = await lookUpSenses(await createTestApp(databaseUrl), "avoid");
  expect(senses.map((sense) => sense.id)).toEqual(["avoid-2", "avoid-1"]);
});

test("a sense has its first 60 suggestions and the total of all", async () => {
  const [sense] = await lookUpSenses(await createTestApp(databaseUrl), "show");
  expect([sense.suggestions.length, sense.total]).toEqual([60, 110]);
});

test.each(["xyzzy", "avocado", "-", "'"])("%j has no senses", async (text) => {
  expect(await lookUpSenses(await createTestApp(databaseUrl), text)).toEqual([]);
});

test.each([
  ["avoided", "avoid"],
  ["to avoid", "avoid"],
  ["cafe", "café"],
  ["lose my temper", "lose one's temper"],
])("%j carries the headword %j", async (text, headword) => {
  const [sense] = await lookUpSenses(await createTestApp(databaseUrl), text);
  expect(sense.headword).toBe(headword);
});

test.each(["Cafe\u0301", "Lose  one’s temper"])("%j is its own headword", async (text) => {
  const [sense] = await lookUpSenses(await createTestApp(databaseUrl), text);
  expect(sense).not.toHaveProperty("headword");
});

test("only the most exact lookup key answers", async () => {
  const senses = await lookUpSenses(await createTestApp(databaseUrl), "a lot");
  expect(senses.map((sense) => sense.id)).toEqual(["a-lot-1"]);
});

test("a cached lookup is not returned for another letter case", async () => {
  const app = await createTestApp(databaseUrl);
  await app.inject("/lookup?q=Avoid");
  expect((await app.inject("/lookup?q=avoid")).json().query.text).toBe("avoid");
});

test("concurrent lookups each get their own senses", async () => {
  const app = await createTestApp(databaseUrl);
  const results = await Promise.all(
    ["avoid", "xyzzy", "a lot"].map((text) => lookUpSenses(app, text))
  );
  expect(results.map((senses) => senses.map(({ id }) => id))).toEqual([
    ["avoid-2", "avoid-1"],
    [],
    ["a-lot-1"],
  ]);
});

test("a lookup has the same ETag with and without gzip", async () => {
  const app = await createTestApp(databaseUrl);
  const { etag } = (await app.inject("/lookup?q=avoid")).headers;
  const headers = { "accept-encoding": "gzip", "if-none-match": etag };
  expect((await app.inject({ url: "/lookup?q=avoid", headers })).statusCode).toBe(304);
});

test.each([
  ["", "q: must contain at least 1 character"],
  ["a".repeat(61), "q: must contain at most 60 characters"],
  ["a;b", "q: must contain only letters, spaces, hyphens and apostrophes"],
  ["a\0b", "q: must contain only letters, spaces, hyphens and apostrophes"],
])("the query %j is rejected", async (text, message) => {
  const app = await createTestApp(databaseUrl);
  const response = await app.inject({ url: "/lookup", query: { q: text } });
  expect([response.statusCode, response.json()]).toEqual([
    400,
    { code: "invalid_request", message },
  ]);
});
