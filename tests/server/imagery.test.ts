import { distanceKm } from '@tfm/core/geo/position';
import { RAIN_RATE_SCALE } from '@tfm/core/raster/rain-rate';
import { CLOUD_TOP_SCALE } from '@tfm/core/raster/satellite';
import type { Frame, LayerDef } from '@tfm/core/schemas/layers';
import { DAY_MS, MINUTE_MS } from '@tfm/core/time';
import { himawariBuckets, type Holdings } from '@tfm/stand-in/agencies/imagery/buckets';
import { madeUpSegment } from '@tfm/stand-in/agencies/imagery/himawari';
import type { Scenario } from '@tfm/stand-in/agency';
import { remember } from '@tfm/stand-in/remember';
import oneFrame from '@tfm/stand-in/scenarios/one-frame';
import satelliteGap from '@tfm/stand-in/scenarios/satellite-gap';
import twoStorms from '@tfm/stand-in/scenarios/two-storms';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';

import { ownStack } from '../support/for-one-test';
import { fetchPicture, newestPicture } from '../support/pictures';
import { polled, STORM } from '../support/polled';
import { type Stack, startStack } from '../support/stack';
import { trueCentreAt } from '../support/typhoon';

const framesOf = (stack: Stack, id = 'satellite-opaque'): Promise<Frame[]> =>
  stack.json(`/layers/${id}/frames?limit=144`);
const timesOf = async (stack: Stack, id?: string) =>
  (await framesOf(stack, id)).map(({ time }) => time.slice(11, 16));
const closeUpsOf = async (stack: Stack): Promise<LayerDef[]> =>
  (await stack.json('/layers')).filter(({ typhoonId }: LayerDef) => typhoonId);
const downloadsOf = ({ standIn }: Stack) =>
  standIn.requests.filter(({ url }) => url.pathname.endsWith('.bz2'));

const slotAt = (time: string) => Date.parse(`2026-11-15T${time}:00+08:00`);

const clearSky: Holdings['file'] = (id) =>
  remember(['clear sky', id], () => madeUpSegment(id, () => 295));
/** Buckets that hold only the given slots. */
const holding = (times: string[], satellite = 9, file = clearSky): Scenario => ({
  about: 'A few slots',
  agencies: () => [
    himawariBuckets({
      has: (id) => id.satellite === satellite && times.map(slotAt).includes(id.slotMs),
      file,
    }),
  ],
});

describe('a first start during a typhoon', () => {
  let stack: Stack;
  let firstWaitMs: number;
  beforeAll(async () => {
    stack = await startStack();
    firstWaitMs = await stack.server.scheduler.poll('himawari');
  });
  afterAll(() => stack.close());

  test('makes the newest frames first, and comes straight back for more', async () => {
    expect(await timesOf(stack)).toEqual(['13:50', '14:00', '14:10']);
    expect(downloadsOf(stack)[0].url.pathname).toContain('_20261115_0610_');
    expect(firstWaitMs).toBeLessThan(1000);
  });

  test('opaque and transparent are one download, with a legend in °C', async () => {
    const urlsOf = async (id: string) => (await framesOf(stack, id)).map(({ url }) => url);
    expect(await urlsOf('satellite-transparent')).toEqual(await urlsOf('satellite-opaque'));
    expect(await stack.json('/layers')).toContainEqual(
      expect.objectContaining({ id: 'satellite-opaque', solid: true, unit: '°C', animated: true }),
    );
  });

  test('the overview shows a warm eye in cold cloud where the storm is, and no holes', async () => {
    const picture = await newestPicture(stack, 'satellite-transparent');
    const centre = trueCentreAt(slotAt('14:10'));
    const eyewall = picture.indexAt({ ...centre, lat: centre.lat + 0.6 });
    expect(picture.bounds).toEqual({ north: 28, south: 1, east: 145, west: 110 });
    expect(distanceKm(picture.eyeNear(centre), centre)).toBeLessThan(5);
    expect(CLOUD_TOP_SCALE.classes[eyewall - 1].from).toBeLessThan(-65);
    expect(picture.indices).not.toContain(0);
  });

  test('the rain rate is an estimate: torrential in the eyewall and dry in the eye', async () => {
    const picture = await newestPicture(stack, 'rain-rate');
    const { lat, lon } = trueCentreAt(slotAt('14:10'));
    const rateAt = (north: number) =>
      RAIN_RATE_SCALE.classes[picture.indexAt({ lat: lat + north, lon }) - 1].from;
    expect(rateAt(0.6)).toBeGreaterThanOrEqual(30);
    expect(rateAt(0)).toBe(0);
    expect(await stack.json('/layers')).toContainEqual(
      expect.objectContaining({ id: 'rain-rate', basis: 'estimate', unit: 'mm/h' }),
    );
  });

  test('a storm learnt of later gets a close-up of every frame, with no download', async () => {
    expect(await closeUpsOf(stack)).toEqual([]);
    const downloads = downloadsOf(stack).length;
    stack.server.subjects.find(({ sources }) => sources[0]?.id === 'himawari')!.start!();
    await stack.poll(...STORM);

    const [{ id, typhoonId }] = await closeUpsOf(stack);
    expect(typhoonId).toBe((await stack.json('/typhoons'))[0].id);
    const frames = await vi.waitFor(
      async () => {
        expect(await timesOf(stack, id)).toEqual(await timesOf(stack));
        const cut = await framesOf(stack, id);
        // Cuts made before the bulletin's PDF was read are made again.
        for (const at of [1, 2])
          expect(cut[at].bounds.west - cut[0].bounds.west).toBeGreaterThan(-0.2);
        expect(cut[2].bounds.west).toBeLessThan(cut[0].bounds.west);
        return cut;
      },
      { timeout: 60_000, interval: 250 },
    );
    expect(downloadsOf(stack)).toHaveLength(downloads);

    for (const frame of frames) {
      const { north, south, east, west } = frame.bounds;
      const centre = trueCentreAt(Date.parse(frame.time));
      const eye = (await fetchPicture(stack, frame)).eyeNear(centre);
      expect(distanceKm(eye, centre)).toBeLessThan(5);
      expect(distanceKm(eye, { lat: (north + south) / 2, lon: (east + west) / 2 })).toBeLessThan(
        30,
      );
    }
  });

  test('a restart goes on from what is stored', async () => {
    await stack.restart();
    const downloads = downloadsOf(stack).length;
    await stack.poll('himawari');
    expect(await timesOf(stack)).toEqual(['13:20', '13:30', '13:40', '13:50', '14:00', '14:10']);
    expect(downloadsOf(stack)).toHaveLength(downloads + 9);
  });

  test('after an outage the newest come first, and nothing older than a day is kept', async () => {
    stack.skip(DAY_MS - 30 * MINUTE_MS);
    await stack.poll('himawari');
    expect(await timesOf(stack)).toEqual(['14:00', '14:10', '13:20', '13:30', '13:40']);
    const oldest = stack.server.services.db.prepare('SELECT min(time_ms) FROM frames').pluck();
    expect(oldest.get()).toBe(slotAt('14:00'));
  });
});

