import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MARGIN, useTheme } from '@/assets/theme';
import { ThemedText } from '@/components/common/ThemedText';
import { ToggleRow } from '@/components/common/ToggleRow';
import { changeSettings, settingsRecord, useSetting } from '@/store/settings';

import { ClockTimeField } from './ClockTimeField';

const NIGHT = { quietStart: '22:00', quietEnd: '06:00' };
const NONE = { quietStart: null, quietEnd: null };

/** A field reports what was left in it as it goes away, also when the switch is what removed it. */
const changeTime = (name: keyof typeof NIGHT, time: string): void => {
  if (settingsRecord.get()[name] !== null) void changeSettings({ [name]: time });
};

export const QuietHours = (): ReactElement => {
  const { t } = useTranslation('alerts');
  const { colors } = useTheme();
  const start = useSetting('quietStart');
  const end = useSetting('quietEnd');
  const on = start !== null && end !== null;
  return (
    <>
      <ToggleRow
        title={t('quiet.title')}
        detail={t('quiet.detail')}
        on={on}
        onChange={(wanted) => void changeSettings(wanted ? NIGHT : NONE)}
      />
      {on && (
        <View style={[styles.times, { borderColor: colors.hairline }]}>
          <ClockTimeField
            label={t('quiet.from')}
            value={start}
            onChange={(time) => changeTime('quietStart', time)}
          />
          <ClockTimeField
            label={t('quiet.until')}
            value={end}
            onChange={(time) => changeTime('quietEnd', time)}
          />
          {start === end && (
            <ThemedText role="alert" variant="caption" color="error" style={styles.note}>
              {t('quiet.same')}
            </ThemedText>
          )}
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  times: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 12,
    marginHorizontal: MARGIN.page,
    paddingVertical: 12,
    borderBottomWidth: 1,
  },
  note: { width: '100%' },
});
