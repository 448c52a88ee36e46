import type { ReadingField } from '@tfm/core/sensors/kinds';
import type { SensorState } from '@tfm/core/sensors/status';
import { rainIn, temperatureIn } from '@tfm/core/units';
import { useMemo } from 'react';

import type { ColorName } from '@/assets/theme';
import { useSetting } from '@/store/settings';

export const STATE_COLORS: Record<SensorState, ColorName> = {
  normal: 'green',
  alert: 'yellow',
  alarm: 'orange',
  critical: 'red',
  silent: 'unknown',
  unrated: 'unknown',
  reporting: 'chartLine',
};

/** How one field is shown in the user's units. */
export interface Measure {
  unit: string;
  convert(value: number): number;
  /** `12.50 m` */
  write(value: number): string;
  /** The least that a chart's axis spans, so that noise does not look like a surge. */
  leastSpan: number;
}

export type Measures = Record<ReadingField, Measure>;

const measure = (
  unit: string,
  leastSpan: number,
  { convert = Number, decimals }: { convert?: Measure['convert']; decimals?: number },
): Measure => ({
  unit,
  leastSpan,
  convert,
  write: (value) =>
    `${decimals ? convert(value).toFixed(decimals) : convert(value)}${unit === '%' ? '' : ' '}${unit}`,
});

export const useMeasures = (): Measures => {
  const rainUnit = useSetting('rainUnit');
  const temperatureUnit = useSetting('temperatureUnit');
  return useMemo(
    () => ({
      level: measure('m', 0.5, { decimals: 2 }),
      rain: measure(rainUnit, rainIn(rainUnit, 2), { convert: (mm) => rainIn(rainUnit, mm) }),
      temperature: measure(`°${temperatureUnit}`, 4, {
        convert: (tempC) => temperatureIn(temperatureUnit, tempC),
      }),
      humidity: measure('%', 10, {}),
      pressure: measure('hPa', 4, { decimals: 1 }),
    }),
    [rainUnit, temperatureUnit],
  );
};
