import { shownChancePct } from '@tfm/core/forecast/chance';
import { dayRainClass } from '@tfm/core/forecast/rain-class';
import { daySky, skyKindOf } from '@tfm/core/forecast/sky';
import { type DayAhead, midnightMsOf, startMsOf } from '@tfm/core/forecast/timeline';
import type { Position } from '@tfm/core/geo/position';
import type { CityOutlook, Slot } from '@tfm/core/schemas/forecast';
import { phDate } from '@tfm/core/time';

import { DASH } from '@/assets/format';
import { i18next } from '@/assets/translations';
import type { Speaker } from '@/hooks/forecast/use-speaker';

/** A screen reader would skip a dash, and the figure would seem not to be there. */
export const aloud = (figure: string): string => (figure === DASH ? i18next.t('notKnown') : figure);

/** The model's chance, as it is shown. PAGASA's own is printed as issued. */
export const chanceText = (chancePct: number | null, { format }: Speaker): string =>
  format.percent(chancePct === null ? null : shownChancePct(chancePct));

/** `Today` or `Wed` */
export const shortDayName = (dayMs: number, { t, format, nowMs }: Speaker): string =>
  phDate(dayMs) === phDate(nowMs) ? t('days.today') : format.shortWeekday(dayMs);

/** `Today, Wednesday 6 January` */
export const dayName = (dayMs: number, { t, format, nowMs }: Speaker): string =>
  t(phDate(dayMs) === phDate(nowMs) ? 'days.todayNamed' : 'days.named', {
    weekday: format.weekday(dayMs),
    date: format.longDate(dayMs),
  });

export const slotSentence = (slot: Slot, speaker: Speaker): string => {
  const { t, format } = speaker;
  return t('spoken.slot', {
    time: format.hour(startMsOf(slot)),
    sky: t(`sky.${skyKindOf(slot)}`),
    temperature: aloud(format.temperature(slot.tempC)),
    chance: aloud(chanceText(slot.chancePct, speaker)),
    rain: aloud(format.rain(slot.rainMm)),
  });
};

export const wholeSlotSentence = (slot: Slot, speaker: Speaker): string => {
  const { t, format } = speaker;
  return [
    slotSentence(slot, speaker),
    slot.rainUpToMm && t('spoken.upTo', { amount: format.rain(slot.rainUpToMm) }),
    t('spoken.details', {
      wind: aloud(format.wind(slot.windKph)),
      humidity: aloud(format.percent(slot.humidityPct)),
      heatIndex: aloud(format.temperature(slot.heatIndexC)),
    }),
  ]
    .filter(Boolean)
    .join(' ');
};

export const daySentence = (day: DayAhead, place: Position, speaker: Speaker): string => {
  const { t, format } = speaker;
  const rainClass = dayRainClass(day.rainMm);
  const sentence = t('spoken.day', {
    day: dayName(day.midnightMs, speaker),
    sky: t(`sky.${daySky(day.slots, place).kind}`),
    low: aloud(format.temperature(day.minTempC)),
    high: aloud(format.temperature(day.maxTempC)),
    chance: aloud(chanceText(day.chancePct, speaker)),
    rain: aloud(format.rain(day.rainMm)),
  });
  return [
    sentence,
    rainClass && `${t(`dayRain.${rainClass}`)}.`,
    day.partial && t('days.partialNote'),
  ]
    .filter(Boolean)
    .join(' ');
};

export const officialDaySentence = (day: CityOutlook['days'][number], speaker: Speaker): string => {
  const { t, format } = speaker;
  return t('spoken.official', {
    day: dayName(midnightMsOf(day.date), speaker),
    wording: day.wording,
    low: aloud(format.temperature(day.minTempC)),
    high: aloud(format.temperature(day.maxTempC)),
    chance: aloud(format.percent(day.chancePct)),
  });
};
