import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { distanceKm } from '../geo/position';
import type { Cyclone, TrackPoint } from '../schemas/cyclones';
import { HOUR_MS, toIso } from '../time';
import { approachTo, shownDistanceKm } from './approach';
import { type Category, categoryOfWind } from './category';
import { coneCircles, trackErrorKm } from './cone';
import { agencyTitle, cycloneName } from './names';
import { cycloneDating, cycloneState, isThreat, overdueAtMs } from './state';
import { centreAt, forecastLeads, stretchesOf } from './track';

const FIX_MS = Date.parse('2026-11-15T10:00:00+08:00');
const at = (hour: number) => FIX_MS + hour * HOUR_MS;
const point = (hour: number, lat: number, lon: number, category: Category = 'TY'): TrackPoint => ({
  ...{ time: toIso(at(hour)), lat, lon, category },
  ...{ forecast: hour > 0, windKph: null },
});

/** Due west along 14°N, a degree every 6 hours. */
const WESTWARD = [
  point(-12, 14, 128, 'TS'),
  point(-6, 14, 127),
  point(0, 14, 126),
  point(12, 14, 124),
  point(24, 14, 122, 'STS'),
];

/** Leads count from the fix at hour 0. */
const along = (track: TrackPoint[]) => ({
  track,
  forecast: [{ leadH: 12, time: toIso(at(12)) }] as Cyclone['forecast'],
});

describe('the cone', () => {
  it('widens with the lead, between the measured errors and no further', () => {
    expect([-1, 6, 12, 30, 84, 120, 144].map(trackErrorKm)).toEqual([
      0, 31, 62, 105, 287, 522, 522,
    ]);
  });

  it('starts at the latest fix, and needs no radius in a saved copy', () => {
    expect(coneCircles(along(WESTWARD)).map(({ lon, radiusKm }) => [lon, radiusKm])).toEqual([
      [126, 0],
      [124, 62],
      [122, 90],
    ]);
    expect(coneCircles(along(WESTWARD.slice(0, 3)))).toEqual([]);
  });
});

describe('the track', () => {
  it('places the centre between points, and claims nothing far beyond its ends', () => {
    expect(centreAt(WESTWARD, at(-9))).toEqual({ lat: 14, lon: 127.5, category: 'TS' });
    expect(centreAt(WESTWARD, at(3))).toMatchObject({ lon: 125.5 });
    expect(centreAt(WESTWARD, at(30))).toMatchObject({ lon: 122 });
    expect([at(-16), at(37)].map((ms) => centreAt(WESTWARD, ms))).toEqual([null, null]);
    expect(centreAt([], at(0))).toBeNull();
  });

  it('splits the past by category, with no gap between stretches', () => {
    const stretches = stretchesOf(WESTWARD);
    expect(
      stretches.map(({ category, points }) => [category, points.map(({ lon }) => lon)]),
    ).toEqual([
      ['TS', [128, 127]],
      ['TY', [127, 126]],
    ]);
  });

  it('shows a missing +72 h point as not issued, never extrapolated', () => {
    const forecast = [12, 24, 48, 60].map((leadH) => ({ leadH })) as Cyclone['forecast'];
    expect(forecastLeads({ forecast }).slice(-2)).toEqual([
      { leadH: 60, row: forecast[3] },
      { leadH: 72, row: null },
    ]);
  });
});

