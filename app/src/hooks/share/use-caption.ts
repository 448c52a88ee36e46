import { useTranslation } from 'react-i18next';

import { useFormat } from '@/assets/format';
import { useFreshness } from '@/hooks/common/use-freshness';
import { useIsDemo } from '@/store/clock';

import type { ShareSubject } from './subject';

export interface Caption {
  heading: string;
  lines: string[];
  time: string;
  smallPrint: string[];
}

export const useCaption = ({ title, lines, dataTimeMs, dating, credit }: ShareSubject): Caption => {
  const { t } = useTranslation(['share', 'common']);
  const format = useFormat();
  const stale = useFreshness(dating ?? null)?.state === 'stale';
  return {
    heading: useIsDemo() ? `${t('common:demo')} · ${title}` : title,
    lines: stale ? [t('stale'), ...lines] : lines,
    time: dataTimeMs === null ? t('noDataTime') : t('dataTime', { time: format.full(dataTimeMs) }),
    smallPrint: [...(credit ? [t('credit', { credit })] : []), t('unofficial')],
  };
};

export const captionText = ({ heading, lines, time, smallPrint }: Caption): string =>
  [heading, ...lines, time, ...smallPrint].join('\n');
