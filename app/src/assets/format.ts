import { createFormat, type Format, type Speaker } from '@tfm/core/format';
import type { Language } from '@tfm/core/settings';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useNowMs } from '@/store/clock';
import { useSetting } from '@/store/settings';

export { DASH } from '@tfm/core/format';

export const useLanguage = (): Language => useTranslation().i18n.language as Language;

export const useFormat = (): Format => {
  const language = useLanguage();
  const temperatureUnit = useSetting('temperatureUnit');
  const windUnit = useSetting('windUnit');
  const rainUnit = useSetting('rainUnit');
  return useMemo(
    () => createFormat(language, { temperatureUnit, windUnit, rainUnit }),
    [language, temperatureUnit, windUnit, rainUnit],
  );
};

/** For the wording that core shares with the server. It changes at each tick of the clock. */
export const useCoreSpeaker = (): Speaker => {
  const language = useLanguage();
  const format = useFormat();
  const nowMs = useNowMs();
  return useMemo(() => ({ language, format, nowMs }), [language, format, nowMs]);
};
