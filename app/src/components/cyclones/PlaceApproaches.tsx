import { placeLabel } from '@tfm/core/places/saved-place';
import type { Cyclone } from '@tfm/core/schemas/cyclones';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MARGIN } from '@/assets/theme';
import { ActionButton } from '@/components/common/ActionButton';
import { SectionBand } from '@/components/common/SectionBand';
import { ThemedText } from '@/components/common/ThemedText';
import { useCycloneWords } from '@/hooks/cyclones/use-cyclone-words';
import { useCyclones } from '@/hooks/cyclones/use-cyclones';
import { showForecast } from '@/navigators/navigation';
import { useNowMs } from '@/store/clock';
import { useSavedPlaces } from '@/store/places';

import { Remark, Row } from './Rows';

/** For each saved place: where the centre is from it, and how close it comes. */
export const PlaceApproaches = ({ cyclone }: { cyclone: Cyclone }): ReactElement => {
  const { t } = useTranslation('cyclones');
  const words = useCycloneWords();
  const nowMs = useNowMs();
  const stale = useCyclones().isStale(cyclone);
  const places = useSavedPlaces();
  return (
    <>
      <SectionBand title={t('places.title')} />
      {places.map((place) => {
        const { now, closest } = words.approach(cyclone, place, nowMs, stale);
        return (
          <Row key={place.id}>
            <ThemedText bold color="ink">
              {placeLabel(place)}
            </ThemedText>
            <ThemedText>{now}</ThemedText>
            {closest && <ThemedText bold>{closest}</ThemedText>}
          </Row>
        );
      })}
      <Remark>{t(places.length > 0 ? 'places.caution' : 'places.empty')}</Remark>
      {places.length === 0 && (
        <ActionButton label={t('places.add')} onPress={() => showForecast()} style={styles.add} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  add: { alignSelf: 'flex-start', marginHorizontal: MARGIN.page, marginBottom: 16 },
});
