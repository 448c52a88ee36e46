import { dataTimeOf, type Dating } from '@tfm/core/freshness';
import { isAbroad } from '@tfm/core/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormat } from '@/assets/format';
import { useTheme } from '@/assets/theme';
import { useFreshness } from '@/hooks/common/use-freshness';
import { useNowMs } from '@/store/clock';

import { ThemedText } from './ThemedText';

/** The data's time and age, marked when it is stale. */
export const AgeLabel = ({ dating }: { dating: Dating | null }): ReactElement | null => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  const nowMs = useNowMs();
  const freshness = useFreshness(dating);
  if (!dating || !freshness) return null;
  const doubtful = freshness.state !== 'fresh';
  return (
    <ThemedText
      variant="caption"
      color={doubtful ? 'noticeInk' : 'secondary'}
      style={doubtful && [styles.marked, { backgroundColor: colors.noticeFill }]}
    >
      {t(`dated.${freshness.state}`, {
        time: format.when(dataTimeOf(dating), nowMs),
        age: format.age(freshness.ageMs ?? 0),
      })}
      {isAbroad(nowMs) && ` · ${t('philippineTime')}`}
    </ThemedText>
  );
};

const styles = StyleSheet.create({
  marked: { alignSelf: 'flex-start', paddingHorizontal: 6, borderRadius: 4, overflow: 'hidden' },
});
