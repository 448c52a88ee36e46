import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionBand } from '@/components/common/SectionBand';

interface Props {
  title: string;
  /** At the right of the band. */
  control?: ReactNode;
  children: ReactNode[];
}

/** Rows of the search screen under a band. With no rows there is no band. */
export const RowGroup = ({ title, control, children }: Props): ReactElement | null =>
  children.length === 0 ? null : (
    <View role="group" aria-label={title} style={styles.group}>
      <SectionBand title={title}>{control}</SectionBand>
      {children}
    </View>
  );

// The margin covers the hairline of the row above.
const styles = StyleSheet.create({ group: { marginTop: -1 } });
