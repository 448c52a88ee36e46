import type { Reading, Sensor } from '@tfm/core/schemas/sensors';
import type { ReadingField, Sample } from '@tfm/core/sensors/kinds';
import { rainTotalMm } from '@tfm/core/sensors/rain-total';
import { type SensorState, sensorState } from '@tfm/core/sensors/status';
import { useTranslation } from 'react-i18next';

import { DASH, useFormat } from '@/assets/format';
import { useNowMs } from '@/store/clock';

import { useMeasures } from './appearance';

/** A sensor in words, for its screen and for sharing. A line that does not apply is null. */
interface SensorSummary {
  state: SensorState;
  value: string;
  valueLine: string | null;
  stateLine: string | null;
  totalLine: string | null;
  incomplete: boolean;
}

export const samplesOf = (readings: readonly Reading[], field: ReadingField): Sample[] =>
  readings
    .filter((reading) => reading.field === field)
    .map(({ time, value }) => ({ timeMs: Date.parse(time), value }));

export const useSensorSummary = (sensor: Sensor, readings?: Reading[]): SensorSummary => {
  const { t } = useTranslation('sensors');
  const format = useFormat();
  const measures = useMeasures();
  const nowMs = useNowMs();
  const { latest, stepMin, type } = sensor;
  const state = sensorState(sensor, nowMs);

  const rain = type === 'rain' && readings ? samplesOf(readings, 'rain') : null;
  // A reading may be stamped a little ahead of the last tick of the phone's clock.
  const endMs = Math.max(nowMs, rain?.[rain.length - 1]?.timeMs ?? 0);
  const totalMm = rain && rainTotalMm(rain, { stepMin, hours: 24, endMs });
  return {
    state,
    value: latest ? measures[latest.field].write(latest.value) : DASH,
    valueLine: latest && t(`latest.${latest.field}`, { minutes: stepMin }),
    stateLine: state === 'reporting' ? null : t(`state.${state}`),
    totalLine:
      rain && t('total', { amount: totalMm === null ? t('incomplete') : format.rain(totalMm) }),
    incomplete: rain !== null && totalMm === null,
  };
};
