import InfoIcon from 'lucide-static/icons/info.svg';
import { type ComponentProps, type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MARGIN } from '@/assets/theme';

import { GlyphButton } from './GlyphButton';
import { Sheet } from './Sheet';

interface Props {
  /** Names both the button and its sheet: "About this forecast". */
  title: string;
  look?: ComponentProps<typeof GlyphButton>['look'];
  children: ReactNode;
}

/** A panel's info button, which opens a sheet that explains its symbols. */
export const ExplainButton = ({ title, look, children }: Props): ReactElement => {
  const [open, setOpen] = useState(false);
  return (
    <>
      <GlyphButton icon={InfoIcon} label={title} look={look} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <View style={styles.body}>{children}</View>
        </Sheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({ body: { gap: 12, paddingHorizontal: MARGIN.page } });
