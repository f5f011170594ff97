export const MAX_BUNDLE_BYTES = 5_000_000;

// Source map paths are relative to the repository root.
const NON_PRODUCTION_SOURCE =
  /^\/?(dev\/|node_modules\/@akin\/dev\/|mobile\/testing\/|mobile\/services\/fakes\/)/;
const ENTRY_SOURCE = /^\/?mobile\/index\.tsx$/;

export interface Bundle {
  platform: string;
  byteCount: number;
  /** The `sources` of the bundle's source map. */
  sources: readonly string[];
}

/** Returns one message for each release rule that `bundle` violates. */
export function findBundleViolations({ platform, byteCount, sources }: Bundle): string[] {
  const violations = sources
    .filter((source) => NON_PRODUCTION_SOURCE.test(source))
    .map((source) => `The ${platform} bundle contains ${source}, which is not production code.`);
  if (!sources.some((source) => ENTRY_SOURCE.test(source))) {
    violations.push(`The ${platform} source map lacks mobile/index.tsx, so it cannot be checked.`);
  }
  if (byteCount > MAX_BUNDLE_BYTES) {
    violations.push(
      `The ${platform} bundle has ${byteCount} bytes; the limit is ${MAX_BUNDLE_BYTES}.`
    );
  }
  return violations;
}
