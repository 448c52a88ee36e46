import { mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { scoreSchema } from '@tfm/core/schemas/score';
import { STATION_SITES } from '@tfm/core/sensors/station-sites';
import { floorTo, HOUR_MS, phTime, toIso } from '@tfm/core/time';
import { modelAgencies } from '@tfm/stand-in/agencies/forecast/models';
import { gridOf, weatherOf } from '@tfm/stand-in/agencies/forecast/weather';
import { isStationTable, stationPage } from '@tfm/stand-in/agencies/sensors/station-table';
import { html, type Scenario } from '@tfm/stand-in/agency';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { releasedDatabase } from '../released/fixtures';
import { runCli } from '../support/process';
import { type Stack, startStack } from '../support/stack';

/** The last slot of the first, third and fifth 24 hours, from the stack's start at 2:25 PM. */
const SLOTS = ['16', '18', '20'].map((day) => `2026-11-${day}T11:00:00+08:00`);
const [WET, DRY, PATCHY] = ['98', '5020', '5034'];

/** All read 25°. One has 2 mm every hour, one has none, and one misses its report at noon. */
const rowOf = (code: string, nowMs: number) => {
  const hourMs = floorTo(nowMs, HOUR_MS);
  const timeMs = code === PATCHY && phTime(hourMs).hour() === 12 ? hourMs - HOUR_MS : hourMs;
  const rain = `${code === DRY ? 0 : 2} mm/hr`;
  const time = phTime(timeMs).format('MMMM D, YYYY, h:mm a');
  return [code, `Site ${code}`, '25 °C', '90 %', '3.6 km/hr', 'N', rain, '1002.6', '0', time];
};

const scenario: Scenario = {
  about: '22, 9 and 3 of the 31 members are wet in the three slots, and none in any other',
  agencies: (startMs) => {
    const [wet, dry] = [gridOf(() => 12), gridOf(() => 0)];
    return [
      ...modelAgencies({
        ...weatherOf({ startMs, cyclones: [] }),
        rainMm: (slotMs, member) => (member < [22, 9, 3][SLOTS.indexOf(toIso(slotMs))] ? wet : dry),
      }),
      ({ url, nowMs }) =>
        isStationTable(url)
          ? html(stationPage([WET, DRY, PATCHY].map((code) => rowOf(code, nowMs))))
          : undefined,
    ];
  },
};

let stack: Stack;
beforeAll(async () => {
  stack = await startStack({ scenario });
});
afterAll(() => stack.close());

/** As a server does when it starts, and every ten minutes after. */
const keepScore = async () => {
  const subject = stack.server.subjects.find((each) => 'keepScore' in each)!;
  subject.start!();
  await subject.stop!();
};
const command = (args: string[], dataDir = stack.dataDir) =>
  runCli(['score', ...args], { DATA_DIR: dataDir, CLOCK_START: toIso(stack.nowMs()) });
const mean = (values: number[]) => values.reduce((sum, value) => sum + value) / values.length;

test('what /forecast served is scored by what the stations measured, across restarts', async () => {
  await stack.poll('gefs', 'stations');
  await keepScore();
  const served = await Promise.all(
    [WET, DRY, PATCHY].map(async (code) => {
      const { lat, lon } = STATION_SITES.get(code)!;
      const { slots } = await stack.json(`/forecast?lat=${lat}&lon=${lon}`);
      return SLOTS.map((time) => slots.find(({ start }) => start === time));
    }),
  );
  expect(await stack.json('/score')).toMatchObject({
    leads: [1, 3, 5].map((leadDays) => ({ leadDays, count: 0, brierSkill: null })),
    headline: null,
  });

  for (const start of SLOTS) {
    for (const hour of [0, 1, 2, 3]) {
      stack.skip(Date.parse(start) + (hour + 0.1) * HOUR_MS - stack.nowMs());
      await stack.poll('stations');
    }
    // It is down for five hours, from before it could settle the slot.
    stack.skip(5 * HOUR_MS);
    await stack.restart();
    await keepScore();
  }

  const score = scoreSchema.parse(await stack.json('/score'));
  score.leads.forEach((lead, nth) => {
    const chance = [0.71, 0.29, 0.1][nth];
    const errorsC = served.map((slots) => slots[nth].tempC - 25);
    expect(lead).toMatchObject({
      count: 2,
      rainedPct: 50,
      brierSkill: expect.closeTo(1 - mean([(1 - chance) ** 2, chance ** 2]) / 0.25, 3),
      amount: { count: 2, biasMm: expect.closeTo(served[0][nth].rainMm - 3, 2) },
      temperature: {
        count: 3,
        biasC: expect.closeTo(mean(errorsC), 2),
        errorC: expect.closeTo(mean(errorsC.map(Math.abs)), 2),
      },
    });
    expect(lead.reliability.filter(({ count }) => count > 0)).toEqual([
      { chancePct: [70, 30, 10][nth], count: 2, days: 1, rainedPct: 50 },
    ]);
  });

  const [json, table] = await Promise.all([command(['--json']), command([])]);
  expect(JSON.parse(json.stdout)).toEqual(score);
  expect(table.stdout).toMatch(/^Brier skill +-0\.176 +-0\.176 +-0\.640$/m);
  expect(table.stdout).toMatch(/^said 70%, rained +50\.0% of 2 +- +-$/m);
  expect([table.code, table.stderr]).toEqual([0, '']);
}, 300_000);

test('the command makes no database, and reads one from 0.1.0 as having no cases', async () => {
  const dir = join(stack.dataDir, 'other');
  mkdirSync(dir);
  const absent = await command([], dir);
  expect(absent.stderr).toMatch(/^Setting DATA_DIR: .+demo\.sqlite: .+\n$/);
  expect([absent.code, readdirSync(dir)]).toEqual([1, []]);

  writeFileSync(join(dir, 'demo.sqlite'), releasedDatabase());
  expect((await command([], dir)).stdout).toMatch(/^cases +0 +0 +0$/m);
});
