import { expect, test } from "vitest";

import { findBundleViolations, MAX_BUNDLE_BYTES } from "./bundle-rules";

const VALID_BUNDLE = {
  platform: "ios",
  byteCount: MAX_BUNDLE_BYTES,
  sources: ["/mobile/index.tsx", "/node_modules/react-native/src/private/dev/menu.js"],
};

test("accepts a bundle at the size limit", () => {
  expect(findBundleViolations(VALID_BUNDLE)).toEqual([]);
});

test("rejects a bundle above the size limit", () => {
  expect(findBundleViolations({ ...VALID_BUNDLE, byteCount: MAX_BUNDLE_BYTES + 1 })).toEqual([
    "The ios bundle has 5000001 bytes; the limit is 5000000.",
  ]);
});

test.each(["/dev/preview/PreviewApp.tsx", "/mobile/services/fakes/fakeApi.ts"])(
  "rejects a bundle that contains %s",
  (source) => {
    const sources = [...VALID_BUNDLE.sources, source];
    expect(findBundleViolations({ ...VALID_BUNDLE, sources })).toEqual([
      expect.stringContaining(source),
    ]);
  }
);

test("rejects a source map whose paths are not relative to the repository", () => {
  expect(findBundleViolations({ ...VALID_BUNDLE, sources: ["/index.tsx"] })).toEqual([
    expect.stringContaining("cannot be checked"),
  ]);
});
