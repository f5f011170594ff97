import { defineProject } from "vitest/config";

// The tests create databases and start processes, which is slow on a busy machine.
export default defineProject({
  test: { testTimeout: 60_000, hookTimeout: 60_000, expect: { poll: { timeout: 30_000 } } },
});
