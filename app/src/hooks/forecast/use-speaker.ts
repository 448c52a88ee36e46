import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/assets/format';
import type { Speaker } from '@/components/forecast/rain-sentence';
import { useNowMs } from '@/store/clock';

/** The language, units and moment in which a forecast is put into words. */
export const useSpeaker = (): Speaker => {
  const { t } = useTranslation('forecast');
  const format = useFormat();
  const nowMs = useNowMs();
  return useMemo(() => ({ t, format, nowMs }), [t, format, nowMs]);
};
