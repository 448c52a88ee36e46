import { LEVEL_RANK, worstLevel } from '@tfm/core/hazards/standing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/assets/theme';
import { ThemedText } from '@/components/common/ThemedText';
import { useHazardAreas } from '@/network/hazards';

import { LEVEL_COLORS } from './level-colors';
import { useHazardStanding } from './use-hazard-standing';

const UNKNOWN = { fill: 'unknown', ink: 'black' } as const;

/** The worst level in force, as a colour and as one to three marks; a question mark if not known. */
export const HazardBadge = (): ReactElement | null => {
  const { t } = useTranslation('hazards');
  const { colors } = useTheme();
  const standing = useHazardStanding(useHazardAreas());
  const level = worstLevel(standing?.inForce ?? []);
  if (!level && !standing?.unknownSources.length) return null;

  const { fill, ink } = level ? LEVEL_COLORS[level] : UNKNOWN;
  return (
    <View
      role="img"
      aria-label={t(`badge.${level ?? 'unknown'}`)}
      style={[styles.badge, { backgroundColor: colors[fill], borderColor: colors.raised }]}
    >
      <ThemedText variant="small" bold center color={ink} maxScale={1}>
        {level ? '!'.repeat(LEVEL_RANK[level]) : '?'}
      </ThemedText>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: { minWidth: 18, paddingHorizontal: 4, borderRadius: 9, borderWidth: 1 },
});
