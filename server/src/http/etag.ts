import { hash } from "node:crypto";

/** Returns the value of the ETag for `body`. The one-shot `hash` allocates no Hash object. */
export function hashBody(body: string | Uint8Array): string {
  return hash("sha1", body, "base64");
}
