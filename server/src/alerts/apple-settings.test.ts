import { generateKeyPairSync } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, expect, test } from 'vitest';

import { type Environment, readSettings } from '../settings';
import { readAppleSettings } from './apple-settings';

// Settings only: no sender is made here, so nothing can connect to the addresses below.
const dir = mkdtempSync(join(tmpdir(), 'tfm-key-'));
afterAll(() => rmSync(dir, { recursive: true }));

const pemOn = (namedCurve: string) =>
  generateKeyPairSync('ec', { namedCurve }).privateKey.export({
    type: 'pkcs8',
    format: 'pem',
  }) as string;
const fileOf = (name: string, text: string) => (
  writeFileSync(join(dir, name), text),
  join(dir, name)
);

const WHOLE = {
  APNS_KEY_FILE: fileOf('key.p8', pemOn('P-256')),
  APNS_KEY_ID: 'KEY1234567',
  APNS_TEAM_ID: 'TEAM123456',
  APNS_TOPIC: 'org.example.app',
};
const read = (env: Environment) => readAppleSettings(readSettings(env));

test('with no key the server does not push', () => {
  expect(read({})).toBeNull();
});

test("live data goes to Apple's gateway", () => {
  expect(read(WHOLE)?.gateway.host).toBe('api.push.apple.com');
});

test.each(Object.keys(WHOLE))('without %s, start-up stops and names it', (name) => {
  expect(() => read({ ...WHOLE, [name]: ' ' })).toThrow(`Setting ${name}: must be set along with`);
});

test.each([
  join(dir, 'missing.p8'),
  fileOf('page.p8', '<html>'),
  fileOf('other.p8', pemOn('P-384')),
])('a key file that cannot be used stops start-up', (file) =>
  expect(() => read({ ...WHOLE, APNS_KEY_FILE: file })).toThrow(/^Setting APNS_KEY_FILE: /),
);

test('a key given in place of its path is not repeated', () => {
  expect(() => read({ ...WHOLE, APNS_KEY_FILE: pemOn('P-256') })).toThrow(
    /^Setting APNS_KEY_FILE: must be the path of a readable file \(\w+\)$/,
  );
});

test.each([{ FEED_MIRROR: 'http://127.0.0.1:9' }, { CLOCK_START: '2026-11-15T14:00:00+08:00' }])(
  'with %o no push leaves the machine',
  (demo) => {
    const gatewayFor = (APNS_GATEWAY?: string) =>
      read({ ...WHOLE, ...demo, APNS_GATEWAY })?.gateway.host;
    expect(gatewayFor()).toBeUndefined();
    expect(gatewayFor('https://127.0.0.1.example.org')).toBeUndefined();
    expect(gatewayFor('https://localhost@example.org')).toBeUndefined();
    expect(gatewayFor('http://127.0.0.1:9')).toBe('127.0.0.1:9');
  },
);

test('tokens never travel to another machine in the clear', () => {
  expect(() => read({ ...WHOLE, APNS_GATEWAY: 'http://example.org' })).toThrow(
    'Setting APNS_GATEWAY',
  );
});
