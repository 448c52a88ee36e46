import { execFile, execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { createServer, type Server } from 'node:https';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { openServer } from '@tfm/server/server';
import { readSettings } from '@tfm/server/settings';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';

import { type Stack, startStack } from '../support/stack';

const FLOOD_SOURCES = ['stream-gauges', 'rain-gauges'];
const CURE = /leaves out its intermediate certificate.*GlobalSign.*NODE_EXTRA_CA_CERTS/;

const dir = mkdtempSync(join(tmpdir(), 'tfm-tls-'));
const pem = (name: string) => readFileSync(join(dir, `${name}.pem`), 'utf8');

const makeCertificate = (name: string, extensions: string, issuer?: string) => {
  const openssl = (words: string) =>
    execFileSync('openssl', words.split(' '), { cwd: dir, stdio: 'pipe' });
  writeFileSync(join(dir, `${name}.ext`), extensions);
  openssl(
    `req -new -newkey rsa:2048 -nodes -subj /CN=Test-${name} -keyout ${name}.key -out ${name}.csr`,
  );
  const signer = issuer
    ? `-CA ${issuer}.pem -CAkey ${issuer}.key -set_serial 1`
    : `-signkey ${name}.key`;
  openssl(
    `x509 -req -sha256 -days 2 -in ${name}.csr -extfile ${name}.ext ${signer} -out ${name}.pem`,
  );
};

let stack: Stack;
let site: Server;
let mirror: string;

/** The stand-in behind TLS. Like the flood system, it sends its own certificate and no other. */
beforeAll(async () => {
  makeCertificate('root', 'basicConstraints=critical,CA:TRUE');
  makeCertificate('intermediate', 'basicConstraints=critical,CA:TRUE', 'root');
  makeCertificate('site', 'subjectAltName=IP:127.0.0.1', 'intermediate');
  stack = await startStack({ at: new Date().toISOString() });
  site = createServer(
    { key: readFileSync(join(dir, 'site.key')), cert: pem('site') },
    (incoming, response) =>
      incoming.pipe(
        request(stack.standIn.url + incoming.url, { method: incoming.method }, (reply) =>
          reply.pipe(response.writeHead(reply.statusCode!, reply.headers)),
        ),
      ),
  );
  await once(site.listen(0, '127.0.0.1'), 'listening');
  mirror = `https://127.0.0.1:${(site.address() as AddressInfo).port}`;
});

afterAll(async () => {
  site.close().closeAllConnections();
  await stack.close();
  rmSync(dir, { recursive: true });
});

/** Node reads extra certificates only as it starts, so this takes a process of its own. */
const checkFeeds = (...trusted: string[]) => {
  writeFileSync(join(dir, 'trusted.pem'), trusted.map(pem).join(''));
  const ids = stack.server.services.health.statuses().map(({ id }) => id);
  const env = {
    FEED_MIRROR: mirror,
    SOURCES_OFF: ids.filter((id) => !FLOOD_SOURCES.includes(id)).join(),
    NODE_EXTRA_CA_CERTS: join(dir, 'trusted.pem'),
  };
  const args = ['--import', 'tsx', 'server/src/cli/main.ts', 'check-feeds'];
  return new Promise<{ failed: boolean; rows: string[] }>((resolve) =>
    execFile(process.execPath, args, { env }, (error, stdout) =>
      resolve({
        failed: error !== null,
        rows: stdout.split('\n').filter((row) => FLOOD_SOURCES.includes(row.split(' ')[0])),
      }),
    ),
  );
};

it('names the missing certificate and its cure in /status', async () => {
  const server = await openServer(
    readSettings({ PORT: '0', DATA_DIR: dir, LOG_LEVEL: 'silent', FEED_MIRROR: mirror }),
  );
  onTestFinished(server.close);
  await server.scheduler.poll('stream-gauges');
  expect(await (await fetch(`${server.url}/status`)).json()).toMatchObject({
    sources: expect.arrayContaining([
      expect.objectContaining({
        id: 'stream-gauges',
        state: 'failing',
        lastError: expect.objectContaining({ cause: expect.stringMatching(CURE) }),
      }),
    ]),
  });
});

// The test's root stands for the one that Node already trusts.
it('names them in check-feeds, where the root alone is trusted', async () => {
  const row = expect.stringMatching(CURE);
  expect(await checkFeeds('root')).toEqual({ failed: true, rows: [row, row] });
});

it('is cured by the intermediate in NODE_EXTRA_CA_CERTS', async () => {
  const row = expect.stringMatching(/^\S+ +yes +yes +\d{4}-/);
  expect(await checkFeeds('root', 'intermediate')).toEqual({ failed: false, rows: [row, row] });
});
