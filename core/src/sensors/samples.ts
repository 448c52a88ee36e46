import type { Reading } from '../schemas/sensors';
import type { ReadingField, Sample } from './kinds';

export const samplesOf = (readings: readonly Reading[], field: ReadingField): Sample[] =>
  readings
    .filter((reading) => reading.field === field)
    .map(({ time, value }) => ({ timeMs: Date.parse(time), value }));
