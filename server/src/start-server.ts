import type { FastifyInstance } from "fastify";

import { buildApp } from "./app";
import type { ServerConfig } from "./config";

/** Resolves once the API listens on `config.host` and `config.port`. */
export async function startServer(config: ServerConfig): Promise<FastifyInstance> {
  const app = await buildApp(config);
  try {
    await app.listen({ host: config.host, port: config.port });
    return app;
  } catch (error) {
    await app.close();
    throw error;
  }
}
