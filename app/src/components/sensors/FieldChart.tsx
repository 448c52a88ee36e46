import type { Reading, Sensor } from '@tfm/core/schemas/sensors';
import { daySeries } from '@tfm/core/sensors/chart';
import type { ReadingField } from '@tfm/core/sensors/kinds';
import { samplesOf } from '@tfm/core/sensors/samples';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { lazyChart } from '@/components/common/lazy-chart';
import { ThemedText } from '@/components/common/ThemedText';
import { useMeasures } from '@/hooks/sensors/use-measures';

import { ThresholdKey } from './ThresholdKey';

const DayChart = lazyChart(async () => (await import('./DayChart')).DayChart, 160);

interface Props {
  sensor: Sensor;
  readings: Reading[];
  field: ReadingField;
  endMs: number;
}

export const FieldChart = ({ sensor, readings, field, endMs }: Props): ReactElement => {
  const { t } = useTranslation('sensors');
  const { unit, convert, write, axis } = useMeasures()[field];
  const { stepMin, thresholds } = sensor;
  const series = daySeries(samplesOf(readings, field), stepMin, endMs);
  const known = series.values.filter((value) => value !== null);
  const title = t(`chart.${field}`, { unit, minutes: stepMin });
  return (
    <Card>
      <ThemedText bold>{title}</ThemedText>
      {known.length === 0 ? (
        <ThemedText variant="caption">{t('chart.empty')}</ThemedText>
      ) : (
        <DayChart
          series={{
            ...series,
            values: series.values.map((value) => (value === null ? null : convert(value))),
          }}
          thresholds={thresholds}
          axis={axis}
          label={t('chart.summary', {
            title,
            low: write(Math.min(...known)),
            high: write(Math.max(...known)),
          })}
        />
      )}
      {thresholds && <ThresholdKey thresholds={thresholds} />}
    </Card>
  );
};
