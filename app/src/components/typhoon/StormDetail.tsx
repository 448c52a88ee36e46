import { CYCLONE_CREDIT } from '@tfm/core/cyclones/state';
import type { Dating } from '@tfm/core/freshness';
import type { Cyclone } from '@tfm/core/schemas/cyclones';
import { type ReactElement, type RefObject, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MARGIN, useTheme } from '@/assets/theme';
import { type CloseUpHandle, StormCloseUp } from '@/components/map/StormCloseUp';

import { BulletinCard } from './BulletinCard';
import { PlaceApproaches } from './PlaceApproaches';
import { Remark } from './Rows';
import { StormFigures } from './StormFigures';
import { StormHeading } from './StormHeading';
import { ForecastRows, HistoryRows } from './TrackRows';
import { useStormShapes } from './use-storm-shapes';
import { WindSignals } from './WindSignals';

interface Props {
  storm: Cyclone;
  dating: Dating | null;
  /** Given the part that a shared picture shows. */
  pictured: RefObject<View | null>;
  closeUpMap: RefObject<CloseUpHandle | null>;
}

export const StormDetail = ({ storm, dating, pictured, closeUpMap }: Props): ReactElement => {
  const { t } = useTranslation('typhoon');
  const { colors } = useTheme();
  const shapesAt = useStormShapes(useMemo(() => [storm], [storm]));
  return (
    <>
      <View ref={pictured} collapsable={false} style={{ backgroundColor: colors.page }}>
        <View style={styles.heading}>
          <StormHeading storm={storm} withWind />
        </View>
        <StormCloseUp typhoonId={storm.id} shapesAt={shapesAt} handle={closeUpMap} />
        <StormFigures storm={storm} />
      </View>
      <BulletinCard storm={storm} dating={dating} />
      <PlaceApproaches storm={storm} />
      <WindSignals storm={storm} />
      <ForecastRows storm={storm} />
      <HistoryRows storm={storm} />
      <Remark>{t('source', { credit: CYCLONE_CREDIT })}</Remark>
    </>
  );
};

const styles = StyleSheet.create({
  heading: { paddingHorizontal: MARGIN.page, paddingTop: 12, paddingBottom: 4 },
});
