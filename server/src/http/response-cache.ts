import { createHash } from "node:crypto";
import { gunzipSync, gzipSync } from "node:zlib";

import { negotiate } from "@fastify/accept-negotiator";
import type { FastifyReply, FastifyRequest } from "fastify";
import { LRUCache } from "lru-cache";

const MAX_CACHE_BYTES = 32 * 1024 * 1024;
/** The key, the ETag and the objects around the body. */
const ENTRY_OVERHEAD_BYTES = 512;

/** Stored as gzip: phones ask for that encoding, and it is a fraction of the size. */
export interface EncodedResponse {
  gzipBody: Uint8Array;
  etag: string;
}

export type ResponseCache = LRUCache<string, EncodedResponse>;

export function createResponseCache(): ResponseCache {
  return new LRUCache({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: ({ gzipBody }) => gzipBody.byteLength + ENTRY_OVERHEAD_BYTES,
  });
}

export function encodeResponse(body: unknown): EncodedResponse {
  // gzipSync returns a view of a 16 KB chunk; the copy retains only the compressed bytes.
  const gzipBody = new Uint8Array(gzipSync(JSON.stringify(body)));
  return { gzipBody, etag: `W/"${createHash("sha1").update(gzipBody).digest("base64")}"` };
}

export function sendEncodedResponse(
  request: FastifyRequest,
  reply: FastifyReply,
  { gzipBody, etag }: EncodedResponse
): FastifyReply {
  reply.type("application/json; charset=utf-8").header("etag", etag);
  if (negotiate(request.headers["accept-encoding"] ?? "", ["gzip"]) === "gzip") {
    return reply.header("content-encoding", "gzip").send(gzipBody);
  }
  return reply.send(gunzipSync(gzipBody));
}
