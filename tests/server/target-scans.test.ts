import { distanceKm } from '@tfm/core/geo/position';
import { DAYLIGHT_SCALE } from '@tfm/core/raster/daylight';
import type { Frame, LayerDef } from '@tfm/core/schemas/layers';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@tfm/core/time';
import { targetAgency, VOLCANO } from '@tfm/stand-in/agencies/imagery/target';
import { agenciesFor } from '@tfm/stand-in/agencies/index';
import type { Scenario } from '@tfm/stand-in/agency';
import calm from '@tfm/stand-in/scenarios/calm';
import targetElsewhere from '@tfm/stand-in/scenarios/target-elsewhere';
import twoStorms from '@tfm/stand-in/scenarios/two-storms';
import { LUZON_TYPHOON } from '@tfm/stand-in/world';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { ownStack } from '../support/for-one-test';
import { fetchPicture, newestPicture } from '../support/pictures';
import { polled, STORM } from '../support/polled';
import { DEFAULT_START, type Stack, type StackOptions, startStack } from '../support/stack';
import { trueCentreAt } from '../support/typhoon';

const TARGET = 'himawari-target';
const [CLOSE_UP, RAPID, DAYLIGHT] = ['close-up', 'rapid', 'daylight'].map(
  (view) => `${view}-2026-halimbawa`,
);

const { database } = await polled(STORM);

const open = (options?: StackOptions) => ownStack({ database, ...options });

const aiming = (how: Parameters<typeof targetAgency>[1]): Scenario => ({
  about: 'The typhoon, with the target area changed',
  agencies: (startMs) => {
    const world = { startMs, cyclones: [LUZON_TYPHOON] };
    return [targetAgency(world, how), ...agenciesFor(world)];
  },
});

const framesOf = (stack: Stack, id: string, query = ''): Promise<Frame[]> =>
  stack.json(`/layers/${id}/frames?limit=144${query}`);
const timesOf = async (stack: Stack, id: string, query?: string) =>
  (await framesOf(stack, id, query)).map(({ time }) => time.slice(11, 19));
const viewsOf = async (stack: Stack): Promise<LayerDef[]> =>
  (await stack.json('/layers')).filter(({ cycloneName }: LayerDef) => cycloneName);
const causesOf = async (stack: Stack) =>
  Object.fromEntries(
    (await viewsOf(stack))[0].missingViews!.map(({ view, cause }) => [view, cause]),
  );
const askedOf = ({ standIn }: Stack) =>
  standIn.requests.map(({ url }) => url.href).filter((href) => href.includes('L1b-Target'));
const downloadsOf = (stack: Stack, band: string) =>
  askedOf(stack).filter((href) => href.includes(`_${band}_`));

describe('with the target area on the typhoon', () => {
  let stack: Stack;
  beforeAll(async () => {
    stack = await startStack({ database });
  });
  afterAll(() => stack.close());

  test('before a scan is read, the views are unavailable and not said to be elsewhere', async () => {
    expect(await causesOf(stack)).toEqual({ rapid: 'unavailable', daylight: 'unavailable' });
  });

  test('rapid frames come newest first, at half minutes too, and are served by name', async () => {
    expect(await stack.server.scheduler.poll(TARGET)).toBeLessThan(1000);
    await stack.poll(TARGET);
    expect(await timesOf(stack, RAPID)).toEqual(
      ['07:30', '10:00', '12:30', '15:00', '17:30', '20:00'].map((time) => `14:${time}`),
    );
    expect(await timesOf(stack, RAPID, '&stepMin=10')).toEqual([
      '14:07:30',
      '14:10:00',
      '14:20:00',
    ]);
    const frames = await framesOf(stack, RAPID);
    expect(frames[4].url).toContain('-20261115T061730Z-');
    for (const frame of frames.slice(-2)) {
      const centre = trueCentreAt(Date.parse(frame.time));
      const picture = await fetchPicture(stack, frame);
      expect(distanceKm(picture.eyeNear(centre), centre)).toBeLessThan(4);
      expect(picture.indices).not.toContain(0);
    }
  });

  test('daylight is every 10 minutes, 700 km across at 1 km, with a dark eye', async () => {
    expect(await timesOf(stack, DAYLIGHT)).toEqual(['14:10:00', '14:20:00']);
    const { bounds, width, indexAt } = await newestPicture(stack, DAYLIGHT);
    const { lat, lon } = trueCentreAt(Date.parse('2026-11-15T14:20+08:00'));
    const acrossKm = distanceKm({ lat, lon: bounds.west }, { lat, lon: bounds.east });
    const percentAt = (north: number) =>
      DAYLIGHT_SCALE.classes[indexAt({ lat: lat + north, lon }) - 1].from;
    expect(acrossKm).toBeCloseTo(700, -1);
    expect(acrossKm / width).toBeLessThanOrEqual(1);
    expect(percentAt(0)).toBeLessThan(30);
    expect(percentAt(0.6)).toBeGreaterThan(70);
  });

  test('only the close-up has the `typhoonId` by which programs find it', async () => {
    const views = await viewsOf(stack);
    expect(views).toMatchObject([
      { id: CLOSE_UP, missingViews: [] },
      { id: RAPID, unit: '°C', cycloneView: { cycloneId: '2026-halimbawa', view: 'rapid' } },
      { id: DAYLIGHT, unit: '%', measure: 'sunlight' },
    ]);
    expect(views.filter(({ typhoonId }) => typhoonId)).toMatchObject([{ id: CLOSE_UP }]);
  });

  test('a restart keeps the views, and fetches no file twice', async () => {
    await stack.restart();
    expect(await causesOf(stack)).toEqual({});
    await stack.poll(TARGET);
    const files = askedOf(stack).filter((href) => href.endsWith('.bz2'));
    expect(new Set(files).size).toBe(files.length);
  });

  test('a clock that leaps a month ahead deletes nothing', async () => {
    const before = await timesOf(stack, RAPID);
    stack.missetClock(30 * DAY_MS);
    await stack.poll(TARGET);
    stack.missetClock(0);
    expect(await timesOf(stack, RAPID)).toEqual(before);
  });

  test('when the target moves away both views go, and no more daylight is fetched', async () => {
    const daylights = downloadsOf(stack, 'B03').length;
    stack.standIn.play(targetElsewhere);
    stack.skip(10 * MINUTE_MS);
    await stack.poll(TARGET, TARGET);
    expect(await causesOf(stack)).toEqual({ rapid: 'elsewhere', daylight: 'elsewhere' });
    expect((await stack.get(`/layers/${RAPID}/frames`)).status).toBe(404);
    expect(downloadsOf(stack, 'B03')).toHaveLength(daylights);
  });

  test('at night there is a rapid scan and no daylight, and old frames are dropped', async () => {
    const daylights = downloadsOf(stack, 'B03').length;
    stack.standIn.play(aiming({}));
    stack.skip(5 * HOUR_MS);
    await stack.poll(TARGET);
    expect(await causesOf(stack)).toEqual({ daylight: 'night' });
    expect(downloadsOf(stack, 'B03')).toHaveLength(daylights);
    const kept = stack.server.services.db.prepare('SELECT product FROM frames').pluck();
    expect(kept.all().filter((product) => /^(rapid|daylight)/.test(product))).toEqual(
      Array(3).fill(RAPID),
    );
  });

  test('when scans stop, the rapid scan is unavailable and the source overdue', async () => {
    stack.standIn.play(aiming({ has: () => false }));
    stack.skip(40 * MINUTE_MS);
    await stack.poll(TARGET);
    expect(await causesOf(stack)).toMatchObject({ rapid: 'unavailable' });
    expect(stack.status(TARGET).state).toBe('overdue');
  });
});

