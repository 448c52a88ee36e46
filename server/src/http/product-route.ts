import { hash } from 'node:crypto';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';

import { HEADER } from '@tfm/core/headers';
import { problemSchema } from '@tfm/core/schemas/common';
import { toIso } from '@tfm/core/time';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import type { z } from 'zod';

/** A reply's body and how it is dated. */
export interface Product<Body> {
  body: Body;
  dataTimeMs: number | null;
  /** The time at which it becomes overdue; null if it never does. */
  staleAfterMs: number | null;
  unreadSources?: readonly string[];
}

interface ProductRoute<Query, Params, Body> {
  url: string;
  summary: string;
  query?: z.ZodType<Query>;
  params?: z.ZodType<Params>;
  /** Types the body and documents it. Replies are not validated at run time. */
  response: z.ZodType<Body>;
  /** How long a cache in front may serve it. */
  maxAgeS?: number;
  /** Names the reply without making it. While the key is the same, `load` is not called again. */
  key?(input: { query: Query; params: Params }): string;
  load(input: { query: Query; params: Params }): Product<Body>;
}

const ENCODERS = {
  br: (json: Buffer) =>
    brotliCompressSync(json, {
      params: {
        [constants.BROTLI_PARAM_QUALITY]: 5,
        [constants.BROTLI_PARAM_SIZE_HINT]: json.length,
      },
    }),
  gzip: (json: Buffer) => gzipSync(json),
};
type Encoding = keyof typeof ENCODERS;

/** A body in each encoding that has been asked for. */
type Encoded = { json: Buffer; etag: string } & Partial<Record<Encoding, Buffer>>;

interface Prepared {
  encoded: Encoded;
  headers: Record<string, string>;
}

const SMALLEST_WORTH_COMPRESSING = 256;
const CACHE_BYTES = 24 * 2 ** 20;

const encodingFor = (accepted = ''): Encoding | undefined =>
  /\bbr\b(?!;\s*q=0(?!\.\d*[1-9]))/.test(accepted)
    ? 'br'
    : /\bgzip\b(?!;\s*q=0(?!\.\d*[1-9]))/.test(accepted)
      ? 'gzip'
      : undefined;

const send = (
  request: FastifyRequest,
  reply: FastifyReply,
  { encoded, headers }: Prepared,
): void => {
  reply.headers(headers);
  if (request.headers['if-none-match']?.includes(encoded.etag)) {
    reply.code(304).send();
    return;
  }
  reply.header('content-type', 'application/json; charset=utf-8');
  const encoding = encodingFor(request.headers['accept-encoding']);
  if (!encoding || encoded.json.length < SMALLEST_WORTH_COMPRESSING) {
    reply.send(encoded.json);
    return;
  }
  // Copied, since zlib returns a view that would pin its whole work buffer in the cache.
  encoded[encoding] ??= Buffer.from(ENCODERS[encoding](encoded.json));
  reply.header('content-encoding', encoding).send(encoded[encoding]);
};

/** Serves a stored product with validation, ETag, compression, cache and dating headers. */
export const productRoute = <Query, Params, Body>(
  app: FastifyInstance,
  route: ProductRoute<Query, Params, Body>,
): void => {
  const { url, summary, query, params, response, maxAgeS = 60 } = route;
  const bodies = new LRUCache<string, Encoded>({
    maxSize: CACHE_BYTES,
    sizeCalculation: ({ json }) => json.length + 256,
  });
  const replies = new LRUCache<string, Prepared>({
    maxSize: CACHE_BYTES,
    sizeCalculation: ({ encoded }) => encoded.json.length + 512,
  });

  const prepare = ({ body, dataTimeMs, staleAfterMs, unreadSources }: Product<Body>): Prepared => {
    const json = Buffer.from(JSON.stringify(body));
    const etag = `"${hash('sha1', json, 'base64url').slice(0, 16)}"`;
    const encoded = bodies.get(etag) ?? { json, etag };
    bodies.set(etag, encoded);
    const headers: Record<string, string> = {
      etag: `W/${etag}`,
      'cache-control': `public, max-age=${maxAgeS}`,
      vary: 'accept-encoding',
    };
    if (dataTimeMs !== null) headers[HEADER.dataTime] = toIso(dataTimeMs);
    if (staleAfterMs !== null) headers[HEADER.staleAfter] = toIso(staleAfterMs);
    if (unreadSources?.length) headers[HEADER.unreadSources] = unreadSources.join(',');
    return { encoded, headers };
  };

  const schema = {
    summary,
    ...(query && { querystring: query }),
    ...(params && { params }),
    response: { 200: response, default: problemSchema },
  };
  app.get(url, { schema }, (request, reply) => {
    const input = { query: request.query as Query, params: request.params as Params };
    const key = route.key?.(input);
    let prepared = key === undefined ? undefined : replies.get(key);
    if (!prepared) {
      prepared = prepare(route.load(input));
      if (key !== undefined) replies.set(key, prepared);
    }
    send(request, reply, prepared);
  });
};
