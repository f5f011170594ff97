import { use, type Context } from "react";

/** Returns the value of `context`, and throws if `hookName` is called outside its provider. */
export function useRequiredContext<Value>(
  context: Context<Value | null>,
  hookName: string,
  providerName = "AppDataProvider"
): Value {
  const value = use(context);
  if (value === null) {
    throw new Error(`${hookName} must be called inside <${providerName}>`);
  }
  return value;
}