describe('the approach to a place', () => {
  it('finds a closest point that lies between two forecast points', () => {
    const approach = approachTo(along(WESTWARD), { lat: 15, lon: 123 }, at(6))!;
    expect(approach.distanceKm).toBeCloseTo(242, -1);
    expect(approach.bearingDeg).toBeCloseTo(117, -1);
    expect(approach.closest).toEqual({
      kind: 'passes',
      timeMs: at(18),
      distanceKm: expect.closeTo(111, -0.5),
      fromKm: expect.closeTo(111 - 76, -0.5),
      toKm: expect.closeTo(111 + 76, -0.5),
    });
  });

  it('looks only ahead, and says when the forecast ends too soon or has run out', () => {
    const kindFor = (lon: number, hour: number) =>
      approachTo(along(WESTWARD), { lat: 14.5, lon }, at(hour))?.closest.kind;
    expect([kindFor(125, 1), kindFor(125, 9), kindFor(119, 1)]).toEqual([
      'passes',
      'moving-away',
      'still-closing',
    ]);
    expect(approachTo(along(WESTWARD), { lat: 14, lon: 121 }, at(25))).toMatchObject({
      asOfMs: at(0),
      closest: { kind: 'no-forecast' },
    });
    expect(approachTo(along([]), { lat: 14, lon: 121 }, at(0))).toBeNull();
  });

  it('agrees with walking the track, on any track', () => {
    const degrees = (min: number, max: number) => fc.integer({ min: min * 10, max: max * 10 });
    const position = fc.record({ lat: degrees(10, 18), lon: degrees(119, 127) });
    fc.assert(
      fc.property(fc.array(position, { minLength: 3, maxLength: 6 }), ([home, ...path]) => {
        const place = { lat: home.lat / 10, lon: home.lon / 10 };
        const track = path.map(({ lat, lon }, step) => point(12 * step, lat / 10, lon / 10));
        const walked = Array.from({ length: 240 * (path.length - 1) + 1 }, (_, step) =>
          distanceKm(place, centreAt(track, at(step / 20))!),
        );
        const { closest, distanceKm: nowKm } = approachTo(along(track), place, at(0))!;
        const foundKm = 'distanceKm' in closest ? closest.distanceKm : nowKm;
        expect(Math.abs(foundKm - Math.min(...walked))).toBeLessThan(6);
      }),
      { seed: 20261115, numRuns: 40 },
    );
  });

  it('never shows a distance finer than the positions are', () => {
    expect([0, 14, 255].map(shownDistanceKm)).toEqual([10, 10, 260]);
  });
});

describe('the state', () => {
  const cyclone = {
    bulletinKind: 'bulletin',
    issuedAt: toIso(at(1)),
    nextIssueAt: toIso(at(4)),
    insidePar: false,
    signals: [],
  } as unknown as Cyclone;

  it('is none only while the bulletin page is being read', () => {
    expect(cycloneState([], [])).toBe('none');
    expect(cycloneState([], ['cyclone-advisories'])).toBe('none');
    expect(cycloneState([], ['cyclone-bulletins'])).toBe('unknown');
    expect(cycloneState(undefined, [])).toBe('unknown');
    expect(cycloneState([cyclone], ['cyclone-bulletins'])).toBe('active');
  });

  it('makes a bulletin overdue an hour past its promised successor', () => {
    expect(overdueAtMs(cyclone)).toBe(at(5));
    expect(overdueAtMs({ ...cyclone, nextIssueAt: null })).toBe(at(8));
  });

  it('does not take a bulletin posted before its hour for one from the future', () => {
    const list = { fetchedAtMs: at(0.6), dataTimeMs: at(0.6), staleAfterMs: at(2) };
    expect(cycloneDating(cyclone, list)).toEqual(list);
  });

  it('counts a cyclone outside the PAR as a threat once it has raised a signal', () => {
    expect(isThreat(cyclone)).toBe(false);
    expect(isThreat({ ...cyclone, signals: [{ level: 1, areas: [] }] })).toBe(true);
  });
});

it('classes winds at the limits of the scale', () => {
  expect([61, 62, 88, 89, 117, 118, 184, 185].map(categoryOfWind).join(' ')).toBe(
    'TD TS TS STS STS TY TY STY',
  );
});

it('names a cyclone with two names, one or none', () => {
  const both = { category: 'TY', localName: 'ISA', intlName: 'ONE-TWO' } as const;
  const cyclones = [
    both,
    { ...both, localName: null },
    { ...both, localName: null, intlName: null },
  ];
  expect(cyclones.map(cycloneName)).toEqual(['Isa', 'One-two', null]);
  expect(cyclones.map(agencyTitle)).toEqual([
    'Typhoon ISA (ONE-TWO)',
    'Typhoon ONE-TWO',
    'Typhoon',
  ]);
});
