import { normalizeQuery, suggestResponseSchema, termQuerystringSchema } from "@akin/contract";

import type { RoutePlugin } from "./route-dependencies";

const schema = { querystring: termQuerystringSchema, response: { 200: suggestResponseSchema } };

export const suggestRoute: RoutePlugin = async (app, { snapshotStore }) => {
  app.get("/suggest", { schema }, async (request) => {
    const { suggester, hiddenForms } = await snapshotStore.getSnapshot();
    return suggester
      .suggestTerms(normalizeQuery(request.query.q))
      .filter((form) => !hiddenForms.has(form));
  });
};
