import { moreResponseSchema } from "@akin/contract";
import { expect, test } from "vitest";

import { buildTerms } from "../testing/fixture-index";
import { createTestApp } from "../testing/test-app";
import { setUpTestDatabase } from "../testing/test-database";

const databaseUrl = setUpTestDatabase();

test.each([
  ["offset=60", 60, 100],
  ["offset=60&limit=5", 60, 65],
  ["offset=100&limit=40", 100, 110],
  ["offset=110", 110, 110],
])("%s returns the suggestions from %i up to %i", async (querystring, start, end) => {
  const app = await createTestApp(databaseUrl);
  const response = await app.inject(`/senses/show-1/more?${querystring}`);
  const terms = moreResponseSchema.parse(response.json()).map(({ term }) => term);
  expect(terms).toEqual(buildTerms(110).slice(start, end));
});

test.each([
  ["show-1/more?offset=111", 400, "offset: must be at most the total, 110"],
  ["show-1/more?offset=-1", 400, "offset: must be an integer"],
  ["show-1/more", 400, "offset: "],
  ["show-1/more?offset=0&limit=41", 400, "limit: must be from 1 to 40"],
  ["a%00b/more?offset=0", 400, "id: must be 1 to 40"],
  ["unknown/more?offset=0", 404, "id: the sense is not in the index"],
])("/senses/%s is rejected with %i", async (path, statusCode, message) => {
  const app = await createTestApp(databaseUrl);
  const response = await app.inject(`/senses/${path}`);
  expect(response.statusCode).toBe(statusCode);
  expect(response.json().message).toContain(message);
});
