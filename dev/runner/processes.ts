import { type ChildProcess, spawn, type SpawnOptions } from "node:child_process";
import { once } from "node:events";
import { constants } from "node:os";

import { runCommand } from "@akin/server/commands/run-command";
import treeKill from "tree-kill";

import { REPOSITORY_DIRECTORY } from "./paths";

const STOP_SIGNALS = ["SIGINT", "SIGTERM", "SIGHUP"] as const;
const FORCE_STOP_TIMEOUT_MS = 5000;

const runningProcesses = new Set<ChildProcess>();

/** Starts a child process that shares this terminal. `options.env` extends this environment. */
export function startProcess(
  command: string,
  args: string[],
  options: SpawnOptions = {}
): ChildProcess {
  const child = spawn(command, args, {
    cwd: REPOSITORY_DIRECTORY,
    stdio: "inherit",
    ...options,
    env: { ...process.env, ...options.env },
  });
  child.once("spawn", () => runningProcesses.add(child));
  child.once("exit", () => runningProcesses.delete(child));
  return child;
}

/** Runs a child process to its end. Rejects unless it exits with code 0. */
export async function runProcess(
  command: string,
  args: string[],
  options?: SpawnOptions
): Promise<void> {
  const [exitCode, signal] = await once(startProcess(command, args, options), "exit");
  if (exitCode !== 0) {
    const outcome = signal === null ? `exit code ${exitCode}` : signal;
    throw new Error(`"${[command, ...args].join(" ")}" ended with ${outcome}.`);
  }
}

/** Terminates `child` and its descendants, and resolves when `child` has exited. */
export async function stopProcess(child: ChildProcess): Promise<void> {
  const { pid } = child;
  if (pid === undefined || child.exitCode !== null || child.signalCode !== null) {
    return;
  }
  const forceStopTimer = setTimeout(() => treeKill(pid, "SIGKILL"), FORCE_STOP_TIMEOUT_MS);
  await Promise.all([
    once(child, "exit"),
    new Promise((resolve) => treeKill(pid, "SIGTERM", resolve)),
  ]);
  clearTimeout(forceStopTimer);
}

export function waitForStopSignal(): Promise<(typeof STOP_SIGNALS)[number]> {
  return new Promise((resolve) => {
    for (const signal of STOP_SIGNALS) {
      process.on(signal, () => resolve(signal));
    }
  });
}

/**
 * Runs `command` as the whole program. When it ends, fails or is interrupted, stops every child
 * process and exits, which also closes the servers of this process.
 */
export async function runDevCommand(command: () => Promise<unknown>): Promise<never> {
  const interruption = waitForStopSignal().then((signal) => {
    process.exitCode = 128 + constants.signals[signal];
  });
  await runCommand(() => Promise.race([command(), interruption]));
  await Promise.all([...runningProcesses].map(stopProcess));
  process.exit();
}
