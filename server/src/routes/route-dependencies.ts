import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";

import type { Database } from "../database/database";
import type { SnapshotStore } from "../serving/snapshot-store";

export interface RouteDependencies {
  database: Database;
  snapshotStore: SnapshotStore;
}

export type RoutePlugin = FastifyPluginAsyncZod<RouteDependencies>;
