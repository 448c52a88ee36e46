import { SLOT_MS } from '@tfm/core/forecast/timeline';
import type { Position } from '@tfm/core/geo/position';
import { expect, it } from 'vitest';

import { nearestTown } from '../places';
import { cellAt, MODEL_POINTS } from './model-grid';
import type { ModelRun } from './model-run';
import { slotAt } from './slots';
import { spotAt } from './spot';

const CEBU = { lat: 10.31, lon: 123.89 };
const HILLS = { lat: 10.25, lon: 123.75 };

const field = (atSea: number, onLand: number, land: Position[]) => {
  const values = new Float32Array(MODEL_POINTS).fill(atSea);
  for (const position of land) values[cellAt(position)] = onLand;
  return values;
};

/** The land is 400 m high, hotter, drier, calmer and wetter than the sea. */
const runWith = (land: Position[]): ModelRun => {
  const [meanMm, votes] = [field(2, 9, land), new Int32Array(MODEL_POINTS)];
  const air = {
    tempC: field(28, 31, land),
    humidityPct: field(80, 60, land),
    gustKph: field(50, 20, land),
  };
  const rain = { meanMm, upToMm: meanMm, present: votes, wet: votes };
  return {
    ...{ model: 'GEFS', runMs: 0, reachMs: SLOT_MS },
    groundM: field(0, 400, land),
    land: Uint8Array.from(field(0, 1, land)),
    slots: new Map([[0, { startMs: 0, members: 31, rain, air }]]),
  };
};

const inCebu = (run: ModelRun, heightM: number | null) =>
  slotAt(spotAt(run, CEBU, { ...nearestTown(CEBU), heightM }), 0);

it("gives a port the land's temperature and humidity at its own height, and its own rain and wind", () => {
  expect(inCebu(runWith([HILLS]), 200)).toMatchObject({
    tempC: 32.3,
    humidityPct: 60,
    rainMm: 2,
    gustKph: 50,
  });
});

it("takes a town of unknown height to lie on its own cell's ground", () => {
  expect(inCebu(runWith([HILLS]), null).tempC).toBe(33.6);
});

it('takes the nearest land, and none from beyond 30 km', () => {
  const north = { lat: 10.5, lon: 124 };
  expect(spotAt(runWith([north, HILLS]), CEBU).landCell).toBe(cellAt(HILLS));
  expect(spotAt(runWith([north]), CEBU).landCell).toBe(cellAt(north));
  expect(inCebu(runWith([{ lat: 10, lon: 124 }]), 0).tempC).toBe(28);
});

it("keeps to the town's own cell in a run whose land is not known", () => {
  expect(inCebu({ ...runWith([HILLS]), land: null }, 0)).toMatchObject({
    tempC: 28,
    humidityPct: 80,
  });
});
