import { once } from "node:events";
import { type AddressInfo, connect, createServer, type Socket } from "node:net";

import { onTestFinished } from "vitest";

/** A TCP proxy through which a test can take PostgreSQL away without stopping it. */
export interface DatabaseProxy {
  databaseUrl: string;
  /** Closes every connection, and each new one at once. */
  disconnect(): void;
  /** Keeps connections open and forwards nothing, like a network partition. */
  stall(): void;
  reconnect(): void;
}

export async function startDatabaseProxy(databaseUrl: string): Promise<DatabaseProxy> {
  const upstreamUrl = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  let state: "connected" | "disconnected" | "stalled" = "connected";

  function forwardData(source: Socket, destination: Socket): void {
    sockets.add(source);
    source.on("data", (data) => state === "connected" && destination.write(data));
    source.on("error", () => destination.destroy());
    source.on("close", () => destination.destroy());
  }

  function disconnect(): void {
    state = "disconnected";
    sockets.forEach((socket) => socket.destroy());
    sockets.clear();
  }

  const server = createServer((clientSocket) => {
    if (state === "disconnected") {
      clientSocket.destroy();
      return;
    }
    const upstreamSocket = connect(Number(upstreamUrl.port || 5432), upstreamUrl.hostname);
    forwardData(clientSocket, upstreamSocket);
    forwardData(upstreamSocket, clientSocket);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => {
    disconnect();
    server.close();
  });

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    databaseUrl: proxyUrl.href,
    disconnect,
    stall: () => void (state = "stalled"),
    reconnect: () => void (state = "connected"),
  };
}
