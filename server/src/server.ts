import closeWithGrace from "close-with-grace";

import { runCommand } from "./commands/run-command";
import { readServerConfig } from "./config";
import { startServer } from "./start-server";

/** Longer than the request timeout, so that every request in progress gets its answer. */
const SHUTDOWN_TIMEOUT_MS = 10_000;

await runCommand(async () => {
  const app = await startServer(readServerConfig(process.env));
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: app.log }, async ({ signal, err }) => {
    app.log[err === undefined ? "info" : "error"]({ signal, err }, "shutting down");
    await app.close();
  });
});
