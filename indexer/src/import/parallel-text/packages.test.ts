import { mkdirSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { expect, onTestFinished, test } from "vitest";

import { assertPackagesAreUnpacked } from "./packages";

test("the error names the missing packages only", () => {
  const packageDirectory = mkdtempSync(path.join(tmpdir(), "akin-packages-"));
  onTestFinished(() => rmSync(packageDirectory, { recursive: true }));
  mkdirSync(path.join(packageDirectory, "usr/share/doc/debian-handbook"), { recursive: true });
  expect(() => assertPackagesAreUnpacked(packageDirectory)).toThrow(
    "unpack cataclysm-dda-data flare-game"
  );
});
