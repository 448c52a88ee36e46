import { pixelAt } from '@tfm/core/geo/mercator';
import { NO_DATA_INDEX } from '@tfm/core/raster/scale';
import { expect, it } from 'vitest';

import { decodePalettePng } from '../formats/palette-png';
import { type GaugeTotal, paintRainfall, RAINFALL_GRID, rainfallField } from './paint-rainfall';

const rainAt = rainfallField([
  { lat: 14, lon: 121, rainMm: 0 },
  { lat: 14, lon: 121.2, rainMm: 80 },
]);

it("gives each gauge's own total at the gauge, and their mean between them", () => {
  expect([rainAt(14, 121), rainAt(14, 121.1), rainAt(14, 121.2)]).toEqual([0, 40, 80]);
});

it('knows nothing beyond 40 km', () => {
  expect([rainAt(14, 121.56), rainAt(14, 121.58), rainAt(14.37, 121)]).toEqual([80, NaN, NaN]);
});

const HERE = { lat: 14, lon: 121 };
const NEIGHBOUR = { lat: 14, lon: 121.2, rainMm: 80 };

/** The palette indices of three pixels in a row, lowest first. */
const paintedHere = (gauges: GaugeTotal[]) => {
  const { indices, width } = decodePalettePng(paintRainfall({ hours: 24, gauges }));
  const { x, y } = pixelAt(RAINFALL_GRID, HERE);
  return [...indices.subarray(y * width + x - 1, y * width + x + 2)].sort();
};

it('lets no total with gaps lower what whole totals give', () => {
  expect(paintedHere([NEIGHBOUR, { ...HERE, rainMm: 5, hasGaps: true }])).toEqual(
    paintedHere([NEIGHBOUR]),
  );
});

it.each([[[]], [[NEIGHBOUR]]])(
  'stripes a total with gaps that gives the colour, beside %j',
  (others) => {
    const [colour] = paintedHere([{ ...HERE, rainMm: 250 }]);
    expect(paintedHere([...others, { ...HERE, rainMm: 250, hasGaps: true }])).toEqual([
      NO_DATA_INDEX,
      colour,
      colour,
    ]);
  },
);
