import { type ChildProcessWithoutNullStreams, spawn } from "node:child_process";
import { once } from "node:events";
import { text } from "node:stream/consumers";
import { fileURLToPath } from "node:url";

import { onTestFinished, vi } from "vitest";

import type { Environment } from "../config";

type EntryPoint = "server" | "commands/load-index" | "commands/editor";

/** Starts an entry point of the server as a process that is killed after the current test. */
export function spawnEntryPoint(
  entryPoint: EntryPoint,
  environment: Environment,
  args: string[] = []
): ChildProcessWithoutNullStreams {
  const scriptPath = fileURLToPath(new URL(`../${entryPoint}.ts`, import.meta.url));
  const child = spawn(process.execPath, ["--import", "tsx", scriptPath, ...args], {
    env: { ...process.env, ...environment },
  });
  onTestFinished(() => void child.kill("SIGKILL"));
  return child;
}

export async function waitForResult(
  child: ChildProcessWithoutNullStreams
): Promise<{ exitCode: number | null; errorOutput: string }> {
  const [[exitCode], errorOutput] = await Promise.all([once(child, "exit"), text(child.stderr)]);
  return { exitCode, errorOutput };
}

export interface ServerProcess {
  child: ChildProcessWithoutNullStreams;
  url: string;
  getLog(): string;
}

export async function startServerProcess(databaseUrl: string): Promise<ServerProcess> {
  const environment = {
    DATABASE_URL: databaseUrl,
    HOST: "127.0.0.1",
    PORT: "0",
    LOG_LEVEL: "info",
  };
  const child = spawnEntryPoint("server", environment);
  let log = "";
  child.stdout.on("data", (data) => (log += data));
  const url = await vi.waitUntil(() => /listening at (http:[^"]+)/.exec(log)?.[1], 45_000);
  return { child, url, getLog: () => log };
}
