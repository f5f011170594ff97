import { defineConfig } from "vitest/config";

import { getLocalDatabaseUrl } from "./dev/runner/local-database";

export default defineConfig({
  test: {
    projects: [
      "contract",
      "indexer",
      "server",
      "dev/runner",
      "dev/stub-server",
      "dev/tools",
      "benchmarks/spelling",
    ],
    // Tests create and drop databases of their own on this server.
    env: { DATABASE_URL: getLocalDatabaseUrl() },
  },
});
