import { expect, test } from 'vitest';

import { legendOf } from './legend';

const METRIC = { temperatureUnit: 'C', rainUnit: 'mm' } as const;
const IMPERIAL = { temperatureUnit: 'F', rainUnit: 'in' } as const;

const layer = (unit: string, values: number[]) => ({
  unit,
  legendStops: values.map((value) => ({ value, color: '#000000' })),
});

test.each([
  ['°C', [-90, -40, 0], '°F', [-40, 32]],
  ['mm', [0, 25.4, 127], 'in', [1, 5]],
  ['mm/h', [0, 1, 50.8], 'in/h', [0.04, 2]],
  ['hPa', [990, 1000, 1010], 'hPa', [1000, 1010]],
])("a scale in %s is given in the user's units", (unit, values, shownUnit, shownValues) => {
  const legend = legendOf(layer(unit, values), IMPERIAL, 6);
  expect([legend.unit, legend.marks.map(({ value }) => value)]).toEqual([shownUnit, shownValues]);
});

test('each figure stands at the lower edge of its colour, and there are no more than fit', () => {
  const { marks, colors } = legendOf(layer('%', [0, 10, 20, 30, 40, 50, 60, 70]), METRIC, 4);
  expect(colors).toHaveLength(8);
  expect(marks).toEqual([1, 3, 5, 7].map((index) => ({ at: index / 8, value: 10 * index })));
});

test('a scale with no unit has no figures', () => {
  expect(legendOf(layer('', [1, 2, 3]), METRIC, 6).marks).toEqual([]);
});
