/** Resolves to `fallback` if `promise` has not settled after `timeoutMs`. Cancels nothing. */
export function withTimeout<Value>(
  promise: Promise<Value>,
  timeoutMs: number,
  fallback: Value
): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(fallback), timeoutMs);
    promise.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
