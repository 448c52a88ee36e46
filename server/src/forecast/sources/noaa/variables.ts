import { kelvinToC } from '@tfm/core/units';

import type { AirField } from '../../model-run';

export type Variable = AirField | 'rainMm' | 'cloudPct' | 'groundM' | 'soilWater';

interface Definition {
  /** Variable and level, as the index names them. */
  name: string;
  parameter: string;
  /** The index's word for a total or a mean over a window; an instant has none. */
  window?: 'acc' | 'ave';
  convert?(value: number): number;
}

const toKph = (metresPerSecond: number): number => metresPerSecond * 3.6;

export const VARIABLES: Record<Variable, Definition> = {
  rainMm: { name: 'APCP:surface', parameter: '0.1.8', window: 'acc' },
  cloudPct: { name: 'TCDC:entire atmosphere', parameter: '0.6.1', window: 'ave' },
  tempC: { name: 'TMP:2 m above ground', parameter: '0.0.0', convert: kelvinToC },
  humidityPct: { name: 'RH:2 m above ground', parameter: '0.1.1' },
  eastKph: { name: 'UGRD:10 m above ground', parameter: '0.2.2', convert: toKph },
  northKph: { name: 'VGRD:10 m above ground', parameter: '0.2.3', convert: toKph },
  gustKph: { name: 'GUST:surface', parameter: '0.2.22', convert: toKph },
  pressureHpa: { name: 'PRMSL:mean sea level', parameter: '0.3.1', convert: (pa) => pa / 100 },
  groundM: { name: 'HGT:surface', parameter: '0.3.5' },
  soilWater: { name: 'SOILW:0-0.1 m below ground', parameter: '2.0.192' },
};

/** One field of a run. `hour` is the step whose file holds it. */
export interface Wanted {
  variable: Variable;
  runMs: number;
  hour: number;
}

/** Windows restart every six hours: step 9 covers hours 6 to 9, and step 12 covers 6 to 12. */
export const startHourOf = ({ variable, hour }: Wanted): number =>
  VARIABLES[variable].window ? Math.floor((hour - 1) / 6) * 6 : hour;

export const inventoryNameOf = (wanted: Wanted): string => {
  const { name, window } = VARIABLES[wanted.variable];
  if (window) return `${name}:${startHourOf(wanted)}-${wanted.hour} hour ${window} fcst`;
  return `${name}:${wanted.hour === 0 ? 'anl' : `${wanted.hour} hour fcst`}`;
};
