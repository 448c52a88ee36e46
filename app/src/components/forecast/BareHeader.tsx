import { isNight } from '@tfm/core/forecast/sun';
import type { Position } from '@tfm/core/geo/position';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { backdropOf, ON_BACKDROP } from '@/assets/sky-colors';
import { RADIUS } from '@/assets/theme';
import type { PlaceTitle } from '@/hooks/forecast/use-place-title';
import { Gradient } from '@/platform/Gradient';
import { useNowMs } from '@/store/clock';

import { PlaceBar } from './PlaceBar';
import { SkySymbol } from './SkySymbol';

interface Props {
  position: Position;
  title: PlaceTitle | null;
  loading: boolean;
}

/** The header of a place that has no forecast yet: a skeleton of it, or only its name. */
export const BareHeader = ({ position, title, loading }: Props): ReactElement => {
  const sky = { kind: 'unknown', night: isNight(position, useNowMs()) } as const;
  return (
    <Gradient colors={backdropOf(sky)}>
      <PlaceBar title={title} />
      {loading ? (
        <View aria-hidden>
          <View style={styles.middle}>
            <View style={[styles.block, styles.figure]} />
            <View style={[styles.block, styles.line]} />
          </View>
          <View style={styles.band}>
            {[0, 1, 2, 3, 4].map((slot) => (
              <View key={slot} style={[styles.block, styles.slot]} />
            ))}
          </View>
        </View>
      ) : (
        <View style={styles.middle}>
          <SkySymbol {...sky} size={96} onBackdrop />
        </View>
      )}
    </Gradient>
  );
};

const styles = StyleSheet.create({
  middle: { alignItems: 'center', gap: 20, paddingVertical: 20 },
  block: { borderRadius: RADIUS.control, backgroundColor: ON_BACKDROP.placeholder },
  figure: { width: 160, height: 84 },
  line: { width: '76%', height: 36 },
  band: {
    flexDirection: 'row',
    gap: 8,
    padding: 12,
    paddingBottom: 80,
    backgroundColor: ON_BACKDROP.band,
  },
  slot: { flex: 1, height: 122 },
});
