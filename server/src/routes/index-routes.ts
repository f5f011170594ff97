import fastifyEtag from "@fastify/etag";

import { hashBody } from "../http/etag";
import { examplesRoute } from "./examples";
import { lookupRoute } from "./lookup";
import { moreSuggestionsRoute } from "./more-suggestions";
import type { RoutePlugin } from "./route-dependencies";
import { suggestRoute } from "./suggest";
import { translateRoute } from "./translate";

// A phone revalidates every time, because an answer from its HTTP cache would hide that it is
// offline. A shared cache may keep a response for 30 s, so a correction shows within a minute.
const CACHE_CONTROL = "public, max-age=0, s-maxage=30";

/** The cacheable routes that answer from the index. */
export const indexRoutes: RoutePlugin = async (app, { database, snapshotStore }) => {
  await app.register(fastifyEtag, { weak: true, hashFn: hashBody });
  app.addHook("preHandler", async (_request, reply) => {
    // Rejects while no index is loaded, when an empty answer would be wrong and cacheable.
    await snapshotStore.getSnapshot();
    const corsVary = reply.getHeader("vary");
    reply.header("cache-control", CACHE_CONTROL);
    reply.header(
      "vary",
      corsVary === undefined ? "accept-encoding" : `${corsVary}, accept-encoding`
    );
  });

  const routes = [lookupRoute, moreSuggestionsRoute, suggestRoute, translateRoute, examplesRoute];
  for (const route of routes) {
    await app.register(route, { database, snapshotStore });
  }
};
