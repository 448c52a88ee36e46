import LayersIcon from 'lucide-static/icons/layers.svg';
import ZoomOutIcon from 'lucide-static/icons/minus.svg';
import ZoomInIcon from 'lucide-static/icons/plus.svg';
import WholeIcon from 'lucide-static/icons/scan.svg';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TOUCH_TARGET } from '@/assets/theme';
import { GlyphButton } from '@/components/common/GlyphButton';

import { LayerPicker } from './LayerPicker';

export const MAP_GAP = 8;

interface Props {
  onZoom(levels: number): void;
  /** Left out while the whole PAR is in view. */
  onShowAll?(): void;
  /** The share and info buttons. */
  children: ReactNode;
}

/** The column down the map's right edge. Where it is short, the zoom buttons give way to pinching. */
export const MapButtons = ({ onZoom, onShowAll, children }: Props): ReactElement => {
  const { t } = useTranslation('map');
  const [picking, setPicking] = useState(false);
  const [room, setRoom] = useState(Infinity);
  return (
    <View
      style={styles.column}
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.height > 0) setRoom((layout.height + MAP_GAP) / (TOUCH_TARGET + MAP_GAP));
      }}
    >
      {room >= 5 && (
        <>
          <GlyphButton
            icon={ZoomInIcon}
            label={t('zoomIn')}
            look="floating"
            onPress={() => onZoom(1)}
          />
          <GlyphButton
            icon={ZoomOutIcon}
            label={t('zoomOut')}
            look="floating"
            onPress={() => onZoom(-1)}
          />
        </>
      )}
      {room >= 6 && onShowAll && (
        <GlyphButton icon={WholeIcon} label={t('showAll')} look="floating" onPress={onShowAll} />
      )}
      <View style={styles.foot}>
        {children}
        <GlyphButton
          icon={LayersIcon}
          label={t('picker.title')}
          look="floating"
          onPress={() => setPicking(true)}
        />
      </View>
      {picking && <LayerPicker onClose={() => setPicking(false)} />}
    </View>
  );
};

const styles = StyleSheet.create({
  column: { flex: 1, alignItems: 'flex-end', gap: MAP_GAP, pointerEvents: 'box-none' },
  foot: {
    flex: 1,
    flexWrap: 'wrap-reverse',
    justifyContent: 'flex-end',
    gap: MAP_GAP,
    pointerEvents: 'box-none',
  },
});
