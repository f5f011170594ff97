import { once } from "node:events";
import { type AddressInfo, createServer } from "node:net";

import { expect, onTestFinished, test } from "vitest";

import { assertPortIsFree } from "./ports";

test("a free port passes", async () => {
  await expect(assertPortIsFree("127.0.0.1", 0, "PORT")).resolves.toBeUndefined();
});

test("the error for a busy port names the port and the variable", async () => {
  const server = createServer().listen(0, "127.0.0.1");
  onTestFinished(() => void server.close());
  await once(server, "listening");
  const { port } = server.address() as AddressInfo;
  await expect(assertPortIsFree("127.0.0.1", port, "EXPO_PORT")).rejects.toThrow(
    new RegExp(`Port ${port} is in use.*set EXPO_PORT`)
  );
});
