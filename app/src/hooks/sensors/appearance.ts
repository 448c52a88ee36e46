import type { AxisRule } from '@tfm/core/sensors/chart';
import type { ReadingField } from '@tfm/core/sensors/kinds';
import type { SensorState } from '@tfm/core/sensors/status';
import { rainIn, temperatureIn } from '@tfm/core/units';
import { useMemo } from 'react';

import type { ColorName } from '@/assets/theme';
import { useSetting } from '@/store/settings';

const STATE_COLORS: Record<SensorState, ColorName> = {
  normal: 'green',
  alert: 'yellow',
  alarm: 'orange',
  critical: 'red',
  silent: 'unknown',
  unrated: 'unknown',
  reporting: 'chartLine',
};

/** An old warning keeps its colour. Old good news does not: the river may have risen since. */
export const colorOfState = (state: SensorState, old: boolean): ColorName =>
  old && (state === 'normal' || state === 'reporting') ? 'unknown' : STATE_COLORS[state];

/** Each has a dash of its own, so that they differ in more than colour. The last looks solid. */
export const THRESHOLD_LINES = {
  alert: { color: 'yellowLine', dashWidth: 3, dashGap: 4 },
  alarm: { color: 'orange', dashWidth: 10, dashGap: 4 },
  critical: { color: 'red', dashWidth: 4000, dashGap: 1 },
} as const;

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
