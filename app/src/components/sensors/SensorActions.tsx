import type { Reading, Sensor } from '@tfm/core/schemas/sensors';
import type { ReactElement, RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { SaveButton } from '@/components/common/SaveButton';
import { ShareButton } from '@/components/share/ShareButton';
import { useSensorSummary } from '@/hooks/sensors/use-sensor-summary';

interface Props {
  sensor: Sensor;
  readings: Reading[] | undefined;
  view: RefObject<View | null>;
}

export const SensorActions = ({ sensor, readings, view }: Props): ReactElement => {
  const { t } = useTranslation('sensors');
  const { value, valueLine, stateLine, totalLine } = useSensorSummary(sensor, readings);
  const { id, type, name, lat, lon, latest, credit } = sensor;
  const lines = [t(`type.${type}`), valueLine && `${valueLine}: ${value}`, stateLine, totalLine];
  return (
    <>
      <SaveButton place={{ kind: 'station', stationId: id, name, province: null, lat, lon }} />
      <ShareButton
        view={view}
        subject={{
          title: name,
          lines: lines.filter((line) => line !== null),
          dataTimeMs: latest && Date.parse(latest.time),
          credit,
        }}
      />
    </>
  );
};
