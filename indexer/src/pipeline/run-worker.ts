import { once } from "node:events";
import { Worker } from "node:worker_threads";

/** Starts the module at `moduleUrl` in a thread with `input`, and resolves to its first message. */
export async function runWorker<Output>(moduleUrl: URL, input: unknown): Promise<Output> {
  // A worker does not inherit the TypeScript loader of its parent.
  const source = `import("tsx/esm/api").then(({ register }) => {
    register();
    return import(${JSON.stringify(moduleUrl.href)});
  });`;
  const [output] = await once(new Worker(source, { eval: true, workerData: input }), "message");
  return output;
}