test('each of two storms has a close-up', async () => {
  const stack = await ownStack(await polled([...STORM, 'himawari'], twoStorms));
  const closeUps = await closeUpsOf(stack);
  expect(closeUps).toHaveLength(2);
  for (const { id } of closeUps) expect(await timesOf(stack, id)).toEqual(await timesOf(stack));
});

test('a slot that is absent or lacks a segment is a gap', async () => {
  const stack = await ownStack({ scenario: satelliteGap });
  await stack.poll('himawari', 'himawari');
  expect(await timesOf(stack)).toEqual(['13:00', '13:10', '13:20', '13:50', '14:00', '14:10']);
  expect(stack.status('himawari')).toMatchObject({ state: 'ok', lastError: null });
});

test('acceptance check 7: one frame is served, and the missing are soon left alone', async () => {
  const stack = await ownStack({ scenario: oneFrame });
  await stack.poll(...Array(8).fill('himawari'));
  expect(await timesOf(stack)).toEqual(['14:10']);

  const asked = stack.standIn.requests.length;
  expect(await stack.server.scheduler.poll('himawari')).toBeGreaterThan(1000);
  expect(stack.standIn.requests.length - asked).toBeLessThanOrEqual(3);
});

test('a late slot is taken when it comes', async () => {
  const stack = await ownStack({ scenario: holding(['14:10']) });
  await stack.poll('himawari');
  stack.standIn.play(holding(['14:00', '14:10']));
  stack.skip(2 * MINUTE_MS);
  await stack.poll('himawari');
  expect(await timesOf(stack)).toEqual(['14:00', '14:10']);
});

test('Himawari-8 is used when Himawari-9 is silent or its bucket fails', async () => {
  const stack = await ownStack({ scenario: holding(['14:10'], 8) });
  await stack.poll('himawari');
  await stack.restart();
  stack.standIn.play(holding(['14:10', '14:20'], 8));
  stack.standIn.fail('server-error', ({ url }) => url.host.startsWith('noaa-himawari9'));
  stack.skip(10 * MINUTE_MS);
  await stack.poll('himawari');
  expect(await timesOf(stack)).toEqual(['14:10', '14:20']);
  expect(stack.status('himawari').state).toBe('ok');
});

test("a wrong file costs only its slot, is named, and isn't fetched again at once", async () => {
  const stack = await ownStack({
    scenario: holding(['13:50', '14:00', '14:10'], 9, (id) =>
      clearSky(id.slotMs === slotAt('14:00') ? { ...id, slotMs: id.slotMs - DAY_MS } : id),
    ),
  });
  await stack.poll('himawari', 'himawari');
  expect(await timesOf(stack)).toEqual(['13:50', '14:10']);
  expect(downloadsOf(stack)).toHaveLength(9);
  expect(stack.status('himawari')).toMatchObject({
    state: 'ok',
    lastError: { cause: expect.stringContaining('the file holds 2026-11-14T14:00') },
  });
});

test('listings with no readable files are a failure, which the next poll heals', async () => {
  const stack = await ownStack({ scenario: holding(['14:10']) });
  const mend = stack.standIn.fail('wrong-page', ({ url }) => url.pathname.endsWith('.bz2'));
  await stack.poll('himawari');
  expect(stack.status('himawari')).toMatchObject({
    state: 'failing',
    lastError: { cause: expect.stringContaining('HTML') },
  });
  expect((await stack.get('/layers/satellite-opaque/frames')).status).toBe(503);
  mend();
  await stack.poll('himawari');
  expect(await timesOf(stack)).toEqual(['14:10']);
});

test('empty buckets end as a failure, not as a healthy source', async () => {
  const stack = await ownStack({ scenario: holding([]) });
  await stack.poll(...Array(7).fill('himawari'));
  expect(stack.status('himawari')).toMatchObject({
    state: 'failing',
    lastError: { cause: expect.stringContaining('neither satellite') },
  });
});

test('when the satellites fall silent the last frame stays, and is overdue', async () => {
  const stack = await ownStack({ scenario: holding(['14:00', '14:10']) });
  await stack.poll('himawari');
  stack.skip(2 * DAY_MS);
  await stack.poll('himawari');
  expect(await timesOf(stack)).toEqual(['14:10']);
  expect(stack.status('himawari').state).toBe('overdue');
});
