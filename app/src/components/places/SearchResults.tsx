import type { CityMatch } from '@tfm/core/schemas/cities';
import type { Sensor } from '@tfm/core/schemas/sensors';
import NoMatchIcon from 'lucide-static/icons/search-x.svg';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { ListRow } from '@/components/common/ListRow';
import { Loaded } from '@/components/common/Loaded';
import { Notice } from '@/components/common/Notice';
import { SaveButton } from '@/components/common/SaveButton';
import { SectionBand } from '@/components/common/SectionBand';
import { useStack } from '@/navigators/navigation';
import type { CityMatches } from '@/network/city-matches';

import { CityRow } from './CityRow';

const ResultGroup = ({
  title,
  children,
}: {
  title: string;
  children: ReactNode[];
}): ReactElement | null =>
  children.length === 0 ? null : (
    // The margin covers the hairline of the row above.
    <View role="group" aria-label={title} style={{ marginTop: -1 }}>
      <SectionBand title={title} />
      {children}
    </View>
  );

const SensorRow = ({ sensor: { id, type, name, lat, lon } }: { sensor: Sensor }): ReactElement => {
  const { t } = useTranslation(['places', 'sensors']);
  const stack = useStack();
  const kind = t(`sensors:type.${type}`);
  const open = (): void => {
    Keyboard.dismiss();
    stack.navigate('Sensor', { id });
  };
  return (
    <ListRow
      title={name}
      detail={kind}
      trailing={null}
      onPress={open}
      actions={
        <SaveButton
          label={t('saveNamed', { name: `${name} (${kind})` })}
          place={{ kind: 'station', stationId: id, name, province: null, lat, lon }}
        />
      }
    />
  );
};

const rowOf = (city: CityMatch): ReactElement => <CityRow key={city.id} city={city} />;

interface Props {
  query: string;
  matches: CityMatches;
  sensors: Sensor[];
}

/** Towns, guesses at a typo, gauges, and last the barangays, which arrive later and so move nothing. */
export const SearchResults = ({ query, matches, sensors }: Props): ReactElement => {
  const { t } = useTranslation('places');
  const { barangays, barangayState } = matches;
  const towns = (cities: CityMatch[]): ReactElement =>
    cities.length + sensors.length + barangays.length === 0 ? (
      <Notice
        icon={NoMatchIcon}
        title={t(barangayState === 'known' ? 'search.none' : 'search.noTown', { query })}
        detail={t(`search.noneDetail.${barangayState}`)}
      />
    ) : (
      <>
        <View role="group" aria-label={t('search.results')}>
          {cities.filter(({ guess }) => !guess).map(rowOf)}
        </View>
        <ResultGroup title={t('search.guesses')}>
          {cities.filter(({ guess }) => guess).map(rowOf)}
        </ResultGroup>
      </>
    );
  return (
    <>
      <Loaded resource={matches} unavailable={t('search.unavailable')}>
        {towns}
      </Loaded>
      <ResultGroup title={t('search.sensors')}>
        {sensors.map((sensor) => (
          <SensorRow key={sensor.id} sensor={sensor} />
        ))}
      </ResultGroup>
      <ResultGroup title={t('search.barangays')}>{barangays.map(rowOf)}</ResultGroup>
    </>
  );
};
