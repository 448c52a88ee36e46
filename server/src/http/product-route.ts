import { hash } from 'node:crypto';
import type { OutgoingHttpHeaders } from 'node:http';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';

import { HEADER } from '@tfm/core/headers';
import { problemSchema } from '@tfm/core/schemas/common';
import { toIso } from '@tfm/core/time';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import type { z } from 'zod';

import type { Services } from '../services';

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
  /**
   * Changes whenever the reply may have; until then `load` is not called again. Without it, a reply
   * is kept until anything is stored or the second ends.
   */
  version?(): string;
  load(input: { query: Query; params: Params }): Product<Body>;
}

/** Light settings: heavier ones save a tenth of the size for three times the wait. */
const BROTLI = { [constants.BROTLI_PARAM_QUALITY]: 3, [constants.BROTLI_PARAM_LGWIN]: 16 };
const ENCODERS = {
  br: (json: Buffer) => brotliCompressSync(json, { params: BROTLI }),
  gzip: (json: Buffer) => gzipSync(json, { level: 4 }),
  identity: (json: Buffer) => json,
};
type Encoding = keyof typeof ENCODERS;

/** A reply that is ready to send. */
interface Prepared {
  version: string;
  etag: string;
  bytes: Buffer;
  headers: { 200: OutgoingHttpHeaders; 304: OutgoingHttpHeaders };
}

declare module 'fastify' {
  interface FastifyInstance {
    /** By encoding and address. */
    preparedReplies: LRUCache<string, Prepared>;
    storeVersion(): string;
  }
}

const encodingOf = ({ headers }: FastifyRequest): Encoding => {
  const accepted = headers['accept-encoding'] ?? '';
  if (/\bbr\b(?!;\s*q=0(?!\.\d*[1-9]))/.test(accepted)) return 'br';
  return /\bgzip\b(?!;\s*q=0(?!\.\d*[1-9]))/.test(accepted) ? 'gzip' : 'identity';
};

/** Gives an app what its product routes share. */
export const keepPreparedReplies = (app: FastifyInstance, { db, clock }: Services): void => {
  const changes = db.prepare('SELECT total_changes()').pluck();
  app.decorate('storeVersion', () => `${changes.get()} ${Math.floor(clock.nowMs() / 1000)}`);
  app.decorate(
    'preparedReplies',
    new LRUCache<string, Prepared>({
      maxSize: 32 * 2 ** 20,
      sizeCalculation: ({ bytes }, key) => bytes.length + key.length + 1024,
    }),
  );
};

const prepare = (
  { body, dataTimeMs, staleAfterMs, unreadSources }: Product<unknown>,
  encoding: Encoding,
  common: OutgoingHttpHeaders,
  earlier?: Prepared,
): Omit<Prepared, 'version'> => {
  const json = Buffer.from(JSON.stringify(body));
  const etag = `"${hash('sha1', json, 'base64url').slice(0, 16)}"`;
  // Copied, since zlib returns a view that would pin its whole work buffer in the cache.
  const bytes = earlier?.etag === etag ? earlier.bytes : Buffer.from(ENCODERS[encoding](json));
  const dating: OutgoingHttpHeaders = { ...common, etag: `W/${etag}`, vary: 'accept-encoding' };
  if (dataTimeMs !== null) dating[HEADER.dataTime] = toIso(dataTimeMs);
  if (staleAfterMs !== null) dating[HEADER.staleAfter] = toIso(staleAfterMs);
  if (unreadSources?.length) dating[HEADER.unreadSources] = unreadSources.join(',');
  const whole = {
    ...dating,
    ...(encoding !== 'identity' && { 'content-encoding': encoding }),
    'content-type': 'application/json; charset=utf-8',
    'content-length': bytes.length,
  };
  return { etag, bytes, headers: { 200: whole, 304: dating } };
};

/** Straight to Node's response, since nothing is left for Fastify to do. */
const send = (
  request: FastifyRequest,
  reply: FastifyReply,
  { etag, bytes, headers }: Prepared,
): void => {
  const { raw } = reply.hijack();
  if (request.headers['if-none-match']?.includes(etag)) raw.writeHead(304, headers[304]).end();
  else raw.writeHead(200, headers[200]).end(bytes);
};

const keyOf = (request: FastifyRequest): string => encodingOf(request) + request.url;

/** Serves a stored product with validation, ETag, compression, cache and dating headers. */
export const productRoute = <Query, Params, Body>(
  app: FastifyInstance,
  route: ProductRoute<Query, Params, Body>,
): void => {
  const { url, summary, query, params, response, maxAgeS = 60, version = app.storeVersion } = route;
  const replies = app.preparedReplies;
  app.route({
    method: 'GET',
    url,
    schema: {
      summary,
      ...(query && { querystring: query }),
      ...(params && { params }),
      response: { 200: response, default: problemSchema },
    },
    // An address that has a reply has already passed validation.
    onRequest: (request, reply, done) => {
      const prepared = replies.get(keyOf(request));
      if (prepared?.version === version()) send(request, reply, prepared);
      else done();
    },
    handler: (request, reply) => {
      const key = keyOf(request);
      const product = route.load({
        query: request.query as Query,
        params: request.params as Params,
      });
      const common = reply
        .header('cache-control', `public, max-age=${maxAgeS}`)
        .getHeaders() as OutgoingHttpHeaders;
      const prepared = {
        version: version(),
        ...prepare(product, encodingOf(request), common, replies.get(key)),
      };
      replies.set(key, prepared);
      send(request, reply, prepared);
    },
  });
};
