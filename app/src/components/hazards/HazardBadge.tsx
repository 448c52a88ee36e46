import { worstInForce } from '@tfm/core/hazards/badge';
import { LEVEL_RANK } from '@tfm/core/hazards/standing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LEVEL_COLORS } from '@/assets/level-colors';
import { useTheme } from '@/assets/theme';
import { ThemedText } from '@/components/common/ThemedText';
import { useCyclones } from '@/hooks/cyclones/use-cyclones';
import { useHazardStanding } from '@/hooks/hazards/use-hazard-standing';
import { useHazardAreas } from '@/network/hazards';

const UNKNOWN = { fill: 'unknown', ink: 'black' } as const;
const LOADING = { inForce: [], unknownSources: [] };

/** The worst level in force, as a colour and as one to three marks; a question mark if not known. */
export const HazardBadge = (): ReactElement | null => {
  const { t } = useTranslation('hazards');
  const { colors } = useTheme();
  const standing = useHazardStanding(useHazardAreas());
  const { cyclones, state, bulletinsUnread, isStale } = useCyclones();
  const worst = worstInForce(standing ?? LOADING, {
    cyclones,
    isUnknown: state === 'unknown' || bulletinsUnread || isStale(),
  });
  if (!worst) return null;

  const level = worst.kind === 'unknown' ? null : worst.level;
  const { fill, ink } = level ? LEVEL_COLORS[level] : UNKNOWN;
  const label =
    worst.kind === 'signal'
      ? t('badge.signal', { signal: worst.signal })
      : t(`badge.${worst.kind === 'areas' ? worst.level : worst.kind}`);
  return (
    <View
      role="img"
      aria-label={label}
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
