import type { Speaker as CoreSpeaker } from '@tfm/core/format';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useCoreSpeaker } from '@/assets/format';

export interface Speaker extends CoreSpeaker {
  t: TFunction<'forecast'>;
}

/** Core's speaker, with the forecast screen's own text. */
export const useSpeaker = (): Speaker => {
  const { t } = useTranslation('forecast');
  const speaker = useCoreSpeaker();
  return useMemo(() => ({ ...speaker, t }), [speaker, t]);
};
