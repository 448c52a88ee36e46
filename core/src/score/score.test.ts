import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { scoreSchema } from '../schemas/score';
import { DAY_MS, HOUR_MS } from '../time';
import { scoreOf } from './score';
import { tallyOf } from './tally';

const NOW_MS = Date.parse('2026-11-15T14:25+08:00');
const FROM_MS = Date.parse('2026-10-16T14:00+08:00');
const [STATIONS, SLOTS] = [115, 240];

/** The cases are those of the one-day lead. */
const scored = (...groups) => {
  const cases = groups.flat();
  return scoreOf(
    (atMs, leadDays) =>
      tallyOf(leadDays === 1 ? cases.filter(({ startMs }) => startMs === atMs) : []),
    NOW_MS,
  );
};

const mean = (values: number[]) => values.reduce((sum, value) => sum + value, 0) / values.length;

/**
 * A month in which each case's true chance is drawn evenly from 0 to 1, and the rain is drawn by
 * it. Half the cases are wet, so the reference Brier score is 1/4. The forecast temperature is
 * 1.5° too warm, give or take up to 3°, which makes its mean error 1.875°.
 */
const monthOf = (say: (truth: number, unrelated: number) => number) => {
  const options = { seed: 14, numRuns: 5 * STATIONS * SLOTS };
  const draws = fc.sample(fc.noBias(fc.nat(999_999)), options).map((draw) => draw / 1e6);
  return Array.from({ length: STATIONS * SLOTS }, (_, nth) => {
    const [truth, luck, unrelated, noise, silence] = draws.slice(5 * nth, 5 * nth + 5);
    return {
      startMs: FROM_MS + (nth % SLOTS) * 3 * HOUR_MS,
      chancePct: silence > 0.98 ? null : Math.round(100 * say(truth, unrelated)),
      rainMm: 2,
      tempC: 28 + 1.5 + 6 * (noise - 0.5),
      measuredRainMm: silence < 0.05 ? null : luck < truth ? 1 : 0.9,
      measuredTempC: silence > 0.03 && silence < 0.1 ? null : 28,
    };
  });
};

describe.each([
  ['the true chance', (truth: number) => truth, 1 / 3],
  ['always the usual frequency', () => 0.5, 0],
  ['a chance unrelated to the weather', (_: number, unrelated: number) => unrelated, -1 / 3],
  ['the opposite of the truth', (truth: number) => 1 - truth, -1],
])('a month of forecasts that give %s', (_, say, trueSkill) => {
  const month = monthOf(say);
  const score = scored(month);
  const [lead] = score.leads;
  const pairs = month
    .filter(({ chancePct, measuredRainMm }) => chancePct !== null && measuredRainMm !== null)
    .map((each) => ({ pct: each.chancePct!, wet: Number(each.measuredRainMm === 1) }));

  it('has the skill and the temperature errors that it was made with', () => {
    expect(Math.abs(lead.brierSkill! - trueSkill)).toBeLessThan(0.03);
    expect(lead.temperature.biasC).toBeCloseTo(1.5, 1);
    expect(lead.temperature.errorC).toBeCloseTo(1.875, 1);
    expect(lead.amount).toMatchObject({ biasMm: 1.05, errorMm: 1.05 });
    expect(scoreSchema.parse(score)).toEqual(score);
  });

  it("has the skill that Murphy's decomposition gives: resolution less reliability", () => {
    const frequency = mean(pairs.map(({ wet }) => wet));
    const terms = [...new Set(pairs.map(({ pct }) => pct))].map((said) => {
      const outcomes = pairs.filter(({ pct }) => pct === said).map(({ wet }) => wet);
      const came = mean(outcomes);
      return outcomes.length * ((came - frequency) ** 2 - (said / 100 - came) ** 2);
    });
    const gain = terms.reduce((sum, term) => sum + term) / pairs.length;
    const uncertainty = frequency * (1 - frequency);
    expect(lead.count).toBe(pairs.length);
    expect(lead.brier).toBeCloseTo(uncertainty - gain, 4);
    expect(lead.brierSkill).toBeCloseTo(gain / uncertainty, 3);
  });

  it('has a row for each chance shown', () => {
    expect(lead.reliability).toHaveLength(11);
    for (const { chancePct, count, rainedPct } of lead.reliability) {
      const row = pairs.filter(({ pct }) => pct >= chancePct - 5 && pct < chancePct + 5);
      expect(count).toBe(row.length);
      if (count === 0) expect(rainedPct).toBeNull();
      else expect(Math.abs(rainedPct! - 100 * mean(row.map(({ wet }) => wet)))).toBeLessThan(0.051);
    }
  });
});

const repeated = (chancePct: number, measuredRainMm: number, length: number, days = 7) =>
  Array.from({ length }, (_, nth) => ({
    startMs: FROM_MS + (nth % days) * DAY_MS,
    chancePct,
    rainMm: null,
    tempC: null,
    measuredRainMm,
    measuredTempC: null,
  }));

it('has no skill to give where it never rained, always rained, or nothing was measured', () => {
  for (const cases of [repeated(10, 0, 5), repeated(90, 4, 5), []]) {
    expect(scored(cases).leads[0].brierSkill).toBeNull();
  }
  expect(scored().leads[0]).toMatchObject({
    count: 0,
    brier: null,
    rainedPct: null,
    temperature: { count: 0, biasC: null, errorC: null },
  });
});

it('quotes the chance nearest 70% that has a hundred cases on seven days', () => {
  expect(scored(repeated(70, 4, 99)).headline).toBeNull();
  expect(scored(repeated(70, 4, 900, 6)).headline).toBeNull();
  const others = [repeated(0, 0, 5000), repeated(30, 0, 100), repeated(71, 4, 64)];
  expect(scored(...others).headline).toMatchObject({ chancePct: 30, rainedPct: 0 });
  expect(scored(...others, repeated(68, 0, 36)).headline).toEqual({
    chancePct: 70,
    count: 100,
    days: 7,
    rainedPct: 64,
  });
});
