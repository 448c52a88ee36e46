import { placeLabel, type SavedPlace } from '@tfm/core/places/saved-place';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { askPermission, usePermission } from '@/alerts/permission';
import { showSnack } from '@/components/common/Snack';
import { ToggleRow } from '@/components/common/ToggleRow';
import { changePlace } from '@/store/places';
import { useSetting } from '@/store/settings';

import { permissionHelp } from './permission-help';

/** One saved place's switch. It keeps the user's wish even when the system refuses, and says so. */
export const PlaceAlertRow = ({ place }: { place: SavedPlace }): ReactElement => {
  const { t } = useTranslation('alerts');
  const pct = useSetting('rainAlertPct');
  const permission = usePermission();

  const turn = async (alertsOn: boolean): Promise<void> => {
    void changePlace(place.id, { alertsOn });
    if (!alertsOn) return;
    const answer = await askPermission();
    if (answer === 'granted') return;
    const { text, action } = permissionHelp(t, answer);
    showSnack(text, action);
  };

  const refused = place.alertsOn && permission !== null && permission !== 'granted';
  const meaning = place.kind === 'station' ? t('whenStation') : t('whenCity', { pct });
  const detail = refused ? t('cannotShow') : meaning;
  return (
    <ToggleRow
      title={t('title')}
      detail={detail}
      aria-label={`${t('switchFor', { name: placeLabel(place) })}. ${detail}`}
      on={place.alertsOn}
      onChange={turn}
    />
  );
};
