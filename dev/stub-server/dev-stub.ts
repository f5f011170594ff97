import { Command, Option } from "commander";
import { z } from "zod";

import { assertExpoPortIsFree, LAN_HOST, runExpo } from "../runner/expo";
import { assertPortIsFree } from "../runner/ports";
import { runDevCommand } from "../runner/processes";
import { BEHAVIOR_PATH, behaviorSchema, startStubServer, STUB_MODES } from "./stub-server";

const optionsSchema = behaviorSchema.extend({
  HOST: z.string().min(1).default(LAN_HOST),
  PORT: z.coerce.number().int().min(1).max(65_535).default(4000),
});

const command = new Command("npm run dev:stub --")
  .description("Runs the app against fixed data, without a database. Reads HOST and PORT.")
  .addOption(
    new Option("--mode <mode>", "how the API answers").choices(STUB_MODES).default("normal")
  )
  .option("--delay-ms <milliseconds>", "the delay of --mode delay (default: 10000)", Number)
  .parse();

await runDevCommand(async () => {
  const options = optionsSchema.safeParse({ ...process.env, ...command.opts() });
  if (!options.success) {
    throw new Error(z.prettifyError(options.error));
  }
  const { HOST: host, PORT: port, ...behavior } = options.data;
  await assertExpoPortIsFree();
  await assertPortIsFree(host, port, "PORT");

  const stub = await startStubServer({ host, port });
  stub.setBehavior(behavior);
  console.log(`Stub API: ${stub.url} (mode: ${behavior.mode})`);
  console.log(`Modes: ${STUB_MODES.join(", ")}. To switch:`);
  console.log(
    `  curl ${stub.url}${BEHAVIOR_PATH} -H 'content-type: application/json' -d '{"mode":"refuse"}'`
  );
  await runExpo(port);
});
