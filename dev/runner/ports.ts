import { once } from "node:events";
import { createServer } from "node:net";

/** Throws an error that names the fix if `port`, set by `variableName`, is in use on `host`. */
export async function assertPortIsFree(
  host: string,
  port: number,
  variableName: string
): Promise<void> {
  const probeServer = createServer().listen(port, host);
  try {
    await once(probeServer, "listening");
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== "EADDRINUSE") {
      throw error;
    }
    throw new Error(
      `Port ${port} is in use. Stop the program that listens on it, or set ${variableName} to a ` +
        `free port, such as ${variableName}=${port + 1}.`,
      { cause: error }
    );
  }
  await once(probeServer.close(), "close");
}
