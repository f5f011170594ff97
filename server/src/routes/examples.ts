import {
  EXAMPLE_LIMIT,
  examplesResponseSchema,
  normalizeQuery,
  termQuerystringSchema,
} from "@akin/contract";

import { findExamples } from "../search-index/index-repository";
import type { RoutePlugin } from "./route-dependencies";

const schema = { querystring: termQuerystringSchema, response: { 200: examplesResponseSchema } };

export const examplesRoute: RoutePlugin = async (app, { database }) => {
  app.get("/examples", { schema }, async (request) => {
    const record = await findExamples(database, normalizeQuery(request.query.q));
    if (record === undefined) {
      return [];
    }
    return record.examples
      .slice(0, EXAMPLE_LIMIT)
      .map((example) => ({ term: record.headword, ...example }));
  });
};
