import { EXPO_PROJECT_DIRECTORY } from "./paths";
import { assertPortIsFree } from "./ports";
import { runProcess } from "./processes";

const DEFAULT_EXPO_PORT = 8081;

/** A phone on the same network reaches a server that listens here. */
export const LAN_HOST = "0.0.0.0";

function getExpoPort(): number {
  const port = Number(process.env.EXPO_PORT || DEFAULT_EXPO_PORT);
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    throw new Error("EXPO_PORT must be an integer from 1 to 65535.");
  }
  return port;
}

export function assertExpoPortIsFree(): Promise<void> {
  return assertPortIsFree(LAN_HOST, getExpoPort(), "EXPO_PORT");
}

/** Runs Expo's dev server until it exits. In a terminal, it prints the QR code for the phone. */
export async function runExpo(apiPort: number): Promise<void> {
  const expoPort = getExpoPort();
  console.log(`Browser preview: http://localhost:${expoPort}`);
  await runProcess("npx", ["expo", "start", "--port", String(expoPort)], {
    cwd: EXPO_PROJECT_DIRECTORY,
    env: {
      EXPO_PUBLIC_API_PORT: String(apiPort),
      // Without these, Expo contacts its own servers, and fails where there is no internet access.
      EXPO_OFFLINE: process.env.EXPO_OFFLINE ?? "1",
      EXPO_NO_DEPENDENCY_VALIDATION: "1",
      EXPO_NO_TELEMETRY: "1",
    },
  });
}
