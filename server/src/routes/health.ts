import { healthResponseSchema } from "@akin/contract";

import type { RoutePlugin } from "./route-dependencies";

const schema = { response: { 200: healthResponseSchema } };

export const healthRoute: RoutePlugin = async (app, { database, snapshotStore }) => {
  app.get("/health", { schema }, async (_request, reply) => {
    await database.query("SELECT 1");
    const { indexVersion } = await snapshotStore.getSnapshot();
    reply.header("cache-control", "no-store");
    return { status: "ok" as const, indexVersion };
  });
};
