import { expect, test } from "vitest";

import { createTestApp } from "../testing/test-app";
import { setUpTestDatabase } from "../testing/test-database";

const databaseUrl = setUpTestDatabase();

test("a translation joins the best four entries", async () => {
  const app = await createTestApp(databaseUrl);
  expect((await app.inject("/translate?q=avoid&to=fr")).json()).toEqual({
    term: "avoid",
    targetLang: "fr",
    text: "éviter, fuir, esquiver, éluder",
  });
});

test.each([
  ["an inflection resolves to its headword", "q=Avoided&to=fr", "avoid"],
  ["the exact headword comes first", "q=dodging&to=fr", "dodging"],
  ["a headword without the language is skipped", "q=dodging&to=ja", "dodge"],
])("%s", async (_description, querystring, term) => {
  const app = await createTestApp(databaseUrl);
  expect((await app.inject(`/translate?${querystring}`)).json().term).toBe(term);
});

test.each(["q=avoid&to=ja", "q=xyzzy&to=fr"])("%s is not found", async (querystring) => {
  const app = await createTestApp(databaseUrl);
  const response = await app.inject(`/translate?${querystring}`);
  expect([response.statusCode, response.json().code]).toEqual([404, "not_found"]);
});

test("an unknown language is rejected with the valid codes", async () => {
  const app = await createTestApp(databaseUrl);
  const response = await app.inject("/translate?q=avoid&to=xx");
  expect(response.statusCode).toBe(400);
  expect(response.json().message).toMatch(/^to: .*"fr"/);
});
