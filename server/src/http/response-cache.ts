import { gzipSync } from "node:zlib";

import { negotiate } from "@fastify/accept-negotiator";
import type { FastifyReply, FastifyRequest } from "fastify";
import { LRUCache } from "lru-cache";

import { hashBody } from "./etag";

/** Bounds the bodies, which are outside the JavaScript heap. */
const MAX_CACHE_BYTES = 48 * 1024 * 1024;
/** Bounds the keys, ETags and objects on the heap. */
const MAX_ENTRY_COUNT = 20_000;
/** On lookups, this takes two thirds of the default level's time for 9% more bytes. */
const GZIP_LEVEL = 3;

interface EncodedResponse {
  body: Uint8Array;
  etag: string;
}

function encodeResponse(json: string, usesGzip: boolean): EncodedResponse {
  const plainBody = new TextEncoder().encode(json);
  return {
    // gzipSync returns a view of a 16 KB chunk; the copy retains only the compressed bytes.
    body: usesGzip ? new Uint8Array(gzipSync(plainBody, { level: GZIP_LEVEL })) : plainBody,
    etag: `W/"${hashBody(plainBody)}"`,
  };
}

/** Keeps finished JSON responses, each in the content encoding in which it was requested. */
export class ResponseCache {
  private readonly responses = new LRUCache<string, EncodedResponse>({
    max: MAX_ENTRY_COUNT,
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: ({ body }) => body.byteLength,
  });

  /**
   * Sets the headers of the response for `key` on `reply`, and resolves to its body. Calls
   * `createJson` only if that response is not in the cache.
   */
  async prepareResponse(
    request: FastifyRequest,
    reply: FastifyReply,
    key: string,
    createJson: () => Promise<string>
  ): Promise<Uint8Array> {
    const usesGzip = negotiate(request.headers["accept-encoding"] ?? "", ["gzip"]) === "gzip";
    const cacheKey = `${usesGzip ? "gzip" : "identity"}:${key}`;
    let response = this.responses.get(cacheKey);
    if (response === undefined) {
      response = encodeResponse(await createJson(), usesGzip);
      this.responses.set(cacheKey, response);
    }
    if (usesGzip) {
      reply.header("content-encoding", "gzip");
    }
    reply.type("application/json; charset=utf-8").header("etag", response.etag);
    return response.body;
  }
}
