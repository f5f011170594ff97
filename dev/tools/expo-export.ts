import { runProcess } from "../runner/processes";

/** Runs `expo export` in `projectDirectory`, without contacting Expo's servers. */
export function runExpoExport(projectDirectory: string, exportArguments: string[]): Promise<void> {
  return runProcess("npx", ["expo", "export", ...exportArguments], {
    cwd: projectDirectory,
    env: {
      // A test runner's NODE_ENV would otherwise select a development transform.
      NODE_ENV: "production",
      EXPO_OFFLINE: "1",
      EXPO_NO_DEPENDENCY_VALIDATION: "1",
      EXPO_NO_TELEMETRY: "1",
    },
  });
}
