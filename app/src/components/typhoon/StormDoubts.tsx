import type { Cyclone } from '@tfm/core/schemas/cyclones';
import DoubtIcon from 'lucide-static/icons/circle-alert.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/assets/format';
import { Strip } from '@/components/common/Strip';
import { useNowMs } from '@/store/clock';

import type { Storms } from './use-storms';

/** The strongest reason, if any, to think that what Typhoon Detail shows is out of date. */
export const StormDoubts = ({
  storms,
  storm,
}: {
  storms: Storms;
  storm?: Cyclone;
}): ReactElement | null => {
  const { t } = useTranslation(['typhoon', 'common']);
  const format = useFormat();
  const nowMs = useNowMs();
  const { data, failure, refresh } = storms.resource;

  const doubt = (): string | null => {
    if (storm && storms.isStale(storm)) {
      return t('stale', { age: format.age(nowMs - Date.parse(storm.issuedAt)) });
    }
    if (data && failure && failure !== 'offline') return t('common:notUpdated');
    return storm && storms.bulletinsUnread ? t('bulletinsUnread') : null;
  };
  const text = doubt();
  return text ? <Strip tone="notice" icon={DoubtIcon} text={text} onPress={refresh} /> : null;
};
