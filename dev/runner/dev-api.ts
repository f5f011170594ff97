import { Command } from "commander";

import { runDevCommand, waitForStopSignal } from "./processes";
import { startDevApi } from "./start-dev-api";

const { skipIndexBuild } = new Command("npm run dev:api --")
  .description("Run the backend of `npm run dev` on loopback, without Expo.")
  .option("--skip-index-build", "serve build/index even if its sources have changed")
  .parse()
  .opts<{ skipIndexBuild?: boolean }>();

await runDevCommand(async () => {
  await startDevApi({ defaultHost: "127.0.0.1", skipIndexBuild });
  await waitForStopSignal();
});
