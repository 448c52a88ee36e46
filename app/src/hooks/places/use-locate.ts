import { coarsePosition } from '@tfm/core/places/chosen-position';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { showSnack } from '@/components/common/Snack';
import { showForecast } from '@/navigators/navigation';
import { location } from '@/platform/location';

/** Opens the forecast for where the device is, or says why it cannot. */
export const useLocate = (): { locating: boolean; locate(): Promise<void> } => {
  const { t } = useTranslation('places');
  const [locating, setLocating] = useState(false);

  const locate = async (): Promise<void> => {
    Keyboard.dismiss();
    setLocating(true);
    const found = await location.read();
    setLocating(false);
    if (typeof found !== 'string') return showForecast(coarsePosition(found));
    const { openSettings } = location;
    const cure =
      found === 'denied' && openSettings
        ? { label: t('locate.settings'), onPress: openSettings }
        : undefined;
    return showSnack(t(`locate.${found}`), cure);
  };
  return { locating, locate };
};
