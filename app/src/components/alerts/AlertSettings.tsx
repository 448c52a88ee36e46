import { SETTING_CHOICES } from '@tfm/core/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { alertRecord } from '@/alerts/alert-record';
import { ListRow } from '@/components/common/ListRow';
import { ChoiceSetting } from '@/components/settings/ChoiceSetting';
import { useStack } from '@/navigators/navigation';
import { notifications } from '@/platform/notifications';
import { useSavedPlaces } from '@/store/places';
import { useSetting } from '@/store/settings';

import { PermissionBanner } from './PermissionBanner';
import { QuietHours } from './QuietHours';

export const AlertSettings = (): ReactElement => {
  const { t } = useTranslation('alerts');
  const stack = useStack();
  const amount = useSavedPlaces().filter(({ alertsOn }) => alertsOn).length;
  const registered = useSetting('pushToken') !== null;
  const contactLost = alertRecord.use(({ contactLostMs }) => contactLostMs !== null);
  const pushState = contactLost ? 'pushLost' : 'push';
  return (
    <>
      <PermissionBanner wanted={amount > 0} />
      <ListRow
        title={amount > 0 ? t('placesOn', { amount }) : t('noPlaces')}
        detail={amount > 0 ? t('rule') : t('choosePlaces')}
        onPress={() => stack.navigate('SavedPlaces')}
      />
      <ChoiceSetting
        name="rainAlertPct"
        title={t('threshold')}
        choices={SETTING_CHOICES.rainAlertPct}
        labelOf={(pct) => `${pct}%`}
      />
      <QuietHours />
      {amount > 0 && (
        <ListRow
          title={t('channel.title')}
          detail={t(`channel.${registered ? pushState : notifications.system}`)}
        />
      )}
    </>
  );
};
