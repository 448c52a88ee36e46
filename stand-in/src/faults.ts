import type { ServerResponse } from 'node:http';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';

const MEGABYTE = Buffer.alloc(2 ** 20, ' ');
const FLOOD_MEGABYTES = 512;

function* flood(): Generator<Buffer> {
  for (let sent = 0; sent < FLOOD_MEGABYTES; sent += 1) yield MEGABYTE;
}

const untilRefused = (sending: Promise<void>): void => void sending.catch(() => undefined);

/** The ways in which an agency's site fails. `status` is the one that the server expects. */
export const FAULTS = {
  'server-error': (response) => response.writeHead(500).end('Internal Server Error'),
  hang: () => undefined,
  reset: (response, status) =>
    response
      .writeHead(status, { 'content-length': 100_000 })
      .write('<html><body>', () => response.destroy()),
  'wrong-page': (response, status) =>
    response
      .writeHead(status, { 'content-type': 'text/html' })
      .end('<!DOCTYPE html><html><body><h1>Page not found</h1></body></html>'),
  oversized: (response, status) =>
    untilRefused(pipeline(Readable.from(flood()), response.writeHead(status))),
  'expanding-body': (response, status) =>
    untilRefused(
      pipeline(
        Readable.from(flood()),
        createGzip(),
        response.writeHead(status, { 'content-encoding': 'gzip' }),
      ),
    ),
  'other-host': (response) =>
    response.writeHead(302, { location: 'https://elsewhere.invalid/feed' }).end(),
} satisfies Record<string, (response: ServerResponse, status: number) => unknown>;

export type Fault = keyof typeof FAULTS;
