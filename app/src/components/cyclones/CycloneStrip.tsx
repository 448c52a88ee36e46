import { isThreat } from '@tfm/core/cyclones/state';
import type { Cyclone } from '@tfm/core/schemas/cyclones';
import UnknownIcon from 'lucide-static/icons/circle-help.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/assets/format';
import { Strip } from '@/components/common/Strip';
import { useCycloneWords } from '@/hooks/cyclones/use-cyclone-words';
import { useCyclones } from '@/hooks/cyclones/use-cyclones';
import { useStack } from '@/navigators/navigation';
import { useNowMs } from '@/store/clock';

import CycloneIcon from './cyclone.svg';
import { showCyclones } from './show-cyclones';

/** Above the Map: names the active cyclones and frames them, or says that it is not known. */
export const CycloneStrip = (): ReactElement | null => {
  const { t } = useTranslation('cyclones');
  const format = useFormat();
  const words = useCycloneWords();
  const stack = useStack();
  const nowMs = useNowMs();
  const { state, cyclones, bulletinsUnread, advisoriesUnread, isStale, resource } = useCyclones();
  const threats = cyclones.filter(isThreat);

  const doubt = (text: string): ReactElement => (
    <Strip tone="notice" icon={UnknownIcon} text={text} onPress={() => stack.navigate('Cyclone')} />
  );
  if (threats.length === 0 && bulletinsUnread) return doubt(t('unknownStrip'));
  if (state !== 'active') {
    // Offline, the page's own strip gives the age of everything.
    const checkedMs = resource.dating?.dataTimeMs;
    const overdue = nowMs > (resource.dating?.staleAfterMs ?? Infinity) && !resource.failure;
    if (overdue && checkedMs)
      return doubt(t('outdatedStrip', { time: format.when(checkedMs, nowMs) }));
    return state === 'none' && advisoriesUnread ? doubt(t('advisoriesUnread')) : null;
  }

  const named = threats.length > 0 ? threats : cyclones;
  const nameOne = (cyclone: Cyclone): string =>
    t(cyclone.insidePar ? 'strip.inside' : 'strip.outside', { cyclone: words.title(cyclone) });
  const stale = named.find(isStale);
  const parts = [
    named.length === 1
      ? nameOne(named[0])
      : t('strip.several', { amount: named.length, names: named.map(words.title).join(', ') }),
    words.signals(...named),
    named.some((cyclone) => cyclone.state === 'unconfirmed') && t('strip.unconfirmed'),
    stale && t('strip.asOf', { time: format.when(Date.parse(stale.issuedAt), nowMs) }),
  ];
  return (
    <Strip
      tone={threats.length > 0 ? 'urgent' : 'notice'}
      icon={CycloneIcon}
      text={parts.filter(Boolean).join(' · ')}
      onPress={() => showCyclones(named)}
    />
  );
};
