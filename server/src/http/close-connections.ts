import type { FastifyInstance } from "fastify";

/**
 * Ends each keep-alive connection after the response that is in progress during shutdown.
 * `app.close()` ends only idle connections, and would wait for the others' keep-alive timeout.
 */
export function closeConnectionsOnShutdown(app: FastifyInstance): void {
  let isClosing = false;
  app.addHook("preClose", async () => {
    isClosing = true;
  });
  app.addHook("onSend", (_request, reply, _payload, done) => {
    if (isClosing) {
      reply.header("connection", "close");
    }
    done();
  });
}
