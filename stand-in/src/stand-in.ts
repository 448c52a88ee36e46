import { hash } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import type { Agency, FeedReply, FeedRequest, Scenario, SparseFile } from './agency';
import { type Fault, FAULTS } from './faults';

const KEPT_REQUESTS = 20_000;

interface StandIn {
  /** The value for `FEED_MIRROR`. */
  url: string;
  /** The latest requests, oldest first. */
  requests: FeedRequest[];
  /** Changes what is played, keeping the scenario's start time. */
  play(scenario: Scenario): void;
  /** Fails the requests that match, until the returned function is called. */
  fail(fault: Fault, matches?: (request: FeedRequest) => boolean): () => void;
  close(): Promise<void>;
}

const sendReply = async (
  request: FeedRequest,
  response: ServerResponse,
  { status = 200, type = 'application/octet-stream', headers, body }: FeedReply,
): Promise<void> => {
  const content = typeof body === 'string' ? Buffer.from(body) : body;
  const file: SparseFile =
    content instanceof Uint8Array
      ? { length: content.length, read: (start, end) => content.subarray(start, end) }
      : content;
  response.setHeaders(new Headers({ 'content-type': type, ...headers }));

  const range = /^bytes=(\d+)-(\d*)$/.exec(String(request.headers.range));
  if (range && status === 200) {
    const start = Number(range[1]);
    const end = Math.min(file.length, range[2] ? Number(range[2]) + 1 : Infinity);
    if (start >= end) return void response.writeHead(416).end();
    const part = await file.read(start, end);
    response
      .writeHead(206, { 'content-range': `bytes ${start}-${end - 1}/${file.length}` })
      .end(part);
    return;
  }
  const whole = await file.read(0, file.length);
  const etag = `"${hash('md5', whole)}"`;
  if (request.headers['if-none-match'] === etag) response.writeHead(304, { etag }).end();
  else response.writeHead(status, { etag }).end(whole);
};

/** Plays a scenario on loopback. `/HOST/PATH` stands for `https://HOST/PATH`. */
export const startStandIn = async (
  scenario: Scenario,
  nowMs: () => number,
  startMs = nowMs(),
): Promise<StandIn> => {
  const requests: FeedRequest[] = [];
  const faults = new Set<{ fault: Fault; matches(request: FeedRequest): boolean }>();
  let agencies: Agency[] = scenario.agencies(startMs);

  const answer = async (incoming: IncomingMessage, response: ServerResponse): Promise<void> => {
    const request: FeedRequest = {
      method: incoming.method ?? 'GET',
      url: new URL(`https:/${incoming.url}`),
      headers: incoming.headers,
      form: new URLSearchParams(await text(incoming)),
      nowMs: nowMs(),
    };
    if (requests.push(request) > KEPT_REQUESTS) requests.splice(0, KEPT_REQUESTS / 2);

    const failing = [...faults].find(({ matches }) => matches(request));
    if (failing) return void FAULTS[failing.fault](response, request.headers.range ? 206 : 200);
    for (const agency of agencies) {
      const reply = await agency(request);
      if (reply) return sendReply(request, response, reply);
    }
    response.writeHead(404).end('Not Found');
  };

  const server = createServer({ keepAliveTimeout: 120_000 }, (incoming, response) => {
    answer(incoming, response).catch((error: unknown) => {
      if (!incoming.errored) console.error(error);
      response.destroy();
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    play: (next) => {
      agencies = next.agencies(startMs);
    },
    fail: (fault, matches = () => true) => {
      const entry = { fault, matches };
      faults.add(entry);
      return () => void faults.delete(entry);
    },
    close: async () => {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
};
