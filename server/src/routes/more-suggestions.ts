import { moreParamsSchema, moreQuerystringSchema } from "@akin/contract";

import { correctSense } from "../corrections/correction-overlay";
import { ApiError } from "../http/api-error";
import { findSenseById } from "../search-index/index-repository";
import { serializeSuggestions } from "../serving/serialize-responses";
import type { RoutePlugin } from "./route-dependencies";

const schema = { params: moreParamsSchema, querystring: moreQuerystringSchema };

export const moreSuggestionsRoute: RoutePlugin = async (app, { database, snapshotStore }) => {
  app.get("/senses/:id/more", { schema }, async (request, reply) => {
    const { offset, limit } = request.query;
    const { overlay } = await snapshotStore.getSnapshot();
    const indexedSense = await findSenseById(database, request.params.id);
    if (indexedSense === undefined) {
      throw new ApiError(404, "not_found", "id: the sense is not in the index");
    }

    const sense = correctSense(indexedSense, overlay);
    const total = sense.suggestions.length;
    if (offset > total) {
      throw new ApiError(400, "invalid_request", `offset: must be at most the total, ${total}`);
    }
    const recordsJson = JSON.stringify(sense.suggestions.slice(offset, offset + limit));
    reply.type("application/json");
    return serializeSuggestions(sense.id, recordsJson);
  });
};
