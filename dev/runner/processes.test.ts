import { once } from "node:events";
import { text } from "node:stream/consumers";

import { expect, test } from "vitest";

import { runProcess, startProcess, stopProcess } from "./processes";

const IDLE_SCRIPT = "console.log('ready'); setInterval(() => {}, 1000);";
const PARENT_SCRIPT = `child_process.spawn(process.execPath, ["-e", ${JSON.stringify(IDLE_SCRIPT)}], { stdio: "inherit" });`;
const DEV_COMMAND_SCRIPT = `
  import { runDevCommand, runProcess } from "./dev/runner/processes.ts";
  await runDevCommand(() => runProcess(process.execPath, ["-e", ${JSON.stringify(PARENT_SCRIPT)}]));`;

test("runProcess rejects with the exit code", async () => {
  await expect(runProcess(process.execPath, ["-e", "process.exit(3)"])).rejects.toThrow(
    "exit code 3"
  );
});

test("stopProcess kills a process that ignores SIGTERM", async () => {
  const script = `process.on("SIGTERM", () => {}); ${IDLE_SCRIPT}`;
  const child = startProcess(process.execPath, ["-e", script], { stdio: "pipe" });
  await once(child.stdout!, "data");
  await stopProcess(child);
  expect(child.signalCode).toBe("SIGKILL");
});

test.each([
  ["SIGINT", 130],
  ["SIGTERM", 143],
] as const)("%s ends a dev command and all its descendants", async (signal, exitCode) => {
  const args = ["--import", "tsx", "--input-type=module", "-e", DEV_COMMAND_SCRIPT];
  const command = startProcess(process.execPath, args, { stdio: "pipe" });
  const errorOutput = text(command.stderr!);
  await once(command.stdout!, "data");
  command.kill(signal);
  // The descendants share the output pipes, so "close" follows only when all of them have exited.
  expect(await once(command, "close")).toEqual([exitCode, null]);
  expect(await errorOutput).toBe("");
});
