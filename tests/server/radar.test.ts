import { distanceKm } from '@tfm/core/geo/position';
import type { Frame, LayerDef } from '@tfm/core/schemas/layers';
import { DAY_MS, MINUTE_MS } from '@tfm/core/time';
import { mosaicUrl, radarAgencies, radarIndex } from '@tfm/stand-in/agencies/imagery/radar';
import type { Scenario } from '@tfm/stand-in/agency';
import radarRefused from '@tfm/stand-in/scenarios/radar-refused';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { ownStack } from '../support/for-one-test';
import { newestPicture } from '../support/pictures';
import { DEFAULT_START, type Stack, startStack } from '../support/stack';

const timesOf = async (stack: Stack) =>
  (await stack.json('/layers/doppler-virac/frames')).map(({ time }: Frame) => time.slice(11, 16));

const linkAt = (minutes: number) => {
  const timeMs = Date.parse(DEFAULT_START) + minutes * MINUTE_MS;
  return { timeMs, url: mosaicUrl(timeMs) };
};
const listing = (...links: ReturnType<typeof linkAt>[]): Scenario => ({
  about: 'A fixed radar index',
  agencies: (startMs) => [radarIndex(() => links), ...radarAgencies({ startMs, cyclones: [] })],
});

describe('during a typhoon', () => {
  let stack: Stack;
  beforeAll(async () => {
    stack = await startStack();
    await stack.poll('radar');
  });
  afterAll(() => stack.close());

  test('nine stations have a loop, a ring, and a legend with no invented unit', async () => {
    const layers = (await stack.json('/layers')).filter((def: LayerDef) => def.group === 'doppler');
    expect(layers.map(({ id, range }: LayerDef) => `${id.slice(8)} ${range?.radiusKm}`)).toEqual([
      ...['aparri 200', 'baler 200', 'subic 200', 'tagaytay 200', 'tagaytay-400 400'],
      ...['virac 200', 'cebu 200', 'cebu-400 400', 'hinatuan 200'],
    ]);
    for (const layer of layers) {
      expect(layer).toMatchObject({ unit: '', credit: expect.stringContaining('national') });
      expect(await stack.json(`/layers/${layer.id}/frames`)).toHaveLength(6);
    }
  });

  test('echoes reach the range ring and stop there', async () => {
    const echoes = (await newestPicture(stack, 'doppler-virac')).placesWhere(Boolean);
    const site = { lat: 13.62, lon: 124.33 };
    const farthestKm = echoes.reduce((most, echo) => Math.max(most, distanceKm(site, echo)), 0);
    expect(farthestKm).toBeCloseTo(200, 0);
  });

  test('a poll fetches only the new mosaic, and the loop outgrows the index', async () => {
    const asked = stack.standIn.requests.length;
    stack.skip(15 * MINUTE_MS);
    await stack.poll('radar');
    expect(stack.standIn.requests.slice(asked).map(({ method }) => method)).toEqual([
      'POST',
      'GET',
    ]);
    expect(await timesOf(stack)).toHaveLength(7);
  });
});

test('an empty index makes the layer unavailable, with cause and cure in the status', async () => {
  const stack = await ownStack({ scenario: radarRefused });
  await stack.poll('radar');
  expect((await stack.get('/layers/doppler-cebu/frames')).status).toBe(503);
  expect(stack.status('radar')).toMatchObject({
    state: 'failing',
    lastError: { cause: expect.stringMatching(/empty radar index.*agreement.*SOURCE_HEADERS/) },
  });
  expect(Object.keys(stack.standIn.requests[0].headers)).not.toContain('origin');
});

test("the operator's agreed headers open the index", async () => {
  const radar = { 'X-Requested-With': 'agreed', Origin: 'agreed', Referer: 'https://a.invalid/' };
  const env = { SOURCE_HEADERS: JSON.stringify({ radar }) };
  const stack = await ownStack({ scenario: radarRefused, env });
  await stack.poll('radar');
  expect(await timesOf(stack)).toHaveLength(6);
});

test('a mosaic on another host or from the future is left out, and the rest kept', async () => {
  const foreign = { ...linkAt(-25), url: linkAt(-25).url.replace(/api[^/]*/, 'other.invalid') };
  const stack = await ownStack({ scenario: listing(foreign, linkAt(-10), linkAt(480)) });
  await stack.poll('radar');
  expect(await timesOf(stack)).toEqual(['14:15']);
  expect(stack.status('radar').lastError?.cause).toContain('refused a link');
});

test('an index that stands still goes overdue, and frames past a day are dropped', async () => {
  const stack = await ownStack({ scenario: listing(linkAt(-25), linkAt(-10)) });
  await stack.poll('radar');
  stack.skip(DAY_MS);
  await stack.poll('radar');
  expect(await timesOf(stack)).toEqual(['14:15']);
  expect(stack.status('radar').state).toBe('overdue');
});
