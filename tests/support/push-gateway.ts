import { generateKeyPairSync, verify } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer, type IncomingHttpHeaders, type ServerHttp2Session } from 'node:http2';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';

export interface Push {
  token: string;
  headers: IncomingHttpHeaders;
  payload: { aps: { alert: { title: string; body: string } } } & Record<string, unknown>;
}

type Refusal = { status: number; reason: string } | 'reset';

/**
 * Plays Apple's push gateway on loopback, over HTTP/2 without TLS, with a key made for the run.
 * It follows Apple's documented requests and answers, and has never been compared with the real one.
 */
export const startPushGateway = async () => {
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const dir = await mkdtemp(join(tmpdir(), 'tfm-gateway-'));
  const keyFile = join(dir, 'key.p8');
  await writeFile(keyFile, privateKey.export({ type: 'pkcs8', format: 'pem' }));
  const ids = {
    APNS_KEY_ID: 'KEY1234567',
    APNS_TEAM_ID: 'TEAM123456',
    APNS_TOPIC: 'org.example.app',
  };

  const isSigned = (authorization = '') => {
    const [head, claims, signature = ''] = authorization.replace(/^bearer /, '').split('.');
    const read = (part: string) => JSON.parse(Buffer.from(part, 'base64url').toString());
    const key = { key: publicKey, dsaEncoding: 'ieee-p1363' } as const;
    return (
      verify(
        'sha256',
        Buffer.from(`${head}.${claims}`),
        key,
        Buffer.from(signature, 'base64url'),
      ) &&
      read(head).kid === ids.APNS_KEY_ID &&
      read(claims).iss === ids.APNS_TEAM_ID
    );
  };

  const pushes: Push[] = [];
  const refusals = new Map<string, Refusal>();
  const sessions = new Set<ServerHttp2Session>();
  const server = createServer(async (request, response) => {
    const { headers, url } = request;
    const token = url.replace('/3/device/', '');
    const payload = JSON.parse(await text(request));
    let refusal = refusals.get(token);
    if (headers['apns-topic'] !== ids.APNS_TOPIC)
      refusal = { status: 400, reason: 'TopicDisallowed' };
    if (!isSigned(headers.authorization)) refusal = { status: 403, reason: 'InvalidProviderToken' };

    if (refusal === 'reset') request.stream.session?.destroy();
    else if (refusal)
      response.writeHead(refusal.status).end(JSON.stringify({ reason: refusal.reason }));
    else {
      pushes.push({ token, headers, payload });
      response.end();
    }
  }).on('session', (session) => sessions.add(session));
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    env: {
      ...ids,
      APNS_KEY_FILE: keyFile,
      APNS_GATEWAY: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    },
    /** By token: how the gateway turns it down. */
    refusals,
    pushesTo: (token: string) => pushes.filter((push) => push.token === token),
    close: async () => {
      sessions.forEach((session) => session.destroy());
      await once(server.close(), 'close');
      await rm(dir, { recursive: true });
    },
  };
};

export type PushGateway = Awaited<ReturnType<typeof startPushGateway>>;
