import { defineProject } from "vitest/config";

export default defineProject({ test: { name: "dev-runner", testTimeout: 60_000 } });
