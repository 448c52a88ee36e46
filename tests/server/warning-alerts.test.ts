import { randomBytes } from 'node:crypto';

import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';

import { releasedDatabase, REOPENED_AT } from '../released/fixtures';
import { alertsOf, playStorm, risesIn, RIVER, townNamed } from '../support/alert-stories';
import { type PushGateway, startPushGateway } from '../support/push-gateway';
import { type Stack, startStack } from '../support/stack';

const DINGALAN = townNamed('Dingalan');
const VIRAC = townNamed('Virac');

let gateway: PushGateway;
let stack: Stack;
beforeAll(async () => void (gateway = await startPushGateway()));
afterEach(() => stack.close());
afterAll(() => gateway.close());

const register = async (places: object[], more = {}) => {
  const token = randomBytes(32).toString('hex');
  const post = async () => {
    const response = await stack.get('/devices', {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ token, places, warningAlerts: true, wakeForDanger: true, ...more }),
    });
    return response.json();
  };
  await post();
  const pushes = (kind?: string) =>
    gateway.pushesTo(token).filter(({ payload }) => !kind || payload.kind === kind);
  return {
    post,
    pushes,
    titles: (kind) => pushes(kind).map(({ payload }) => payload.aps.alert.title),
  };
};

test("a storm's bulletins give one notice at each rise on its track, and none off it", async () => {
  stack = await startStack({ env: gateway.env });
  const onTrack = await register([DINGALAN]);
  const offTrack = await register([townNamed('Mati')]);
  const rainOnly = await register([DINGALAN], { warningAlerts: undefined });
  const signals = await playStorm(stack, DINGALAN.townId, async () => {
    await alertsOf(stack).sweep();
    await onTrack.post();
    await alertsOf(stack).sweep();
  });

  const rises = risesIn(signals);
  expect(rises.length).toBeGreaterThan(2);
  expect(signals.filter(Boolean).length).toBeGreaterThan(rises.length);
  expect(onTrack.titles('wind-signal')).toEqual(
    rises.map((level) =>
      expect.stringMatching(`^Demo data: Signal No. ${level} raised over Dingalan, \\d+:00 [AP]M$`),
    ),
  );
  expect(
    onTrack.pushes('wind-signal').map(({ payload }) => payload.aps['interruption-level']),
  ).toEqual(rises.map((level) => (level >= 3 ? 'time-sensitive' : undefined)));
  const surges = onTrack.pushes('storm-surge').map(({ payload }) => payload.aps.alert.body);
  expect(surges.map((body) => body.includes('danger to life'))).toEqual([false, true]);
  expect([...offTrack.pushes(), ...rainOnly.pushes()]).toEqual([]);
}, 180_000);

test('a river gives a notice at alarm and at critical, and none for a spike or a restart', async () => {
  stack = await startStack({ ...RIVER.options, env: gateway.env });
  const phone = await register([RIVER.gauge]);
  await RIVER.play(stack, () => alertsOf(stack).sweep());
  await stack.restart();
  await alertsOf(stack).sweep();
  expect(phone.titles()).toEqual(RIVER.titles);
  expect(phone.pushes()[0].payload.sensorId).toBe(RIVER.gauge.stationId);
});

test('a change of warnings is pushed at once, by the true town, and once between both sides', async () => {
  stack = await startStack({ env: gateway.env });
  const { townId, ...position } = VIRAC;
  const byPosition = await register([position]);
  const byTown = await register([{ ...townNamed('Mati'), townId }]);
  const told = await register([VIRAC], { levels: [[`wind-signal:${townId}`, 5, stack.nowMs()]] });
  alertsOf(stack).start!();
  await stack.poll('cyclone-bulletins');

  for (const phone of [byPosition, byTown]) {
    await expect.poll(() => phone.pushes('wind-signal'), { timeout: 20_000 }).toHaveLength(1);
  }
  await alertsOf(stack).sweep();
  expect(told.pushes('wind-signal')).toEqual([]);
  expect((await byTown.post()).levels).toContainEqual([
    `wind-signal:${townId}`,
    expect.any(Number),
    expect.any(Number),
  ]);
});

test('rain does not silence a warning, nor take its place at the gateway', async () => {
  stack = await startStack({ env: gateway.env, database: releasedDatabase(), at: REOPENED_AT });
  await stack.poll('cyclone-bulletins');
  const phone = await register([VIRAC]);
  await alertsOf(stack).sweep();
  const expiryOf = (kind: string) =>
    phone.pushes(kind).map(({ headers }) => Number(headers['apns-expiration']));
  expect(expiryOf('rain')).toEqual([0]);
  expect(expiryOf('wind-signal')[0] * 1000).toBeGreaterThan(Date.now() + 30 * 60_000);
  // The devices that 0.1.0 registered asked for rain alone.
  const released = [...'abcd'].flatMap((letter) => gateway.pushesTo(letter.repeat(64)));
  expect(new Set(released.map(({ payload }) => payload.kind))).toEqual(new Set(['rain']));

  const first = await stack.get('/alerts');
  expect((await first.json()).forecastIssuedAt).toBe(
    (await stack.json('/forecast?lat=14.65&lon=121.1')).issuedAt,
  );
  await stack.poll('cyclone-bulletins');
  const again = await stack.get('/alerts', {
    headers: { 'if-none-match': first.headers.get('etag')! },
  });
  expect(again.status).toBe(304);
});
