import { hash } from 'node:crypto';
import type { OutgoingHttpHeaders } from 'node:http';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';

import negotiator from '@fastify/accept-negotiator';
import { HEADER } from '@tfm/core/headers';
import { problemSchema } from '@tfm/core/schemas/common';
import { toIso } from '@tfm/core/time';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import type { z } from 'zod';

import type { Clock } from '../clock';
import type { Database } from '../db/database';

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
  /** With this Content-Security-Policy, the body is a web page and not JSON. */
  pagePolicy?: string;
  /** How long a cache in front may serve it. */
  maxAgeS?: number;
  /** Everyone on a weak signal fetches it and it seldom changes, so size counts for more than time. */
  packTightly?: boolean;
  /** The clock's tick, for a reply that time changes less often than every second. */
  tickS?: number;
  /** Called again only once anything has been stored, or the clock has ticked. */
  load(input: { query: Query; params: Params }): Product<Body>;
}

/** Packing tightly saves up to a quarter of the size for ten times the wait. */
const ENCODERS = {
  br: (json: Buffer, tightly: boolean) =>
    brotliCompressSync(json, {
      params: {
        [constants.BROTLI_PARAM_QUALITY]: tightly ? 10 : 3,
        [constants.BROTLI_PARAM_LGWIN]: tightly ? 18 : 16,
      },
    }),
  gzip: (json: Buffer, tightly: boolean) => gzipSync(json, { level: tightly ? 9 : 4 }),
  identity: (json: Buffer) => json,
};
type Encoding = keyof typeof ENCODERS;
const ENCODINGS = Object.keys(ENCODERS) as Encoding[];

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
    storeVersion(tickS: number): string;
  }
}

const encodingOf = ({ headers }: FastifyRequest): Encoding =>
  negotiator(headers['accept-encoding'] ?? '', ENCODINGS) ?? 'identity';

/** Gives an app what its product routes share. */
export const keepPreparedReplies = (
  app: FastifyInstance,
  { db, clock }: { db: Database; clock: Clock },
): void => {
  const changes = db.prepare('SELECT total_changes()').pluck();
  app.decorate(
    'storeVersion',
    (tickS: number) => `${changes.get()} ${Math.floor(clock.nowMs() / 1000 / tickS)}`,
  );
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
  {
    maxAgeS = 60,
    pagePolicy,
    packTightly = false,
  }: Pick<ProductRoute<unknown, unknown, unknown>, 'maxAgeS' | 'pagePolicy' | 'packTightly'>,
  earlier?: Prepared,
): Omit<Prepared, 'version'> => {
  const text = Buffer.from(pagePolicy ? String(body) : JSON.stringify(body));
  const etag = `"${hash('sha1', text, 'base64url').slice(0, 16)}"`;
  // Copied, since zlib returns a view that would pin its whole work buffer in the cache.
  const bytes =
    earlier?.etag === etag ? earlier.bytes : Buffer.from(ENCODERS[encoding](text, packTightly));
  const dating: OutgoingHttpHeaders = {
    'cache-control': `public, max-age=${maxAgeS}`,
    etag: `W/${etag}`,
    vary: 'accept-encoding',
  };
  if (dataTimeMs !== null) dating[HEADER.dataTime] = toIso(dataTimeMs);
  if (staleAfterMs !== null) dating[HEADER.staleAfter] = toIso(staleAfterMs);
  if (unreadSources?.length) dating[HEADER.unreadSources] = unreadSources.join(',');
  const whole = {
    ...dating,
    ...(encoding !== 'identity' && { 'content-encoding': encoding }),
    ...(pagePolicy && { 'content-security-policy': pagePolicy }),
    'content-type': `${pagePolicy ? 'text/html' : 'application/json'}; charset=utf-8`,
  };
  return { etag, bytes, headers: { 200: whole, 304: dating } };
};

/** Serves a stored product with validation, ETag, compression, cache and dating headers. */
export const productRoute = <Query, Params, Body>(
  app: FastifyInstance,
  route: ProductRoute<Query, Params, Body>,
): void => {
  const { url, summary, query, params, response, pagePolicy, tickS = 1 } = route;
  const replies = app.preparedReplies;
  app.route({
    method: 'GET',
    url,
    schema: {
      summary,
      ...(query && { querystring: query }),
      ...(params && { params }),
      response: {
        200: pagePolicy ? { content: { 'text/html': { schema: response } } } : response,
        default: problemSchema,
      },
    },
    handler: (request, reply) => {
      const encoding = encodingOf(request);
      const [key, version] = [
        encoding + (query || params ? request.url : url),
        app.storeVersion(tickS),
      ];
      let prepared = replies.get(key);
      if (prepared?.version !== version) {
        const product = route.load({
          query: request.query as Query,
          params: request.params as Params,
        });
        prepared = { version, ...prepare(product, encoding, route, prepared) };
        replies.set(key, prepared);
      }
      const { etag, bytes, headers } = prepared;
      if (request.headers['if-none-match']?.includes(etag))
        reply.code(304).headers(headers[304]).send();
      else reply.headers(headers[200]).send(bytes);
    },
  });
};
