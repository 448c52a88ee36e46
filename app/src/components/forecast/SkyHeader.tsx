import { glanceAt } from '@tfm/core/forecast/glance';
import { inOneLine } from '@tfm/core/forecast/rain-sentence';
import type { Dating } from '@tfm/core/freshness';
import type { Position } from '@tfm/core/geo/position';
import type { Forecast } from '@tfm/core/schemas/forecast';
import { type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { backdropOf, ON_BACKDROP } from '@/assets/sky-colors';
import { MARGIN } from '@/assets/theme';
import { SaveButton } from '@/components/common/SaveButton';
import { ThemedText } from '@/components/common/ThemedText';
import { ShareButton } from '@/components/share/ShareButton';
import { useIsCramped } from '@/hooks/common/use-is-cramped';
import type { PlaceTitle } from '@/hooks/forecast/use-place-title';
import { useSpeaker } from '@/hooks/forecast/use-speaker';
import { Gradient } from '@/platform/Gradient';

import { ComingHours } from './ComingHours';
import { NowFigures } from './NowFigures';
import { PlaceBar } from './PlaceBar';
import { SkySymbol } from './SkySymbol';

interface Props {
  forecast: Forecast;
  dating: Dating | null;
  position: Position;
  title: PlaceTitle | null;
}

/** The whole answer in one glance, on a backdrop that follows the weather and the sun. */
export const SkyHeader = ({ forecast, dating, position, title }: Props): ReactElement => {
  const speaker = useSpeaker();
  const { t, format, nowMs } = speaker;
  const cramped = useIsCramped();
  const view = useRef<View>(null);
  const { conditions, sky, skyText, sentence } = glanceAt(forecast, speaker);
  const { name, province } = forecast.place;
  const backdrop = backdropOf(sky);
  const subject = {
    title: `${name}, ${province}`,
    // The sentence says "today", and the model's run may be yesterday's.
    lines: [
      t('seenAt', { time: format.full(nowMs) }),
      inOneLine(sentence),
      t('guidance', { model: forecast.model.name }),
    ],
    dataTimeMs: dating?.dataTimeMs ?? Date.parse(forecast.issuedAt),
    dating,
    credit: forecast.credits.join(' · '),
  };

  return (
    <View ref={view} collapsable={false} style={{ backgroundColor: backdrop[0] }}>
      <Gradient colors={backdrop}>
        <PlaceBar title={title} />
        <View style={styles.now}>
          <ShareButton subject={subject} view={view} look="translucent" />
          <View accessible style={styles.weather}>
            <View style={styles.figure}>
              <SkySymbol {...sky} size={cramped ? 56 : 72} onBackdrop />
              <ThemedText variant="hero" color="white" maxScale={1}>
                {format.temperature(conditions?.tempC)}
              </ThemedText>
            </View>
            <ThemedText color="white" center maxScale={1.5}>
              {skyText}
            </ThemedText>
          </View>
          <SaveButton
            look="translucent"
            place={{
              kind: 'city',
              name,
              province,
              lat: position.lat,
              lon: position.lon,
              stationId: null,
            }}
          />
        </View>
        <View accessible style={styles.answer}>
          <ThemedText variant="title" role={undefined} color="white" center>
            {sentence.main}
          </ThemedText>
          {sentence.later && (
            <ThemedText color="white" center>
              {sentence.later}
            </ThemedText>
          )}
        </View>
        {conditions && (
          <View style={styles.band}>
            <ComingHours forecast={forecast} measured={conditions.station !== null} />
            <NowFigures conditions={conditions} />
          </View>
        )}
      </Gradient>
    </View>
  );
};

const styles = StyleSheet.create({
  now: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: MARGIN.page, marginTop: 4 },
  weather: { flex: 1, alignItems: 'center' },
  figure: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  answer: { gap: 2, paddingHorizontal: MARGIN.page + 4, paddingTop: 12, paddingBottom: 16 },
  band: { backgroundColor: ON_BACKDROP.band },
});
