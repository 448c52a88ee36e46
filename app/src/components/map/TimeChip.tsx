import type { LayerDef } from '@tfm/core/schemas/layers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormat } from '@/assets/format';
import { useTheme } from '@/assets/theme';
import { useFreshness } from '@/components/common/AgeLabel';
import { ThemedText } from '@/components/common/ThemedText';
import { useNowMs } from '@/store/clock';

import { Floating, MAP_TEXT_SCALE } from './Floating';
import { basisLabel } from './layer-words';
import type { Player } from './use-player';

interface Props {
  name: string;
  def: LayerDef | undefined;
  player: Player;
}

const CAPTION = { variant: 'caption', maxScale: MAP_TEXT_SCALE } as const;

/** Names the layer, and dates the picture that is on screen. */
export const TimeChip = ({ name, def, player: { shown, dating, frames } }: Props): ReactElement => {
  const { t } = useTranslation(['map', 'common']);
  const { t: tMap } = useTranslation('map');
  const { colors } = useTheme();
  const format = useFormat();
  const nowMs = useNowMs();
  const state = useFreshness(dating)?.state ?? 'fresh';
  const ageMs = useFreshness(shown?.dating ?? null)?.ageMs;
  const basis = def && basisLabel(tMap, def);
  const doubtful = state !== 'fresh';
  // A model's age is that of its run, which says nothing of the time that the picture is for.
  const age = format.age(ageMs ?? 0);
  const words = shown && {
    time: format.when(shown.timeMs, nowMs),
    age: def?.basis === 'model' ? t('runAge', { age }) : age,
  };
  return (
    <Floating accessible testID="time-chip" style={styles.chip}>
      <ThemedText {...CAPTION} bold color="ink">
        {name}
      </ThemedText>
      {words && (
        <ThemedText
          {...CAPTION}
          color={doubtful ? 'noticeInk' : 'text'}
          style={doubtful && [styles.marked, { backgroundColor: colors.noticeFill }]}
        >
          {t(`common:dated.${ageMs === null ? 'age-unknown' : state}`, words)}
        </ThemedText>
      )}
      {!words && !frames.unavailable && <ThemedText {...CAPTION}>{t('loadingPicture')}</ThemedText>}
      {basis && (
        <ThemedText variant="small" maxScale={MAP_TEXT_SCALE}>
          {basis}
        </ThemedText>
      )}
    </Floating>
  );
};

const styles = StyleSheet.create({
  chip: { alignSelf: 'flex-start', maxWidth: '100%', paddingHorizontal: 10, paddingVertical: 3 },
  marked: {
    alignSelf: 'flex-start',
    marginHorizontal: -4,
    paddingHorizontal: 4,
    borderRadius: 4,
    overflow: 'hidden',
  },
});
