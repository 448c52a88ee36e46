import type { TownReport } from '@tfm/core/share/town-report';
import type { Town } from '@tfm/core/warnings/standing';
import { lineOf } from '@tfm/core/warnings/words';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCoreSpeaker } from '@/assets/format';
import { RADIUS, useTheme } from '@/assets/theme';
import { TextScaleLimit, ThemedText } from '@/components/common/ThemedText';
import { WarningCard } from '@/components/warnings/WarningCard';
import { WarningMark } from '@/components/warnings/WarningMark';
import { useCaptureOnce } from '@/hooks/share/use-capture-once';
import { capture } from '@/platform/capture';
import { SHARED_WIDTH_PX } from '@/platform/capture.types';

interface Props {
  report: TownReport;
  town: Town;
  link: string;
  /** With the URI of the card, or null if it could not be captured or is blank. */
  onCaptured(uri: string | null): void;
}

/** A town's facts, drawn to be forwarded: nothing on it can be tapped. Once drawn, it captures itself. */
export const TownCard = ({ report, town, link, onCaptured }: Props): ReactElement => {
  const { t } = useTranslation('town');
  const { colors } = useTheme();
  const speaker = useCoreSpeaker();
  const card = useRef<View>(null);
  const onDrawn = useCaptureOnce(async () => {
    const uri = await capture.picture(card.current!, SHARED_WIDTH_PX);
    return (await capture.isBlank(uri, card.current!)) ? null : uri;
  }, onCaptured);
  const { caption, seenAt, unknown, clear, sections } = report;
  const [worst, ...others] = report.warnings.map(([first]) => first);
  const doubts = [...caption.lines, ...(unknown ? [unknown] : [])];

  return (
    <TextScaleLimit value={1}>
      <View
        ref={card}
        collapsable={false}
        onLayout={onDrawn}
        style={[styles.card, { backgroundColor: colors.raised }]}
      >
        <View style={[styles.band, { backgroundColor: colors.brand }]}>
          <ThemedText variant="alarm" color="white">
            {caption.heading}
          </ThemedText>
          <ThemedText variant="caption" color="white">
            {seenAt}
          </ThemedText>
        </View>
        <View style={[styles.body, { borderColor: colors.hairline }]}>
          {worst && <WarningCard entry={worst} town={town} />}
          {others.map((entry) => {
            const { text, detail } = lineOf(entry, town, speaker);
            return (
              <View key={entry.warning.id} style={styles.line}>
                <WarningMark warning={entry.warning} inDoubt={entry.reach === 'doubt'} size={26} />
                <View style={styles.fill}>
                  <ThemedText variant="caption" bold color="text">
                    {text}
                  </ThemedText>
                  {detail !== undefined && <ThemedText variant="small">{detail}</ThemedText>}
                </View>
              </View>
            );
          })}
          {doubts.length > 0 && (
            <View style={[styles.doubts, { backgroundColor: colors.noticeFill }]}>
              <ThemedText variant="caption" color="noticeInk">
                {doubts.join(' ')}
              </ThemedText>
            </View>
          )}
          {clear && <ThemedText bold={!worst}>{clear}</ThemedText>}
          {sections.map(({ heading, text, note }, index) => (
            <View key={index} style={[styles.section, { borderColor: colors.hairline }]}>
              <ThemedText bold color="ink">
                {heading}
              </ThemedText>
              <ThemedText variant="caption" color="text">
                {text}
              </ThemedText>
              {note && <ThemedText variant="small">{note}</ThemedText>}
            </View>
          ))}
        </View>
        <View style={[styles.band, { backgroundColor: colors.tint }]}>
          <ThemedText variant="small" bold color="ink">
            {t('latest', { link: link.replace(/^https?:\/\//, '') })}
          </ThemedText>
          <ThemedText variant="small">
            {[caption.time, ...caption.smallPrint].join('\n')}
          </ThemedText>
        </View>
      </View>
    </TextScaleLimit>
  );
};

const styles = StyleSheet.create({
  card: { width: '100%', maxWidth: 360, alignSelf: 'center' },
  band: { gap: 2, paddingHorizontal: 14, paddingVertical: 10 },
  body: { gap: 8, padding: 13, borderLeftWidth: 1, borderRightWidth: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  fill: { flex: 1 },
  doubts: { padding: 8, borderRadius: RADIUS.control },
  section: { gap: 1, paddingTop: 8, borderTopWidth: 1 },
});
