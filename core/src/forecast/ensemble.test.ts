import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { shownChancePct } from './chance';
import { chanceOfAnyPct, rainBetweenMm, reduceMembers } from './ensemble';

const atOnePoint = (amounts: (number | null)[]) => {
  const rain = reduceMembers(
    amounts.map((mm) => (mm === null ? null : Float32Array.of(mm))),
    1,
  );
  const votes = { present: rain.present[0], wet: rain.wet[0] };
  return {
    meanMm: rain.meanMm[0],
    upToMm: rain.upToMm[0],
    votes,
    chancePct: chanceOfAnyPct([votes]),
  };
};
const times = <T>(count: number, value: T): T[] => Array(count).fill(value);

describe("a slot's rain", () => {
  it('counts a member as wet from exactly 1 mm', () => {
    expect(atOnePoint([...times(10, 1), ...times(21, 0.99)]).chancePct).toBe(32);
  });

  it('has a chance with 20 members, and none with 19', () => {
    expect(atOnePoint([...times(11, null), ...times(15, 4), ...times(5, 0)]).chancePct).toBe(75);
    expect(atOnePoint([...times(12, null), ...times(19, 12)])).toMatchObject({
      chancePct: null,
      meanMm: 12,
    });
  });

  it('gives the mean, and the 90th percentile as its upper amount', () => {
    const amounts = Array.from({ length: 31 }, (_, nth) => (nth * 7) % 31);
    expect(atOnePoint(amounts)).toMatchObject({ meanMm: 15, upToMm: 27 });
  });

  it('takes negative rain as missing, never as dry', () => {
    expect(atOnePoint([-1, NaN, 3]).meanMm).toBe(3);
    expect(atOnePoint([-1])).toMatchObject({ meanMm: NaN, upToMm: NaN, chancePct: null });
    expect([rainBetweenMm(-1, 2), rainBetweenMm(1, -2), rainBetweenMm(NaN, 2)]).toEqual([
      NaN,
      NaN,
      NaN,
    ]);
  });

  it('is the difference of two totals, whatever their rounding', () => {
    expect(rainBetweenMm(Math.fround(0.3), Math.fround(1.3))).toBe(1);
    expect(rainBetweenMm(0.5625, 0.5)).toBe(0);
  });

  it('does not depend on the order of the members', () => {
    const amounts = fc.array(fc.option(fc.nat(40)), { minLength: 1, maxLength: 32 });
    fc.assert(
      fc.property(amounts, (list) => {
        const { votes, ...figures } = atOnePoint(list);
        expect(atOnePoint([...list].reverse())).toMatchObject(figures);
      }),
      { seed: 1 },
    );
  });
});

describe('the chance over several slots', () => {
  it('counts each member once', () => {
    const early = atOnePoint([...times(10, 2), ...times(20, 0)]).votes;
    const late = atOnePoint([...times(5, 0), ...times(10, 2), ...times(15, 0)]).votes;
    expect(chanceOfAnyPct([early, late])).toBe(50);
  });

  it('is unknown if any slot is', () => {
    expect(chanceOfAnyPct([atOnePoint(times(31, 0)).votes, { present: 0, wet: 0 }])).toBeNull();
    expect(chanceOfAnyPct([])).toBeNull();
  });
});

it('shows a chance to the nearest ten', () => {
  expect([0, 4, 5, 55, 64, 97].map(shownChancePct)).toEqual([0, 0, 10, 60, 60, 100]);
});
