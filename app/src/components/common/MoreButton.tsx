import DownIcon from 'lucide-static/icons/chevron-down.svg';
import UpIcon from 'lucide-static/icons/chevron-up.svg';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Glyph } from './Glyph';
import { Tappable, type TappableProps } from './Tappable';
import { ThemedText } from './ThemedText';

interface Props extends TappableProps {
  label: string;
  open: boolean;
}

/** Unfolds the rest of a list, and folds it again. */
export const MoreButton = ({ label, open, style, ...props }: Props): ReactElement => (
  <Tappable {...props} aria-expanded={open} style={[styles.button, style]}>
    <ThemedText variant="caption" bold color="ink" style={styles.label}>
      {label}
    </ThemedText>
    <Glyph icon={open ? UpIcon : DownIcon} size={20} />
  </Tappable>
);

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  label: { flex: 1 },
});
