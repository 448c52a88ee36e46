import type { AxisRule } from '@tfm/core/sensors/chart';
import type { ReadingField } from '@tfm/core/sensors/kinds';
import { rainIn, temperatureIn } from '@tfm/core/units';
import { useMemo } from 'react';

import { useSetting } from '@/store/settings';

/** How one field is shown in the user's units. */
interface Measure {
  unit: string;
  convert(value: number): number;
  /** `12.50 m` */
  write(value: number): string;
  axis: AxisRule;
}

export type Measures = Record<ReadingField, Measure>;

const measure = (
  unit: string,
  axis: AxisRule,
  { convert = Number, decimals }: { convert?: Measure['convert']; decimals?: number },
): Measure => ({
  unit,
  axis,
  convert,
  write: (value) =>
    `${decimals ? convert(value).toFixed(decimals) : convert(value)}${unit === '%' ? '' : ' '}${unit}`,
});

export const useMeasures = (): Measures => {
  const rainUnit = useSetting('rainUnit');
  const temperatureUnit = useSetting('temperatureUnit');
  return useMemo(
    () => ({
      level: measure('m', { leastSpan: 0.5 }, { decimals: 2 }),
      rain: measure(
        rainUnit,
        { leastSpan: rainIn(rainUnit, 2), from: 0 },
        { convert: (mm) => rainIn(rainUnit, mm) },
      ),
      temperature: measure(
        `°${temperatureUnit}`,
        { leastSpan: 4 },
        {
          convert: (tempC) => temperatureIn(temperatureUnit, tempC),
        },
      ),
      humidity: measure('%', { leastSpan: 10, most: 100 }, {}),
      pressure: measure('hPa', { leastSpan: 4 }, { decimals: 1 }),
    }),
    [rainUnit, temperatureUnit],
  );
};
