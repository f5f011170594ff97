import { type LookupResponse, normalizeQuery, termQuerystringSchema } from "@akin/contract";

import { type CorrectionOverlay, correctSenses } from "../corrections/correction-overlay";
import type { Queryable } from "../database/database";
import { encodeResponse, sendEncodedResponse } from "../http/response-cache";
import { findSensesByQuery } from "../search-index/index-repository";
import { buildSenseResponse } from "../serving/responses";
import type { RoutePlugin } from "./route-dependencies";

async function lookUpTerm(
  database: Queryable,
  overlay: CorrectionOverlay,
  text: string
): Promise<LookupResponse> {
  const normalized = normalizeQuery(text);
  const senses = correctSenses(await findSensesByQuery(database, normalized), overlay);
  return {
    query: { text, normalized, lang: "en" },
    senses: senses.map((sense) => buildSenseResponse(sense, normalized)),
  };
}

export const lookupRoute: RoutePlugin = async (app, { database, snapshotStore }) => {
  app.get("/lookup", { schema: { querystring: termQuerystringSchema } }, async (request, reply) => {
    const text = request.query.q;
    const { overlay, lookupCache } = await snapshotStore.getSnapshot();
    let response = lookupCache.get(text);
    if (response === undefined) {
      response = encodeResponse(await lookUpTerm(database, overlay, text));
      lookupCache.set(text, response);
    }
    return sendEncodedResponse(request, reply, response);
  });
};
