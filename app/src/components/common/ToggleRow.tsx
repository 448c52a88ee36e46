import RadioOffIcon from 'lucide-static/icons/circle.svg';
import RadioOnIcon from 'lucide-static/icons/circle-dot.svg';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/assets/theme';

import { Glyph } from './Glyph';
import { ListRow, type ListRowProps } from './ListRow';

interface Props extends ListRowProps {
  role?: 'switch' | 'radio';
  on: boolean;
  onChange(on: boolean): void;
}

const Track = ({ on }: { on: boolean }): ReactElement => {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.track,
        on && styles.on,
        { backgroundColor: on ? colors.accent : colors.unknown },
      ]}
    >
      <View style={[styles.thumb, { backgroundColor: colors.onAccent }]} />
    </View>
  );
};

/** A switch or radio button whose whole row is the control. */
export const ToggleRow = ({ role = 'switch', on, onChange, ...row }: Props): ReactElement => (
  <ListRow
    {...row}
    role={role}
    aria-checked={on}
    onPress={() => onChange(!on)}
    trailing={
      role === 'switch' ? (
        <Track on={on} />
      ) : (
        <Glyph icon={on ? RadioOnIcon : RadioOffIcon} color={on ? 'accent' : 'unknown'} />
      )
    }
  />
);

const styles = StyleSheet.create({
  track: { width: 44, height: 26, borderRadius: 13, padding: 3 },
  on: { alignItems: 'flex-end' },
  thumb: { width: 20, height: 20, borderRadius: 10 },
});
