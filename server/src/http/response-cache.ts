import { createHash } from "node:crypto";
import { gzipSync } from "node:zlib";

import { negotiate } from "@fastify/accept-negotiator";
import type { FastifyReply, FastifyRequest } from "fastify";
import { LRUCache } from "lru-cache";

const MAX_CACHE_BYTES = 48 * 1024 * 1024;
/** The key, the ETag and the objects around the body. */
const ENTRY_OVERHEAD_BYTES = 512;

/** Both encodings are stored, so that no request compresses or decompresses. */
export interface EncodedResponse {
  plainBody: Uint8Array;
  gzipBody: Uint8Array;
  etag: string;
}

export type ResponseCache = LRUCache<string, EncodedResponse>;

export function createResponseCache(): ResponseCache {
  return new LRUCache({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: ({ plainBody, gzipBody }) =>
      plainBody.byteLength + gzipBody.byteLength + ENTRY_OVERHEAD_BYTES,
  });
}

export function encodeResponse(body: unknown): EncodedResponse {
  const plainBody = new TextEncoder().encode(JSON.stringify(body));
  // gzipSync returns a view of a 16 KB chunk; the copy retains only the compressed bytes.
  const gzipBody = new Uint8Array(gzipSync(plainBody));
  return {
    plainBody,
    gzipBody,
    etag: `W/"${createHash("sha1").update(gzipBody).digest("base64")}"`,
  };
}

export function sendEncodedResponse(
  request: FastifyRequest,
  reply: FastifyReply,
  { plainBody, gzipBody, etag }: EncodedResponse
): FastifyReply {
  reply.type("application/json; charset=utf-8").header("etag", etag);
  if (negotiate(request.headers["accept-encoding"] ?? "", ["gzip"]) === "gzip") {
    return reply.header("content-encoding", "gzip").send(gzipBody);
  }
  return reply.send(plainBody);
}
