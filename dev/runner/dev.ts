import { assertExpoPortIsFree, LAN_HOST, runExpo } from "./expo";
import { runDevCommand } from "./processes";
import { startDevApi } from "./start-dev-api";

await runDevCommand(async () => {
  await assertExpoPortIsFree();
  const apiPort = await startDevApi({ defaultHost: LAN_HOST });
  await runExpo(apiPort);
});
