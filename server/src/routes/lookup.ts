import { normalizeQuery, termQuerystringSchema } from "@akin/contract";

import { type CorrectionOverlay, correctSenses } from "../corrections/correction-overlay";
import type { Queryable } from "../database/database";
import { findSensesByQuery } from "../search-index/index-repository";
import { serializeLookup } from "../serving/serialize-responses";
import type { RoutePlugin } from "./route-dependencies";

// The response cache does the compression.
const options = { schema: { querystring: termQuerystringSchema }, compress: false } as const;

/** Resolves to the JSON of a LookupResponse. */
async function lookUpTerm(
  database: Queryable,
  overlay: CorrectionOverlay,
  text: string
): Promise<string> {
  const normalized = normalizeQuery(text);
  const senses = correctSenses(await findSensesByQuery(database, normalized), overlay);
  return serializeLookup({ text, normalized, lang: "en" }, senses);
}

export const lookupRoute: RoutePlugin = async (app, { database, snapshotStore }) => {
  app.get("/lookup", options, async (request, reply) => {
    const text = request.query.q;
    const { overlay, lookupCache } = await snapshotStore.getSnapshot();
    return lookupCache.prepareResponse(request, reply, text, () =>
      lookUpTerm(database, overlay, text)
    );
  });
};