test.each([
  ['no cyclone', { scenario: calm, database: undefined }],
  ['the satellite switched off', { env: { SOURCES_OFF: 'himawari' } }],
])('with %s nothing is asked for', async (_, options) => {
  const stack = await open(options);
  await stack.poll(TARGET);
  expect(askedOf(stack)).toEqual([]);
  expect(stack.status(TARGET).state).toBe('ok');
});

test('with the target elsewhere, only the newest infrared scan is read', async () => {
  const stack = await open({ scenario: targetElsewhere });
  expect(await stack.server.scheduler.poll(TARGET)).toBeGreaterThan(MINUTE_MS);
  await stack.poll(TARGET);
  expect(downloadsOf(stack, 'B13')).toHaveLength(1);
  expect(askedOf(stack).filter((href) => href.includes('_B03'))).toEqual([]);
  expect(await causesOf(stack)).toEqual({ rapid: 'elsewhere', daylight: 'elsewhere' });
});

test('scans from before the target arrived make no frame, and are read once', async () => {
  const arrivedMs = Date.parse('2026-11-15T14:20+08:00');
  const typhoon = trueCentreAt(Date.parse(DEFAULT_START));
  const stack = await open({
    scenario: aiming({ aimAt: (timeMs) => (timeMs < arrivedMs ? VOLCANO : typhoon) }),
  });
  await stack.poll(TARGET, TARGET);
  expect(await timesOf(stack, RAPID)).toEqual(['14:20:00']);
  expect(new Set(downloadsOf(stack, 'B13')).size).toBe(6);
  expect(downloadsOf(stack, 'B03')).toHaveLength(1);
});

test('of two storms, only the one in the target area has the views', async () => {
  const stack = await open({ scenario: twoStorms });
  await stack.poll(...STORM, TARGET);
  const views = await viewsOf(stack);
  expect(views.map(({ id }) => id).toSorted()).toEqual(
    [CLOSE_UP, RAPID, DAYLIGHT, 'close-up-2026-pagsubok'].toSorted(),
  );
  expect(views.flatMap(({ missingViews = [] }) => missingViews)).toMatchObject(
    Array(2).fill({ cause: 'elsewhere' }),
  );
});

test('Himawari-8 serves too, and a broken daylight file costs only itself', async () => {
  const stack = await open({ scenario: aiming({ has: ({ satellite }) => satellite === 8 }) });
  const mend = stack.standIn.fail('wrong-page', ({ url }) => url.pathname.includes('_B03_'));
  await stack.poll(TARGET);
  expect(await causesOf(stack)).toEqual({ daylight: 'unavailable' });
  expect(stack.status(TARGET)).toMatchObject({
    state: 'ok',
    lastError: { cause: expect.stringContaining('HTML') },
  });
  mend();
  stack.skip(MINUTE_MS);
  await stack.poll(TARGET);
  expect(await timesOf(stack, DAYLIGHT)).toEqual(['14:20:00']);
});

test('buckets with no target scan are a failure', async () => {
  const stack = await open({ scenario: aiming({ has: () => false }) });
  await stack.poll(TARGET);
  expect(stack.status(TARGET)).toMatchObject({
    state: 'failing',
    lastError: { cause: expect.stringContaining('neither satellite') },
  });
});
